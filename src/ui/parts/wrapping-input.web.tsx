import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { KeyboardEvent, ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useGuard, type WrappingInputProps } from './wrapping-input-guard';

const GROWS = { fieldSizing: 'content' } as TextStyle;
/** The key code of any key that an input method has taken. */
const COMPOSING = 229;

export function WrappingInput({ onSubmit, style, ref, ...given }: WrappingInputProps): ReactNode {
  const { props, keepsOut } = useGuard(given);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);

  // Asked before the text goes in, as the browser would lay out all of it first.
  const onBeforeInput = useEffectEvent((event: InputEvent) => {
    if (!event.data || !event.cancelable) return;
    const { value, selectionStart, selectionEnd } = event.target as HTMLTextAreaElement;
    const [before, after] = [value.slice(0, selectionStart), value.slice(selectionEnd)];
    if (keepsOut({ before, inserted: event.data, after })) event.preventDefault();
  });
  useEffect(() => {
    const field = input.current as unknown as HTMLTextAreaElement;
    const listener = (event: InputEvent): void => onBeforeInput(event);
    field.addEventListener('beforeinput', listener);
    return () => field.removeEventListener('beforeinput', listener);
  }, []);

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key, isComposing, keyCode } = (event as unknown as KeyboardEvent).nativeEvent;
    if (key !== 'Enter' || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    onSubmit();
  };
  return (
    <TextInput
      {...props}
      ref={input}
      multiline
      numberOfLines={1}
      style={[GROWS, style]}
      onKeyPress={onKeyPress}
    />
  );
}
