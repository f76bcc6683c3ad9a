import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import type { Command } from '../../core/commands/command';
import { strings } from '../../core/strings';
import { Type } from '../parts/type';
import { useTextScale } from '../theme/text-scale';
import { COLUMN_WIDTH, TARGET, usePalette } from '../theme/theme';
import { useEngine, useProvided } from './context';

const UNDO_MS = 5000;

const styles = StyleSheet.create({
  snackbar: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingBottom: 0 },
  bar: { borderRadius: 12, marginHorizontal: 16 },
  undo: { minHeight: TARGET },
});

interface Notice {
  key: number;
  text: string;
  undo?: Command;
}

export type Notify = (text: string, undo?: Command) => void;

const NotifyContext = createContext<Notify | null>(null);
let lastKey = 0;

export function useNotify(): Notify {
  return useProvided(NotifyContext);
}

/** Shows the latest notice. Undoing it uncovers the one before, so quick changes all come back. */
export function NoticeProvider({ children }: { children: ReactNode }): ReactNode {
  const { dispatch } = useEngine();
  const { ground } = usePalette();
  const aboveFooter = { bottom: TARGET + 20 * useTextScale() };
  const [notices, setNotices] = useState<Notice[]>([]);
  const notify = useCallback<Notify>((text, undo) => {
    const notice = { key: ++lastKey, text, undo };
    setNotices((earlier) => [...earlier.filter((other) => other.undo), notice]);
  }, []);

  const latest = notices[notices.length - 1];
  const undo = (command: Command): void => {
    // New keys put the earlier notices beyond the dismissal that Paper sends next.
    setNotices(notices.slice(0, -1).map((notice) => ({ ...notice, key: ++lastKey })));
    const { refusal } = dispatch(command);
    if (refusal) notify(refusal);
  };

  return (
    <NotifyContext value={notify}>
      {children}
      {latest && (
        <Snackbar
          key={latest.key}
          visible
          duration={UNDO_MS}
          onDismiss={() => setNotices((all) => all.filter(({ key }) => key > latest.key))}
          action={
            latest.undo && {
              label: strings.actions.undo,
              contentStyle: styles.undo,
              onPress: () => latest.undo && undo(latest.undo),
            }
          }
          wrapperStyle={[styles.snackbar, aboveFooter]}
          style={styles.bar}
        >
          <Type variant="note" numberOfLines={3} style={{ color: ground }}>
            {latest.text}
          </Type>
        </Snackbar>
      )}
    </NotifyContext>
  );
}

export type Act = (command: Command, say?: (rowsChanged: number) => string) => void;

/** Dispatches a command, and shows either its refusal or what it did, with Undo. */
export function useAct(): Act {
  const { dispatch } = useEngine();
  const notify = useNotify();
  return useCallback<Act>(
    (command, say) => {
      const { refusal, undo, writes } = dispatch(command);
      if (refusal) notify(refusal);
      else if (say && writes.length > 0) notify(say(writes.length), undo);
    },
    [dispatch, notify],
  );
}
