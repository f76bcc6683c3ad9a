import { usePathname } from 'expo-router';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import type { Command, Decision } from '../../core/commands/command';
import { strings } from '../strings';
import { useTextScale } from '../theme/text-scale';
import { TARGET } from '../theme/theme';
import { useEngine, useEngineState, useProvided } from './context';
import { NoticeBar } from './notice-bar';

interface Notice {
  key: number;
  text: string;
  undo: Decision['undo'];
}

export type Notify = (text: string, undo?: Decision['undo']) => void;

const NotifyContext = createContext<Notify | null>(null);
const PileContext = createContext<[Notice[], (notices: Notice[]) => void] | null>(null);
let lastKey = 0;

export function useNotify(): Notify {
  return useProvided(NotifyContext);
}

/**
 * Shows the latest notice. Undoing it uncovers the one before, so quick changes all come back.
 * The list gives it room of its own, so that it hides no row. Elsewhere it floats.
 */
export function LatestNotice({ isInList = false }: { isInList?: boolean }): ReactNode {
  const { dispatch, read } = useEngine();
  const notify = useNotify();
  const [notices, setNotices] = useProvided(PileContext);
  const latest = notices[notices.length - 1];
  const undo = useEngineState(() =>
    latest?.undo && read.canUndo(latest.undo) ? latest.undo : null,
  );
  const aboveFooter = { bottom: TARGET + 28 * useTextScale() };
  if ((usePathname() === '/') !== isInList || !latest) return null;

  const uncover = (): void => setNotices(notices.slice(0, -1));
  const revert = (command: Command): void => {
    uncover();
    const { refusal } = dispatch(command);
    if (refusal) notify(strings.refusals[refusal]);
  };
  return (
    <NoticeBar
      key={latest.key}
      text={latest.text}
      place={isInList ? { position: 'relative' } : aboveFooter}
      onUndo={undo && (() => revert(undo))}
      onTimeUp={latest.undo ? () => setNotices([]) : uncover}
    />
  );
}

export function NoticeProvider({ children }: { children: ReactNode }): ReactNode {
  const pile = useState<Notice[]>([]);
  const [, setNotices] = pile;
  const notify = useCallback<Notify>(
    (text, undo) => {
      const notice = { key: ++lastKey, text, undo };
      setNotices((earlier) => [...earlier.filter((covered) => covered.undo), notice]);
    },
    [setNotices],
  );
  return (
    <NotifyContext value={notify}>
      <PileContext value={pile}>
        {children}
        <LatestNotice />
      </PileContext>
    </NotifyContext>
  );
}

/** `say` may give null, where the change needs no notice after all. */
export type Act = (command: Command, say?: (tasksChanged: number) => string | null) => Decision;

/** Dispatches a command, and shows either its refusal or what it did, with Undo. */
export function useAct(): Act {
  const { dispatch } = useEngine();
  const notify = useNotify();
  return useCallback<Act>(
    (command, say) => {
      const decision = dispatch(command);
      const { refusal, undo, taskIds } = decision;
      const text = refusal ? strings.refusals[refusal] : undo && say?.(taskIds.length);
      if (text) notify(text, undo);
      return decision;
    },
    [dispatch, notify],
  );
}
