import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../parts/icon';
import { themed, usePalette } from '../theme/theme';

const useStyles = themed((palette) => ({
  behind: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: palette.overdue,
  },
}));

/** What a swipe uncovers. */
export function SwipeBehind(): ReactNode {
  const styles = useStyles();
  const { raised } = usePalette();
  return (
    <View style={styles.behind}>
      <Icon name="trash" color={raised} />
      <Icon name="trash" color={raised} />
    </View>
  );
}
