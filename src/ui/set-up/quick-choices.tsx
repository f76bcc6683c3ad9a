import { useState, type MouseEvent, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { plusDays } from '../../core/calendar';
import { KINDS } from '../../core/drafting';
import type { Task } from '../../core/model';
import { assigneeLabel } from '../../core/people';
import { Chip } from '../parts/chip';
import { useSurroundings } from '../shell/household';
import { strings } from '../strings';
import { ChipRow } from './chip-row';
import { QuickNeeds } from './quick-needs';
import { useQuickDraft } from './use-quick-draft';

/** A browser would move the focus from the entry field to whatever is pressed. */
const KEEPS_FOCUS = Platform.select({
  web: {
    onMouseDown: (event: MouseEvent): void =>
      void (event.target instanceof HTMLInputElement || event.preventDefault()),
  },
});

interface QuickChoicesProps {
  task: Task;
  onChanged(): void;
  /** Gives the focus back to the entry field. */
  onPicked(): void;
}

/** Choices for the task just added. What a choice needs opens above, so that no chip moves. */
export function QuickChoices({ task, onChanged, onPicked }: QuickChoicesProps): ReactNode {
  const { names, now, locale } = useSurroundings();
  const [added] = useState(task);
  const quick = useQuickDraft(added, onChanged);
  const { draft, kind, change, chooseKind } = quick;
  const { assignee, dueDate } = task;
  const days = { today: now.day, tomorrow: plusDays(now.day, 1) };

  return (
    <View
      testID="quick-choices"
      role="group"
      aria-label={strings.quick.label(task.title)}
      {...KEEPS_FOCUS}
    >
      {dueDate && <QuickNeeds task={{ ...task, dueDate }} quick={quick} onPicked={onPicked} />}
      <ChipRow>
        {(['A', 'B', 'both'] as const).map((who) => (
          <Chip
            key={who}
            label={assigneeLabel(who, names, locale)}
            isOn={who === assignee}
            onPress={() => change({ whose: who === assignee ? 'none' : who })}
          />
        ))}
        {(['today', 'tomorrow'] as const).map((name) => {
          const isOn = draft.dueDate === days[name];
          return (
            <Chip
              key={name}
              label={strings.dates[name]}
              isOn={isOn}
              onPress={() => change({ dueDate: isOn ? null : days[name] })}
            />
          );
        })}
        {KINDS.map((each) => (
          <Chip
            key={each}
            label={strings.editor.kinds[each]}
            isOn={each === kind}
            onPress={() => chooseKind(each === kind ? null : each)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
