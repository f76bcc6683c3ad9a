import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { seriesFor, SUGGESTIONS, type Suggestion } from '../../core/suggestions';
import { Button } from '../parts/button';
import { Chip } from '../parts/chip';
import { Subheading } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { useAct } from '../shell/notices';
import { strings } from '../strings';
import { useTextScale } from '../theme/text-scale';
import { GUTTER, LARGE_TEXT, TARGET } from '../theme/theme';

const words = strings.suggestions;

const styles = StyleSheet.create({
  head: {
    minHeight: TARGET + 4,
    paddingLeft: GUTTER + 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  heading: { flex: 1 },
  chips: { paddingHorizontal: GUTTER - 2, flexDirection: 'row', flexWrap: 'wrap' },
});

interface SuggestedChoresProps {
  onAdded(taskId: string): void;
  onFinish(): void;
}

/** Common chores to add by tapping. It stands at the foot, so that no chip moves as rows arrive. */
export function SuggestedChores({ onAdded, onFinish }: SuggestedChoresProps): ReactNode {
  const engine = useEngine();
  const act = useAct();
  const rows = useEngineState((state) => state.rows);

  const add = (suggestion: Suggestion): void => {
    const { settings, now, locale } = engine.state;
    const series = seriesFor(suggestion, rows, now.day, locale);
    const tasks = [{ title: words.titles[suggestion], series }];
    act({ type: 'addTasks', listId: settings.activeListId, tasks }).taskIds.forEach(onAdded);
  };

  return (
    <View style={{ maxHeight: useTextScale() > LARGE_TEXT ? '42%' : '54%' }}>
      <View style={styles.head}>
        <Subheading style={styles.heading}>{words.heading}</Subheading>
        {rows.length > 0 && <Button label={words.done} onPress={onFinish} />}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
        {(Object.keys(SUGGESTIONS) as Suggestion[]).map((suggestion) => {
          const title = words.titles[suggestion];
          const added = rows.find((task) => task.title === title);
          return (
            <Chip
              key={suggestion}
              label={title}
              isOn={added !== undefined}
              onPress={() =>
                added ? act({ type: 'deleteTasks', taskIds: [added.id] }) : add(suggestion)
              }
            />
          );
        })}
      </ScrollView>
    </View>
  );
}
