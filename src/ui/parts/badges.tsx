import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { badgeLook, type Palette } from '../../core/palette';
import type { Badge } from '../../core/people';
import { Box, Words } from './elements';

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: 3 },
  badge: { fontWeight: '700', textAlign: 'center', overflow: 'hidden' },
});

interface BadgesProps {
  badges: readonly Badge[];
  size: number;
  palette: Palette;
  /** For a finished row. */
  quiet?: boolean;
}

/** Hidden from screen readers, which hear the names from whatever the badges stand beside. */
export function Badges({ badges, size, palette, quiet }: BadgesProps): ReactNode {
  return (
    <Box style={styles.badges} aria-hidden>
      {badges.map(({ person, initial }) => {
        const { fill, ink, radius, font } = badgeLook(person, size, palette, quiet);
        const shape = { width: size, height: size, lineHeight: size, borderRadius: radius };
        const paint = { backgroundColor: fill, color: ink, fontSize: font };
        return (
          <Words key={person} allowFontScaling={false} style={[styles.badge, shape, paint]}>
            {initial}
          </Words>
        );
      })}
    </Box>
  );
}
