import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, TARGET, themed } from '../theme/theme';
import { Subheading, Type } from './type';

const useStyles = themed((palette) => ({
  section: { gap: 6 },
  aside: { paddingHorizontal: 12 },
  group: { backgroundColor: palette.raised, borderRadius: RADIUS, padding: 8, gap: 8 },
  line: {
    minHeight: TARGET,
    paddingLeft: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));

interface SectionProps {
  heading?: string;
  note?: string | null;
  children: ReactNode;
}

/** An inset group of controls, with a heading above it and a note below. */
export function Section({ heading, note, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {heading && <Subheading style={styles.aside}>{heading}</Subheading>}
      <View style={styles.group}>{children}</View>
      {note && (
        <Type variant="caption" tone="muted" aria-live="polite" style={styles.aside}>
          {note}
        </Type>
      )}
    </View>
  );
}

/** A label with its control at the far end, or underneath where the text is large. */
export function Line({ label, children }: { label: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Type style={styles.label}>{label}</Type>
      {children}
    </View>
  );
}
