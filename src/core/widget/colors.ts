import { PALETTES, type Palette, type Scheme } from '../palette';

export interface WidgetColors extends Palette {
  background: `#${string}`;
  /** Goes behind each line, and makes up for a background that lets wallpaper in. */
  plate: `#${string}`;
}

/** With this much of the wallpaper covered, all text keeps a contrast of 4.5 on black or white. */
const COVER_BEHIND_TEXT = 0.9;

export function widgetColors(scheme: Scheme, opacity: number): WidgetColors {
  const palette = PALETTES[scheme];
  const withAlpha = (alpha: number): `#${string}` =>
    `${palette.raised}${Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')}`;
  const cover = opacity / 100;
  const plate = cover >= COVER_BEHIND_TEXT ? 0 : 1 - (1 - COVER_BEHIND_TEXT) / (1 - cover);
  return { ...palette, background: withAlpha(cover), plate: withAlpha(plate) };
}

/** On a tinted home screen every opaque colour becomes the tint, and would swallow the text on it. */
export function tinted(colors: WidgetColors): WidgetColors {
  const [faint, fainter] = ['#FFFFFF40', '#FFFFFF20'] as const;
  return {
    ...colors,
    plate: '#00000000',
    accentSoft: fainter,
    personA: faint,
    personB: faint,
    personASoft: fainter,
    personBSoft: fainter,
  };
}
