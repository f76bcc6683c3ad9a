import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { strings } from '../../core/strings';
import { GUTTER, RADIUS, themed } from '../theme/theme';
import { Button, IconButton } from './button';
import { Type } from './type';

const useStyles = themed((palette) => ({
  banner: {
    flexDirection: 'row',
    maxHeight: '28%',
    marginHorizontal: GUTTER,
    marginVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: palette.accentSoft,
  },
  warning: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.overdue },
  words: { paddingHorizontal: 14, paddingVertical: 10, gap: 2 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));

interface BannerProps {
  heading?: string;
  text: string;
  isWarning?: boolean;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({ heading, text, isWarning, action, onDismiss }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={isWarning ? 'alert' : undefined}
      style={[styles.banner, isWarning && styles.warning]}
    >
      <ScrollView contentContainerStyle={styles.words}>
        {heading && <Type variant="label">{heading}</Type>}
        <Type variant="note">{text}</Type>
        {action && <Button {...action} style={styles.action} />}
      </ScrollView>
      {onDismiss && <IconButton icon="close" label={strings.actions.dismiss} onPress={onDismiss} />}
    </View>
  );
}
