import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { cssOf } from '../parts/css.web';
import { glide } from './glide.web';
import type { LongListProps } from './props';
import { useDrawnRows } from './use-drawn-rows.web';
import { useReveal, type Scroller } from './use-reveal';

function scrollerOf(list: HTMLElement): Scroller {
  return {
    row(index) {
      const row = list.querySelector<HTMLElement>(`[data-index="${index}"]`);
      return row ? { top: row.offsetTop, height: row.offsetHeight } : undefined;
    },
    view: () => ({ top: list.scrollTop, height: list.clientHeight }),
    scrollTo: (top) => list.scrollTo({ top }),
  };
}

/** The rows follow one another in the page, so one layout places them, and Tab keeps their order. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  const { items, draw, subject, ref } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const column = useRef<HTMLDivElement>(null);
  const [top, setTop] = useState(0);
  const { lit, reveal } = useReveal(props);
  const { rows, inView, height, measure } = useDrawnRows(props, { scroller, top, lit });
  useImperativeHandle(ref, () => ({
    inView: () => inView,
    glideNext: () => glide(column.current as HTMLElement),
  }));
  useLayoutEffect(() => void scroller.current?.scrollTo({ top: 0 }), [subject]);
  useLayoutEffect(() => reveal(scrollerOf(scroller.current as HTMLElement)));
  const findTop = (): void => {
    // Behind another screen, it has no place.
    if (column.current?.offsetParent) setTop(column.current.offsetTop);
  };

  return (
    // A dialog gives the focus to this, and not to its first row.
    <div ref={scroller} className="long-list" tabIndex={-1}>
      <div {...cssOf('box', props.contentStyle)}>
        <View onLayout={findTop}>{props.header}</View>
        <div ref={column} className="box" style={{ minHeight: height }}>
          {rows.map(({ key, index, start }, place) => (
            <div
              key={key}
              ref={measure}
              className="box"
              data-index={index}
              style={{ marginTop: start - (rows[place - 1]?.end ?? top) }}
            >
              {draw(items[index] as Item)}
            </div>
          ))}
        </div>
        {props.footer}
      </div>
    </div>
  );
}
