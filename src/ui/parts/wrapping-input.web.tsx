import type { KeyboardEvent, ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import type { WrappingInputProps } from './wrapping-input';

const GROWS = { fieldSizing: 'content' } as TextStyle;
/** The key code of any key that an input method has taken. */
const COMPOSING = 229;

export function WrappingInput({ onSubmit, style, ...props }: WrappingInputProps): ReactNode {
  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key, isComposing, keyCode } = (event as unknown as KeyboardEvent).nativeEvent;
    if (key !== 'Enter' || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    onSubmit();
  };
  return (
    <TextInput
      {...props}
      multiline
      numberOfLines={1}
      style={[GROWS, style]}
      onKeyPress={onKeyPress}
    />
  );
}
