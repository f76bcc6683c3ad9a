import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface WrappingInputProps extends TextInputProps {
  onSubmit(): void;
  ref?: Ref<TextInput>;
}

/** An input that grows with its text and keeps pasted line breaks, while Enter still submits. */
export function WrappingInput({ onSubmit, ...props }: WrappingInputProps): ReactNode {
  return <TextInput {...props} multiline submitBehavior="submit" onSubmitEditing={onSubmit} />;
}
