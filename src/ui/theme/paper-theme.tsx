import { useMemo, type ReactNode } from 'react';
import { ThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, type Scheme } from '../../core/palette';
import { TYPE, useScheme } from './theme';

function paperTheme(base: MD3Theme, scheme: Scheme): MD3Theme {
  const palette = PALETTES[scheme];
  // A shadow does not show in the dark, so what floats there is lighter.
  const raised = scheme === 'dark' ? palette.sunken : palette.raised;
  const fonts = Object.entries(base.fonts).map(([name, font]) => [
    name,
    { ...font, fontFamily: 'System', letterSpacing: 0 },
  ]);
  return {
    ...base,
    dark: scheme === 'dark',
    roundness: 3,
    // Menus, dialogs and notices appear at once. Only rows move.
    animation: { scale: 0 },
    fonts: {
      ...Object.fromEntries(fonts),
      labelLarge: { ...TYPE.label, fontFamily: 'System', letterSpacing: 0 },
    },
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accentSoft,
      onPrimaryContainer: palette.ink,
      secondaryContainer: palette.accentSoft,
      tertiaryContainer: palette.accentSoft,
      onTertiaryContainer: palette.ink,
      background: palette.ground,
      surface: raised,
      surfaceVariant: palette.sunken,
      onSurface: palette.ink,
      onSurfaceVariant: palette.muted,
      outline: palette.muted,
      outlineVariant: palette.line,
      error: palette.overdue,
      inverseSurface: palette.ink,
      inverseOnSurface: palette.ground,
      inversePrimary: PALETTES[scheme === 'dark' ? 'light' : 'dark'].accent,
      backdrop: '#00000073',
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

/** Goes around each of Paper's components, and not the app, so that a start loads no themes. */
export function PaperTheme({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  // Paper's default, taken this way because importing it by name would load all of Paper.
  const base = useTheme();
  const theme = useMemo(() => paperTheme(base, scheme), [base, scheme]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
