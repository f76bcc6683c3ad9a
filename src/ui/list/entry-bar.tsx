import { router, useLocalSearchParams } from 'expo-router';
import { memo, startTransition, useEffect, type ReactNode, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { IconButton } from '../parts/button';
import { Problem } from '../parts/type';
import { WrappingInput } from '../parts/wrapping-input';
import { strings } from '../strings';
import { GUTTER, TARGET, themed, TYPE, usePalette } from '../theme/theme';
import { useEntry, type OnAdded } from './use-entry';

const useStyles = themed((palette) => ({
  bar: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 10, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET + 4,
    maxHeight: 136,
    paddingHorizontal: 18,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: palette.line,
    color: palette.ink,
    backgroundColor: palette.raised,
  },
  refused: { borderColor: palette.overdue },
  add: { width: TARGET + 4, height: TARGET + 4, borderRadius: 24, backgroundColor: palette.accent },
  problem: { paddingHorizontal: 18 },
}));

interface EntryBarProps {
  input: RefObject<TextInput | null>;
  onAdded: OnAdded;
  /** Hears whether the field holds any text. */
  onTyping(isTyping: boolean): void;
  /** Enter was pressed on an empty field. */
  onNothingTyped(): void;
}

export const EntryBar = memo(function EntryBar(props: EntryBarProps): ReactNode {
  const { input, onAdded, onTyping, onNothingTyped } = props;
  const styles = useStyles();
  const palette = usePalette();
  const { text, problem, change, submit, review, inputProps } = useEntry(onAdded);
  const hasText = text !== '';
  useEffect(() => startTransition(() => onTyping(hasText)), [hasText, onTyping]);

  // The widget's "+" opens the list with this parameter.
  const { add } = useLocalSearchParams();
  useEffect(() => {
    if (!add) return;
    // Android's Back hides the keyboard but leaves the focus, and focusing again would do nothing.
    input.current?.blur();
    input.current?.focus();
    router.setParams({ add: undefined });
  }, [add, input]);

  const onPress = (): void => {
    submit();
    input.current?.focus();
  };

  return (
    <View style={styles.bar}>
      <Problem text={problem} style={styles.problem} />
      <View style={styles.line}>
        <WrappingInput
          {...inputProps}
          ref={input}
          aria-label={strings.list.entry}
          placeholder={strings.list.entry}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          enterKeyHint="done"
          value={text}
          onChangeText={change}
          onSubmit={hasText ? submit : onNothingTyped}
          style={[styles.input, problem !== null && styles.refused]}
        />
        <IconButton
          icon="up"
          tone="onAccent"
          label={strings.list.add}
          onPress={onPress}
          style={styles.add}
        />
      </View>
      {review}
    </View>
  );
});
