import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useSyncExternalStore, type ReactNode, type RefObject } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, LinearTransition, useReducedMotion } from 'react-native-reanimated';

// Not React Native's LayoutAnimation, which does nothing once Reanimated has loaded.
const GLIDE_MS = 200;
const GLIDE = LinearTransition.duration(GLIDE_MS).easing(Easing.out(Easing.quad));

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
export function useRowMotion<Item>(list: RefObject<FlashListRef<Item> | null>): () => void {
  const isReduced = useReducedMotion();
  return useCallback(() => {
    if (isReduced) return;
    list.current?.prepareForLayoutAnimationRender();
    setGliding(true);
    clearTimeout(timer);
    timer = setTimeout(() => setGliding(false), GLIDE_MS);
  }, [isReduced, list]);
}
