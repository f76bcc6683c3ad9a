import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { PaperTheme } from '../theme/paper-theme';
import { COLUMN_WIDTH, TARGET, usePalette } from '../theme/theme';

const UNDO_MS = 5000;

const styles = StyleSheet.create({
  snackbar: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingBottom: 0 },
  bar: { borderRadius: 12, marginHorizontal: 16, marginVertical: 2 },
  content: { marginVertical: 0, marginRight: 0 },
  line: { minHeight: TARGET + 4, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingVertical: 8, paddingRight: 8 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 16 },
});

interface NoticeBarProps {
  text: string;
  place: ViewStyle;
  onUndo: (() => void) | null;
  onTimeUp(): void;
}

export function NoticeBar({ text, place, onUndo, onTimeUp }: NoticeBarProps): ReactNode {
  const { ground, accentSoft } = usePalette();
  return (
    <PaperTheme>
      <Snackbar
        visible
        duration={UNDO_MS}
        onDismiss={onTimeUp}
        wrapperStyle={[styles.snackbar, place]}
        style={styles.bar}
        contentStyle={styles.content}
      >
        <View style={styles.line}>
          <Type variant="note" numberOfLines={3} style={[styles.text, { color: ground }]}>
            {text}
          </Type>
          {onUndo && (
            <Touch onPress={onUndo} style={styles.undo}>
              <Type variant="label" style={{ color: accentSoft }}>
                {strings.actions.undo}
              </Type>
            </Touch>
          )}
        </View>
      </Snackbar>
    </PaperTheme>
  );
}
