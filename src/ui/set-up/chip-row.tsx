import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../theme/theme';

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { paddingHorizontal: GUTTER - 2, alignItems: 'center' },
});

/** One line of chips, which slides sideways and leaves the keyboard up. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}
