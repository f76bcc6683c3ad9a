import type { ReactNode } from 'react';
import type { Assignee } from '../../core/model';
import { assigneeLabel } from '../../core/people';
import { Choices } from '../parts/choices';
import { Section } from '../parts/section';
import { strings } from '../strings';
import type { DraftProps } from './draft';

const words = strings.editor;
const CHOICES: readonly Assignee[] = ['none', 'A', 'B', 'both'];

/** Whose it is from now on. */
export function AssigneeSection(props: DraftProps): ReactNode {
  const { current, draft, result, names, locale, change } = props;
  const whose = result.repeat?.whose ?? result.assignee;
  const endsTurns = (draft.takeTurns ?? current.repeat?.takeTurns) && !result.repeat?.takeTurns;
  const cover = result.assignee !== whose && assigneeLabel(result.assignee, names, locale);
  // A rule that is still being set up has not ended anything.
  const hasEndedTurns = endsTurns && (result.repeat || !draft.rule);
  return (
    <Section
      heading={words.assignee}
      note={hasEndedTurns ? words.turnsEnd : cover ? words.covered(cover) : null}
    >
      <Choices
        label={words.assignee}
        choices={CHOICES.map((value) => ({
          value,
          label: value === 'none' ? words.nobody : assigneeLabel(value, names, locale),
        }))}
        chosen={whose}
        onChoose={(chosen) => change({ whose: chosen })}
      />
    </Section>
  );
}
