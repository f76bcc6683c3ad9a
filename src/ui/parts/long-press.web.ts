import type { DOMAttributes, PointerEvent } from 'react';

const HOLD_MS = 500;
const SLOP = 10;

let hold: { timer: ReturnType<typeof setTimeout>; x: number; y: number } | undefined;
let hasFired = false;

const cancel = (): void => clearTimeout(hold?.timer);

/** The handlers that make an element answer a press that is held, in place of its click. */
export function longPress(onLongPress: () => void): DOMAttributes<HTMLElement> {
  const fire = (): void => {
    hasFired = true;
    onLongPress();
  };
  return {
    onPointerDown({ button, clientX: x, clientY: y }) {
      cancel();
      hasFired = false;
      if (button === 0) hold = { timer: setTimeout(fire, HOLD_MS), x, y };
    },
    onPointerMove({ clientX, clientY }) {
      if (hold && Math.hypot(clientX - hold.x, clientY - hold.y) > SLOP) cancel();
    },
    onPointerUp: cancel,
    onPointerLeave: cancel,
    // Or the finger would click whatever the press has brought under it.
    onTouchEnd(event) {
      if (hasFired && event.cancelable) event.preventDefault();
    },
    onClickCapture(event) {
      // A key's click has no count, and follows no press.
      if (hasFired && event.detail > 0) event.stopPropagation();
    },
    onContextMenu(event) {
      if ((event as PointerEvent<HTMLElement>).nativeEvent.pointerType === 'touch')
        event.preventDefault();
    },
  };
}
