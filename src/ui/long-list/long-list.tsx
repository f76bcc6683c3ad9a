import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { LongListProps } from './props';
import { RowCell, useRowMotion } from './row-motion';
import { useReveal, type Scroller } from './use-reveal';

/** A row that is ticked must not take the list along as it sinks. */
const STAYS_PUT = { disabled: true };

/** A screenful at once. Left alone, FlashList draws two rows, measures, and draws two more. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

function scrollerOf<Item>(list: FlashListRef<Item>): Scroller {
  return {
    row(index) {
      const row = list.getLayout(index);
      return row && { top: list.getFirstItemOffset() + row.y, height: row.height };
    },
    view: () => ({ top: list.getAbsoluteLastScrollOffset(), height: list.getWindowSize().height }),
    scrollTo: (offset) => list.scrollToOffset({ offset, animated: false }),
  };
}

/** A list that draws only the rows near the screen, and measures each as it is drawn. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  const { items, idOf, draw, subject, ref } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const glideNext = useRowMotion(list);
  useImperativeHandle(
    ref,
    () => ({ glideNext, inView: () => list.current?.computeVisibleIndices() }),
    [glideNext],
  );
  // Another subject takes over the rows that are drawn, which is quicker than making its own.
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [subject]);
  const { reveal } = useReveal(props);
  const renderItem = useCallback<ListRenderItem<Item>>(({ item }) => draw(item), [draw]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={idOf}
      getItemType={props.kindOf}
      renderItem={renderItem}
      CellRendererComponent={RowCell}
      overrideProps={FIRST_DRAW}
      maintainVisibleContentPosition={STAYS_PUT}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      onCommitLayoutEffect={() => list.current && reveal(scrollerOf(list.current))}
      onScrollBeginDrag={props.onDrag}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={props.contentStyle}
    />
  );
}
