import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { Decision, NewTask } from '../../core/commands/command';
import { LIMITS } from '../../core/model';
import { readPastedList, startsWithOurBox } from '../../core/sharing/paste';
import { cleanText, LINE_BREAK } from '../../core/text';
import { useEngine } from '../shell/context';
import { useNotify } from '../shell/notices';
import { strings } from '../strings';

export interface Entry {
  text: string;
  problem: string | null;
  change(text: string): void;
  submit(): void;
  /** The review of a paste, while one is open. */
  review: ReactNode;
  inputProps: TextInputProps;
}

/** Hears which tasks were added or reopened. */
export type OnAdded = (taskIds: readonly string[], how: 'typed' | 'pasted') => void;

/** The entry field's behaviour. Whatever is not added stays in the field, with the reason. */
export function useEntry(onAdded: OnAdded): Entry {
  const engine = useEngine();
  const notify = useNotify();
  const [{ text, problem }, setField] = useState({ text: '', problem: null as string | null });

  const add = (tasks: readonly NewTask[], how: 'typed' | 'pasted'): Decision => {
    const listId = engine.state.settings.activeListId;
    const decision = engine.dispatch({ type: 'addTasks', listId, tasks });
    const taskIds = decision.writes.flatMap((write) => (write.table === 'tasks' ? write.id : []));
    if (taskIds.length > 0) onAdded(taskIds, how);
    return decision;
  };

  const addLine = (title: string): void => {
    const refusal = cleanText(title) === '' ? undefined : add([{ title }], 'typed').refusal;
    setField({ text: refusal ? title : '', problem: refusal ? strings.refusals[refusal] : null });
  };

  const addLines = (pasted: string): void => {
    const list = readPastedList(pasted, engine.state.settings, engine.state.locale);
    if ('refusal' in list) return setField({ text: pasted, problem: list.refusal });
    const { refusal, undo } = add(list.tasks, 'pasted');
    if (refusal) return setField({ text: pasted, problem: strings.refusals[refusal] });

    if (undo) notify(strings.paste.added(list.tasks.length, list.heading), undo);
    const left = list.handedBack.length;
    setField({
      text: list.handedBack.join('\n'),
      problem: left > 0 ? strings.paste.linesTooLong(left, LIMITS.taskTitleLength) : null,
    });
  };

  return {
    text,
    problem,
    review: null,
    inputProps: {},
    change(next) {
      // Lines that were handed back are being mended, and wait for Enter.
      const isMending =
        LINE_BREAK.test(text) &&
        (next.startsWith(text.slice(0, 20)) || next.endsWith(text.slice(-20)));
      if (isMending || !LINE_BREAK.test(next)) setField({ text: next, problem: null });
      // Some keyboards type a line break where others submit.
      else if (next === `${text}\n`) addLine(text);
      else addLines(next);
    },
    submit: () =>
      LINE_BREAK.test(text) || startsWithOurBox(text) ? addLines(text) : addLine(text),
  };
}
