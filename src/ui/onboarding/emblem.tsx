import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../parts/icon';
import { themed, usePalette } from '../theme/theme';

const SIZE = 56;

const useStyles = themed((palette) => ({
  emblem: { flexDirection: 'row', marginBottom: 12 },
  shape: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: SIZE / 2, backgroundColor: palette.personA },
  square: { borderRadius: SIZE / 4.5, backgroundColor: palette.personB, marginLeft: 6 },
}));

/** The two people's badges, each with a tick. */
export function Emblem(): ReactNode {
  const styles = useStyles();
  const tick = <Icon name="check" size={34} weight={2.6} color={usePalette().onPerson} />;
  return (
    <View style={styles.emblem}>
      <View style={[styles.shape, styles.round]}>{tick}</View>
      <View style={[styles.shape, styles.square]}>{tick}</View>
    </View>
  );
}
