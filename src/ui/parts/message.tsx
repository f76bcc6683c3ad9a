import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { strings } from '../strings';
import { themed, usePalette } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Type } from './type';

const useStyles = themed((palette) => ({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 28, gap: 12 },
  disc: { padding: 18, borderRadius: 40, marginBottom: 4, backgroundColor: palette.accentSoft },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: 8, gap: 4 },
  text: { textAlign: 'center', width: '100%', maxWidth: 420 },
}));

interface MessageProps {
  icon: IconName | null;
  heading?: string;
  text?: string;
  /** An error's own words, for whoever is asked to help. */
  cause?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the room where there is nothing else to show. */
export function Message({ icon, heading, text, cause, children }: MessageProps): ReactNode {
  const styles = useStyles();
  const { accent } = usePalette();
  return (
    <ScrollView contentContainerStyle={styles.message} keyboardShouldPersistTaps="handled">
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={32} color={accent} />
        </View>
      )}
      {heading && (
        <Type variant="title" role="heading" aria-level={1} style={styles.text}>
          {heading}
        </Type>
      )}
      {text && (
        <Type tone="muted" style={styles.text}>
          {text}
        </Type>
      )}
      {!!cause && (
        <Type variant="caption" tone="muted" selectable style={styles.text}>
          {strings.lost.cause(cause)}
        </Type>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}
