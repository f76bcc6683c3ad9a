import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { strings } from '../../core/strings';
import { GUTTER, RADIUS, themed } from '../theme/theme';
import { Button, IconButton } from './button';
import { Type } from './type';

const useStyles = themed((palette) => ({
  banner: {
    flexDirection: 'row',
    maxHeight: '30%',
    marginHorizontal: GUTTER,
    marginVertical: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.overdue,
    backgroundColor: palette.raised,
  },
  words: { paddingHorizontal: 14, paddingVertical: 10 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -8 },
}));

interface BannerProps {
  text: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

/** A warning that stays for as long as its cause does. */
export function Banner({ text, action, onDismiss }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.banner}>
      <ScrollView contentContainerStyle={styles.words}>
        <Type variant="note">{text}</Type>
        {action && <Button {...action} style={styles.action} />}
      </ScrollView>
      {onDismiss && <IconButton icon="close" label={strings.actions.dismiss} onPress={onDismiss} />}
    </View>
  );
}
