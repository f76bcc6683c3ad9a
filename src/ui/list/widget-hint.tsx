import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '../parts/button';
import { Type } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { themed } from '../theme/theme';

/** The hint waits until there is a list worth putting on the home screen. */
const TASKS_BEFORE_HINT = 3;

const { title, ios, android, web } = strings.list.hint;

const useStyles = themed((palette) => ({
  hint: { flexDirection: 'row', backgroundColor: palette.accentSoft },
  words: { flex: 1, paddingLeft: 16, paddingVertical: 12, gap: 2 },
}));

/** Ends the list, where it covers and moves nothing. */
export const WidgetHint = memo(function WidgetHint(): ReactNode {
  const styles = useStyles();
  const { dispatch } = useEngine();
  const isDue = useEngineState(
    ({ settings, rows }) => !settings.widgetHintDismissed && rows.length >= TASKS_BEFORE_HINT,
  );
  if (!isDue) return null;
  const dismiss = (): void =>
    void dispatch({ type: 'editSettings', edit: { widgetHintDismissed: true } });
  return (
    <View style={styles.hint}>
      <View style={styles.words}>
        <Type variant="label">{title}</Type>
        <Type variant="note">{Platform.select({ ios, android, default: web })}</Type>
      </View>
      <IconButton icon="close" label={strings.actions.dismiss} onPress={dismiss} />
    </View>
  );
});
