import type { ReactNode } from 'react';
import { themed, usePalette } from '../theme/theme';
import { Box } from './elements';
import { Icon } from './icon';

const useStyles = themed((palette) => ({
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.75,
    borderColor: palette.muted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: palette.accent, borderColor: palette.accent },
  quiet: { backgroundColor: palette.accentSoft, borderColor: palette.accentSoft },
}));

/** A `quiet` tick is one from an earlier day. */
export function TickCircle({ isTicked, quiet }: { isTicked: boolean; quiet?: boolean }): ReactNode {
  const styles = useStyles();
  const { accent, onAccent } = usePalette();
  return (
    <Box style={[styles.circle, isTicked && (quiet ? styles.quiet : styles.ticked)]}>
      {isTicked && <Icon name="check" size={16} weight={3} color={quiet ? accent : onAccent} />}
    </Box>
  );
}
