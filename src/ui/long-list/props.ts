import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A row to bring into view. A new object asks anew. */
export interface Spotlight {
  id: string;
}

/** The first and last of a run of rows. */
export interface Places {
  startIndex: number;
  endIndex: number;
}

export interface LongListHandle {
  inView(): Places | undefined;
  /** Lets the rows that the next change moves glide to their places. */
  glideNext(): void;
}

export interface LongListProps<Item> {
  items: readonly Item[];
  idOf(item: Item): string;
  /** Rows of one kind have the same parts. */
  kindOf?(item: Item): string;
  draw(item: Item): ReactElement;
  /** What the list is of. Another subject starts at its top. */
  subject?: string;
  spotlight?: Spotlight | null;
  /** The place where a spotlight is likely next. A browser draws it beforehand. */
  expected?: number;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
  onDrag?(): void;
  ref?: Ref<LongListHandle>;
}
