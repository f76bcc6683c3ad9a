import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import type { Assignee, Task } from '../../core/model';
import { assigneeLabel } from '../../core/people';
import { asOf } from '../../core/repeats';
import { applyEdit, editedFields, repeatProblem, type TaskEdit } from '../../core/task-edit';
import { textProblem } from '../../core/text';
import { Button } from '../parts/button';
import { Choices } from '../parts/choices';
import { Field } from '../parts/field';
import { Page } from '../parts/page';
import { Section } from '../parts/section';
import { Problem } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { useAct, useNotify } from '../shell/notices';
import { useNotificationAccess } from '../shell/notification-access';
import { strings } from '../strings';
import { DueSection } from './due-section';
import { ListSection } from './list-section';
import { ReminderSection } from './reminder-section';
import { RepeatSection } from './repeat-section';
import { useLeaving } from './use-leaving';

const words = strings.editor;
const ASSIGNEE_CHOICES: readonly Assignee[] = ['none', 'A', 'B', 'both'];

const styles = StyleSheet.create({ save: { flexGrow: 1 }, problem: { width: '100%' } });

export function TaskForm({ opened }: { opened: Task }): ReactNode {
  const engine = useEngine();
  const act = useAct();
  const notify = useNotify();
  const { askOnce } = useNotificationAccess();
  const { settings, now, locale } = useEngineState((state) => state);
  const [touched, setTouched] = useState<TaskEdit>({});
  const [refusal, setRefusal] = useState<string | null>(null);
  const scroller = useRef<ScrollView>(null);

  const taskId = opened.id;
  // What has not been touched follows the task, through a widget tick or a midnight.
  const current = asOf(engine.household.tasks.get(taskId) ?? opened, now.day);
  const draft = { ...current, ...touched };
  const edit = editedFields(current, draft);
  const isEdited = Object.keys(edit).length > 0;
  const titleProblem = textProblem('TaskTitle', draft.title);
  const result = repeatProblem(draft) ? draft : applyEdit(current, edit, now.day);
  const change = (changed: TaskEdit): void => {
    setTouched((before) => ({ ...before, ...changed }));
    setRefusal(null);
  };

  const save = (): boolean => {
    if (!isEdited) return true;
    const { refusal: cause } = engine.dispatch({ type: 'editTask', taskId, edit });
    if (cause && titleProblem) scroller.current?.scrollTo({ y: 0 });
    else if (cause) setRefusal(strings.refusals[cause]);
    else if (result.reminderOffsetMin !== null) void askOnce();
    return !cause;
  };
  const rescue = (): void => {
    const { refusal: cause } = engine.dispatch({ type: 'editTask', taskId, edit });
    const undo = { type: 'editTask', taskId, edit: editedFields(result, current) } as const;
    if (cause) notify(strings.notices.notSavedOnLeaving(opened.title, strings.refusals[cause]));
    else notify(strings.notices.savedOnLeaving(result.title), undo);
  };
  const { question, leave } = useLeaving(isEdited, save, rescue);

  const finish = (): void => void (save() && leave());
  const remove = (): void => {
    act({ type: 'deleteTasks', taskIds: [taskId] }, () => strings.notices.deleted(opened.title));
    leave();
  };
  const skip = (): void => {
    if (!result.dueDate || !save()) return;
    act({ type: 'skip', taskId, day: result.dueDate }, () => strings.notices.skipped(result.title));
    leave();
  };

  const sectionProps = { current, draft, result, now, locale, change };
  return (
    <Page
      heading={words.heading}
      scrollRef={scroller}
      footer={
        <>
          <Problem text={refusal} style={styles.problem} />
          <Button kind="danger" label={strings.actions.delete} onPress={remove} />
          <Button
            kind="primary"
            label={strings.actions.save}
            onPress={finish}
            style={styles.save}
          />
        </>
      }
    >
      <Section>
        <Field
          label={words.title}
          value={draft.title}
          problem={titleProblem}
          onChangeText={(title) => change({ title })}
          onSubmit={finish}
        />
      </Section>
      <Section heading={words.assignee}>
        <Choices
          label={words.assignee}
          choices={ASSIGNEE_CHOICES.map((value) => ({
            value,
            label: value === 'none' ? words.none : assigneeLabel(value, settings, locale),
          }))}
          chosen={draft.assignee}
          onChoose={(assignee) => change({ assignee })}
        />
      </Section>
      <DueSection {...sectionProps} />
      <ReminderSection {...sectionProps} />
      <RepeatSection {...sectionProps} />
      {current.repeat && draft.repeat && !result.tick && (
        <Button kind="soft" label={words.skip} onPress={skip} />
      )}
      <ListSection {...sectionProps} />
      {question}
    </Page>
  );
}
