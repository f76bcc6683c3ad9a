import { useRef, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cssOf } from '../parts/css.web';
import { SwipeBehind } from './swipe-behind';
import { SWIPE, useSwipeState, type SwipeProps } from './swipe-state';

export const SwipeArea = View;

// Out of the pointer's reach, or letting go of a mouse button would click the row.
const styles = StyleSheet.create({ swiped: { position: 'relative', pointerEvents: 'none' } });

/** A browser has one thread anyway, so it is spared the phones' gesture and animation libraries. */
export function SwipeToDelete(props: SwipeProps): ReactNode {
  const [isSwiping, { begin, complete, rest }] = useSwipeState(props);
  const front = useRef<HTMLDivElement>(null);
  const press = useRef<PointerEvent>(null);
  const slideTo = (x: number): void => front.current?.style.setProperty('translate', `${x}px`);

  const onPointerDown = (event: PointerEvent): void => {
    if (event.isPrimary && event.button === 0) press.current = event;
  };
  const onPointerMove = ({ currentTarget: row, pointerId, pageX, pageY }: PointerEvent): void => {
    if (press.current?.pointerId !== pointerId) return;
    const across = pageX - press.current.pageX;
    const down = pageY - press.current.pageY;
    if (!row.hasPointerCapture(pointerId)) {
      if (Math.abs(across) <= Math.max(SWIPE.slop, 2 * Math.abs(down))) return;
      row.setPointerCapture(pointerId);
      begin();
    }
    slideTo(across);
  };
  const onEnd = ({ type, currentTarget: row, pointerId, pageX }: PointerEvent): void => {
    if (press.current?.pointerId !== pointerId) return;
    const isFar = Math.abs(pageX - press.current.pageX) > SWIPE.farEnough;
    press.current = null;
    slideTo(0);
    rest();
    if (type === 'pointerup' && row.hasPointerCapture(pointerId) && isFar) complete();
  };

  return (
    <div
      className="box"
      data-testid="task-row"
      {...{ onPointerDown, onPointerMove }}
      onPointerUp={onEnd}
      // Which follows a cancel too.
      onPointerLeave={onEnd}
    >
      {isSwiping && <SwipeBehind />}
      <div ref={front} {...cssOf('box', [props.style, isSwiping && styles.swiped])}>
        {props.children}
      </div>
    </div>
  );
}
