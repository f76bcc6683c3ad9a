import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Command } from '../../core/commands/command';
import { commandOf, handedBack, tallyOf } from '../../core/sharing/accept';
import type { Insertion } from '../../core/sharing/insertion';
import { tickedNamesake } from '../../core/sharing/match';
import type { Proposal } from '../../core/sharing/outcome';
import {
  isCertain,
  isListItem,
  readPaste,
  type Paste,
  type PasteContext,
} from '../../core/sharing/paste';
import { cleanText, LINE_BREAK, MOST_TEXT } from '../../core/text';
import type { InsertionProps } from '../parts/wrapping-input-guard';
import { pasteContext } from '../paste/context';
import { doneWords } from '../paste/outcome-words';
import { Review } from '../paste/review';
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
  inputProps: InsertionProps;
}

/** Hears which tasks were added or reopened. */
export type OnAdded = (taskIds: readonly string[], how: 'typed' | 'pasted') => void;

/** The entry field's behaviour. Whatever is not added stays in the field, with the reason. */
export function useEntry(onAdded: OnAdded): Entry {
  const engine = useEngine();
  const notify = useNotify();
  const [{ text, problem }, setField] = useState({ text: '', problem: null as string | null });
  const [pending, setPending] = useState<(Paste & { context: PasteContext }) | null>(null);

  const addLine = (title: string): void => {
    if (cleanText(title) === '') return setField({ text: '', problem: null });
    const { rows, listId } = pasteContext(engine.state);
    const ticked = tickedNamesake(rows, title);
    const command: Command = ticked
      ? { type: 'reopen', taskIds: [ticked.id] }
      : { type: 'addTasks', listId, tasks: [{ title }] };
    const { refusal, taskIds, undo } = engine.dispatch(command);
    if (refusal) return setField({ text: title, problem: strings.refusals[refusal] });
    setField({ text: '', problem: null });
    if (ticked) notify(strings.paste.reopenedOne(ticked.title), undo);
    onAdded(taskIds, 'typed');
  };

  /** Returns why it was refused, if it was. */
  const accept = (proposals: readonly Proposal[], context: PasteContext): string | null => {
    const { refusal, taskIds, undo } = engine.dispatch(commandOf(proposals, context.listId));
    if (refusal) return strings.refusals[refusal];
    const left = handedBack(proposals);
    setPending(null);
    setField({
      text: left.join('\n'),
      problem: left.length > 0 ? strings.paste.linesTooLong(left.length) : null,
    });

    if (undo) notify(doneWords(tallyOf(proposals), context), undo);
    else if (left.length === 0) notify(strings.paste.unchanged);
    const ticked = new Set(
      proposals.map(({ outcome }) => outcome.kind === 'tick' && outcome.taskId),
    );
    const fresh = taskIds.filter((id) => !ticked.has(id));
    if (fresh.length > 0) onAdded(fresh, 'pasted');
    return null;
  };

  const paste = (pasted: string, typed: string): void => {
    const whole = typed ? `${typed}\n${pasted}` : pasted;
    // Several lines in the field came from an earlier paste.
    if (LINE_BREAK.test(typed)) return paste(whole, '');
    const refuse = (why: string): void =>
      setField({ text: whole.length > MOST_TEXT.field ? text : whole, problem: why });
    const context = pasteContext(engine.state);
    const read = readPaste(pasted, context, typed);
    if (typeof read === 'string') return refuse(strings.paste.refusals[read]);
    if (read.proposals.every(isCertain)) {
      const refusal = accept(read.proposals, context);
      return refusal ? refuse(refusal) : undefined;
    }
    Keyboard.dismiss();
    setPending({ ...read, context });
  };

  const enter = (entered: string): void =>
    LINE_BREAK.test(entered.trim()) ? paste(entered, '') : addLine(entered.trim());

  const onInsert = ({ before, inserted, after }: Insertion): boolean => {
    const typed = before + after;
    const isItem = typed === '' && isListItem(inserted, pasteContext(engine.state));
    if (isItem || LINE_BREAK.test(inserted.trim())) paste(inserted, typed);
    // Some keyboards type a line break where others submit.
    else if (LINE_BREAK.test(inserted) && inserted.length + typed.length <= MOST_TEXT.field)
      enter(before + inserted.replace(new RegExp(LINE_BREAK, 'g'), '') + after);
    else return false;
    return true;
  };

  return {
    text,
    problem,
    change: (next) => setField({ text: next, problem: null }),
    submit: () => enter(text),
    review: pending && (
      <Review
        {...pending}
        onConfirm={(chosen) => accept(chosen, pending.context)}
        onCancel={() => setPending(null)}
      />
    ),
    inputProps: { onInsert, onOverflow: (why) => setField({ text, problem: why }) },
  };
}
