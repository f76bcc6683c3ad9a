import type { Person } from './model';

/** The colours of app and widgets alike. LOOK.md says what each is for. */
export interface Palette {
  ground: `#${string}`;
  raised: `#${string}`;
  sunken: `#${string}`;
  control: `#${string}`;
  line: `#${string}`;
  ink: `#${string}`;
  muted: `#${string}`;
  accent: `#${string}`;
  onAccent: `#${string}`;
  accentSoft: `#${string}`;
  hero: `#${string}`;
  onHero: `#${string}`;
  overdue: `#${string}`;
  personA: `#${string}`;
  personB: `#${string}`;
  onPerson: `#${string}`;
  personASoft: `#${string}`;
  personBSoft: `#${string}`;
  wallpaper: `#${string}`;
  wallpaperHill: `#${string}`;
}

export type Scheme = 'light' | 'dark';

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    ground: '#F1F4F4',
    raised: '#FFFFFF',
    sunken: '#E2E8E8',
    control: '#EDF1F1',
    line: '#DAE0E0',
    ink: '#152020',
    muted: '#566363',
    accent: '#0A6E6C',
    onAccent: '#FFFFFF',
    accentSoft: '#D5ECEA',
    hero: '#0A6E6C',
    onHero: '#FFFFFF',
    overdue: '#B8281E',
    personA: '#2F62B5',
    personB: '#A9500E',
    onPerson: '#FFFFFF',
    personASoft: '#E1E9F6',
    personBSoft: '#F6E8DB',
    wallpaper: '#BFD9DC',
    wallpaperHill: '#8DB8B4',
  },
  dark: {
    ground: '#0C1111',
    raised: '#1A2222',
    sunken: '#283232',
    control: '#2D3838',
    line: '#303B3B',
    ink: '#EDF3F2',
    muted: '#A0AFAE',
    accent: '#63D2CA',
    onAccent: '#04302E',
    accentSoft: '#143B39',
    hero: '#143B39',
    onHero: '#CDEBE8',
    overdue: '#FF948A',
    personA: '#93B9FA',
    personB: '#F3B273',
    onPerson: '#10181F',
    personASoft: '#283548',
    personBSoft: '#3F3427',
    wallpaper: '#24383F',
    wallpaperHill: '#31534F',
  },
};

export interface BadgeLook {
  fill: `#${string}`;
  ink: `#${string}`;
  radius: number;
  font: number;
}

/**
 * One person is round and the other square, so that colour is never the only difference. A quiet
 * badge is for a finished row.
 */
export function badgeLook(
  person: Person,
  size: number,
  palette: Palette,
  quiet = false,
): BadgeLook {
  const radius = Math.round(size / (person === 'A' ? 2 : 4.5));
  return {
    fill: palette[quiet ? (`person${person}Soft` as const) : (`person${person}` as const)],
    ink: quiet ? palette.muted : palette.onPerson,
    radius,
    font: Math.round(size * 0.54),
  };
}
