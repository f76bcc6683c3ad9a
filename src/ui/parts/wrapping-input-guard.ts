import { useRef, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { insertionBetween, type Insertion } from '../../core/sharing/insertion';
import { MOST_TEXT } from '../../core/text';
import { strings } from '../strings';

export interface InsertionProps {
  /** Sees text on its way in, and returns true if it takes the text, which then stays out. */
  onInsert?(insertion: Insertion): boolean;
  /** Hears why text was kept out for its size. */
  onOverflow?(problem: string): void;
}

export interface WrappingInputProps extends TextInputProps, InsertionProps {
  onSubmit(): void;
  ref?: Ref<TextInput>;
}

interface Guard {
  keepsOut(insertion: Insertion): boolean;
  props: TextInputProps;
}

/** Keeps out of a field what is too much to lay out, and what its owner takes as it arrives. */
export function useGuard({
  onInsert,
  onOverflow,
  ...props
}: TextInputProps & InsertionProps): Guard {
  const { value = '', onChangeText } = props;
  const selection = useRef({ start: value.length, end: value.length });

  const keepsOut = (insertion: Insertion): boolean => {
    const { before, inserted, after } = insertion;
    const size = before.length + inserted.length + after.length;
    const limit = onInsert && size > MOST_TEXT.paste ? 'paste' : 'field';
    if (limit === 'field' && onInsert?.(insertion)) return true;
    if (size > MOST_TEXT.field) onOverflow?.(strings.paste.refusals[limit]);
    return size > MOST_TEXT.field;
  };

  return {
    keepsOut,
    props: {
      ...props,
      onChangeText(next) {
        if (!keepsOut(insertionBetween(value, next, selection.current))) onChangeText?.(next);
      },
      onSelectionChange({ nativeEvent }) {
        // One past the end belongs to text that has yet to be reported.
        if (nativeEvent.selection.end <= value.length) selection.current = nativeEvent.selection;
      },
    },
  };
}
