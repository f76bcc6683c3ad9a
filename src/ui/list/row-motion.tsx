import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useSyncExternalStore, type ReactNode, type RefObject } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, LinearTransition, useReducedMotion } from 'react-native-reanimated';
import type { ListItem } from './list-items';

// Not React Native's LayoutAnimation, which does nothing once Reanimated has loaded.
const GLIDE_MS = 200;
const GLIDE = LinearTransition.duration(GLIDE_MS).easing(Easing.out(Easing.quad));

/** How far past its edges the list keeps rows drawn. A phone scrolls on without waiting for them. */
export const DRAW_DISTANCE: number = 250;

const cells = new Set<() => void>();
let isGliding = false;
let timer: ReturnType<typeof setTimeout> | undefined;

function watch(cell: () => void): () => void {
  cells.add(cell);
  return () => cells.delete(cell);
}

function setGliding(glides: boolean): void {
  isGliding = glides;
  for (const cell of cells) cell();
}

/** Places a row in the list. It glides only when asked, as scrolling moves recycled rows too. */
export function RowCell(props: ViewProps): ReactNode {
  const glides = useSyncExternalStore(watch, () => isGliding);
  return <Animated.View {...props} layout={glides ? GLIDE : undefined} />;
}

/** Gives a function that lets the rows which the next change moves glide to their places. */
export function useRowMotion(list: RefObject<FlashListRef<ListItem> | null>): () => void {
  const isReduced = useReducedMotion();
  return useCallback(() => {
    if (isReduced) return;
    list.current?.prepareForLayoutAnimationRender();
    setGliding(true);
    clearTimeout(timer);
    timer = setTimeout(() => setGliding(false), GLIDE_MS);
  }, [isReduced, list]);
}
