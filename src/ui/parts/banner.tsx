import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { strings } from '../strings';
import { GUTTER, RADIUS, themed } from '../theme/theme';
import { IconButton } from './button';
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
}));

interface BannerProps {
  text: string;
  /** What to do about it. */
  children?: ReactNode;
  onDismiss?(): void;
}

/** A warning that stays for as long as its cause does. */
export function Banner({ text, onDismiss, children }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.banner}>
      <ScrollView contentContainerStyle={styles.words}>
        <Type variant="note">{text}</Type>
        {children}
      </ScrollView>
      {onDismiss && <IconButton icon="close" label={strings.actions.dismiss} onPress={onDismiss} />}
    </View>
  );
}
