import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '../../core/palette';
import { ownTextScale } from './text-scale';

export const SchemeContext = createContext<Scheme>('light');

export const TARGET = 44;
export const GUTTER = 16;
export const RADIUS = 14;
export const COLUMN_WIDTH = 600;
/** The text scale past which a line has no room for extras. */
export const LARGE_TEXT = 1.15;

function font(size: number, height: number, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontSize: size * ownTextScale, lineHeight: height * ownTextScale, fontWeight };
}

export const BODY = { size: 17, height: 22 };
export const CAPTION = { size: 13, height: 18 };

export const TYPE = {
  figure: font(56, 60, '700'),
  display: font(30, 36, '700'),
  title: font(20, 26, '700'),
  body: font(BODY.size, BODY.height, '400'),
  strong: font(BODY.size, BODY.height, '600'),
  label: font(15, 20, '600'),
  note: font(15, 20, '400'),
  caption: font(CAPTION.size, CAPTION.height, '400'),
  captionStrong: font(CAPTION.size, CAPTION.height, '600'),
};

/** Whether the window is too narrow for four words, or seven toggles, on one line. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 380;
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Makes a hook for a style sheet that is built once for each colour scheme. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
