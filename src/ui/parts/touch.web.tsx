import { useId, useImperativeHandle, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { UIManager, type View } from 'react-native';
import { cssOf } from './css.web';
import { longPress } from './long-press.web';
import { isStray } from './stray-tap';
import type { TouchProps } from './touch';

/** What screens ask of a control that they hold. */
function handleOf(button: HTMLButtonElement): Partial<View> {
  const node = button as never;
  return {
    focus: () => button.focus(),
    measureInWindow: (onMeasured) => UIManager.measureInWindow(node, onMeasured),
    measureLayout: (from, onMeasured) =>
      UIManager.measureLayout(node, from as never, () => undefined, onMeasured),
  };
}

function ignoreHeldKey(event: KeyboardEvent): void {
  if (event.repeat && event.key === 'Enter') event.preventDefault();
}

/** The browser's own button, which knows keys, focus and double clicks, and dims by CSS. */
export function Touch(given: TouchProps): ReactNode {
  const { once = false, style, ref, onPress, onLongPress, ...rest } = given;
  const {
    accessibilityState: _s,
    accessibilityActions: _a,
    onAccessibilityAction: _o,
    ...props
  } = rest;
  const id = useId();
  const button = useRef<HTMLButtonElement>(null);
  useImperativeHandle(ref, () => handleOf(button.current as HTMLButtonElement) as View, []);
  return (
    <button
      type="button"
      // Safari gives the focus only to a button that asks for it.
      tabIndex={0}
      aria-disabled={props.disabled || undefined}
      {...props}
      {...cssOf('box touch', style)}
      {...(onLongPress && longPress(onLongPress))}
      ref={button}
      onKeyDown={ignoreHeldKey}
      onClick={({ detail }) => isStray(id, once, detail === 2) || onPress()}
    />
  );
}
