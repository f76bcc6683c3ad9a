import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { dayLabel } from '../../core/date-labels';
import { asOf } from '../../core/repeats';
import { rowView } from '../../core/row-view';
import { stepsFor } from '../../core/steps';
import { Button } from '../parts/button';
import { Question } from '../parts/question';
import { Type } from '../parts/type';
import { useSurroundings, useTask } from '../shell/household';
import { useStep } from '../shell/use-step';
import { strings } from '../strings';

const close = (): void => router.setParams({ ask: undefined });

/** Done early, or Untick. It is a parameter of the list, so that a widget can open the app at it. */
export function TickedQuestion(): ReactNode {
  const { ask = '' } = useLocalSearchParams<{ ask?: string }>();
  const { names, now, locale } = useSurroundings();
  const takeStep = useStep();
  const stored = useTask(ask);
  const task = stored && asOf(stored, now.day);
  const view = task && rowView(task, names, now, locale);
  // A widget's drawing may be out of date, and its question must not come up later by itself.
  const isMoot = ask !== '' && !view?.asks;
  useEffect(() => void (isMoot && close()), [isMoot]);
  if (!task?.tick || !view?.asks) return null;

  const steps = stepsFor(task, now.day);
  const answers = (['untick', 'doneEarly'] as const).map((name) => (
    <Button
      key={name}
      kind={name === 'doneEarly' ? 'primary' : 'plain'}
      label={strings.steps.labels[name]}
      onPress={() => steps.forEach((step) => step.name === name && takeStep(step, task))}
    />
  ));
  return (
    <Question heading={task.title} answers={answers} onDismiss={close}>
      <Type tone="muted">
        {`${strings.list.tickedOn(dayLabel(task.tick.day, now.day, locale, 'inSentence'))}\n${view.due}`}
      </Type>
    </Question>
  );
}
