import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { MOST_TEXT } from '../../core/text';
import { useGuard, type WrappingInputProps } from './wrapping-input-guard';

export type { WrappingInputProps };

/** A phone cuts a paste at `maxLength` without a word. Cut past the limit, it is still refused. */
const PAST_THE_LIMIT = 1000;

/** An input that grows with its text and keeps pasted line breaks, while Enter still submits. */
export function WrappingInput({ onSubmit, ...given }: WrappingInputProps): ReactNode {
  const { props } = useGuard(given);
  return (
    <TextInput
      {...props}
      multiline
      maxLength={MOST_TEXT[given.onInsert ? 'paste' : 'field'] + PAST_THE_LIMIT}
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}
