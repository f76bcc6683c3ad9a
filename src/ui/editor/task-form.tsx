import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { commandFor, drafted, type Draft } from '../../core/draft';
import { startDrafting, withChange, withKind, type Kind } from '../../core/drafting';
import { isSameJson } from '../../core/json';
import type { Task } from '../../core/model';
import type { Refusal } from '../../core/refusal';
import { asOf } from '../../core/repeats';
import { stepsFor, type Step } from '../../core/steps';
import { ruleProblem } from '../../core/task-edit';
import { textProblem } from '../../core/text';
import { Button } from '../parts/button';
import { Field } from '../parts/field';
import { Page } from '../parts/page';
import { Section } from '../parts/section';
import { useEngine, useEngineState } from '../shell/context';
import { useAct, useNotify } from '../shell/notices';
import { useNotificationAccess } from '../shell/notification-access';
import { useStep } from '../shell/use-step';
import { strings } from '../strings';
import { AssigneeSection } from './assignee-section';
import { DueSection } from './due-section';
import { ListSection } from './list-section';
import { RepeatSection } from './repeat-section';
import { StepButtons } from './step-buttons';
import { useLeaving } from './use-leaving';

const words = strings.editor;

const styles = StyleSheet.create({ form: { gap: 12 }, save: { flexGrow: 1 } });

export function TaskForm({ stored }: { stored: Task }): ReactNode {
  const { dispatch } = useEngine();
  const act = useAct();
  const notify = useNotify();
  const takeStep = useStep();
  const { askOnce } = useNotificationAccess();
  const { settings, lists, now, locale } = useEngineState((state) => state);
  const current = asOf(stored, now.day);
  const [drafting, setDrafting] = useState(() => startDrafting(current));
  const [wasRefused, setRefused] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const form = useRef<View>(null);
  const repeatSection = useRef<View>(null);

  const { draft, kind } = drafting;
  const change = (changed: Draft): void => setDrafting((before) => withChange(before, changed));
  const chooseKind = (chosen: Kind | null): void =>
    setDrafting(withKind(drafting, chosen, current, now.day, locale));
  const saved = drafted(stored, draft, now.day);
  const result = asOf(saved, now.day);
  const isEdited = !isSameJson(saved, stored) || ruleProblem(draft.rule) !== null;
  const command = commandFor(stored, draft, now.day);
  const title = draft.title ?? current.title;

  const show = (refusal: Refusal): void => {
    const scrollTo = (y: number): void => scroller.current?.scrollTo({ y });
    setRefused(true);
    if (textProblem('TaskTitle', title)) scrollTo(0);
    else if (!ruleProblem(draft.rule)) notify(strings.refusals[refusal]);
    else if (form.current)
      repeatSection.current?.measureLayout(form.current, (_x, y) => scrollTo(y));
  };
  const save = (): boolean => {
    if (!isEdited) return true;
    const { refusal, undo } = dispatch(command);
    if (refusal) {
      show(refusal);
      return false;
    }
    const newList = lists.find(({ id }) => id === result.listId && id !== current.listId);
    if (newList) notify(strings.notices.moved(result.title, newList.title), undo);
    if (result.reminderOffsetMin !== null) void askOnce();
    return true;
  };
  const rescue = (): void => {
    const { refusal, undo } = dispatch(command);
    const { savedOnLeaving, notSavedOnLeaving } = strings.notices;
    if (refusal) notify(notSavedOnLeaving(current.title, strings.refusals[refusal]));
    else notify(savedOnLeaving(result.title), undo);
  };
  const { question, leave } = useLeaving(isEdited, save, rescue);

  const finish = (): void => void (save() && leave());
  const remove = (): void => {
    act({ type: 'deleteTasks', taskIds: [current.id] }, () =>
      strings.notices.deleted(current.title),
    );
    leave();
  };
  // Other edits are neither saved nor lost: the editor stays, with the date that the step gave.
  const onTake = (step: Step): void => {
    takeStep(step, current);
    if (isEdited) change({ dueDate: undefined });
    else leave();
  };

  const sectionProps = { current, draft, result, names: settings, now, locale, change };
  return (
    <Page
      heading={words.heading}
      scrollRef={scroller}
      footer={
        <>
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
      <View ref={form} collapsable={false} style={styles.form}>
        {current.dueDate && <StepButtons steps={stepsFor(current, now.day)} onTake={onTake} />}
        <Section>
          <Field
            label={words.title}
            value={title}
            problem={textProblem('TaskTitle', title)}
            onChangeText={(text) => change({ title: text })}
            onSubmit={finish}
          />
        </Section>
        <AssigneeSection {...sectionProps} />
        <DueSection {...sectionProps} />
        <View ref={repeatSection} collapsable={false}>
          <RepeatSection {...sectionProps} {...{ kind, chooseKind, wasRefused }} />
        </View>
        <ListSection {...sectionProps} />
      </View>
      {question}
    </Page>
  );
}
