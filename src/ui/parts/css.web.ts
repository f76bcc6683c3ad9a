import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

interface Css {
  className: string;
  style: CSSProperties | undefined;
}

// In a browser StyleSheet is also a function, which React Native's types leave out.
const compile = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

/** React Native styles as an element's props, on top of a class from the page's own style sheet. */
export function cssOf(base: string, styles: unknown): Css {
  const [classes, inline] = compile(styles);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}
