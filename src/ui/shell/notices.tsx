import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import type { Command } from '../../core/commands/command';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { useTextScale } from '../theme/text-scale';
import { COLUMN_WIDTH, TARGET, usePalette } from '../theme/theme';
import { useEngine, useProvided } from './context';

const UNDO_MS = 5000;

const styles = StyleSheet.create({
  snackbar: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingBottom: 0 },
  bar: { borderRadius: 12, marginHorizontal: 16 },
  content: { marginVertical: 0, marginRight: 0 },
  line: { minHeight: TARGET + 4, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingVertical: 8, paddingRight: 8 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 16 },
});

interface Notice {
  key: number;
  at: number;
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
  const { ground, accentSoft } = usePalette();
  const aboveFooter = { bottom: TARGET + 20 * useTextScale() };
  const [notices, setNotices] = useState<Notice[]>([]);
  const notify = useCallback<Notify>((text, undo) => {
    const notice = { key: ++lastKey, at: Date.now(), text, undo };
    const isLive = (other: Notice): boolean => !!other.undo && notice.at - other.at < UNDO_MS;
    setNotices((earlier) => [...earlier.filter(isLive), notice]);
  }, []);

  const latest = notices[notices.length - 1];
  const uncover = (): void => setNotices(notices.slice(0, -1));
  const undo = (command: Command): void => {
    uncover();
    const { refusal } = dispatch(command);
    if (refusal) notify(strings.refusals[refusal]);
  };

  return (
    <NotifyContext value={notify}>
      {children}
      {latest && (
        <Snackbar
          key={latest.key}
          visible
          duration={UNDO_MS}
          onDismiss={latest.undo ? () => setNotices([]) : uncover}
          wrapperStyle={[styles.snackbar, aboveFooter]}
          style={styles.bar}
          contentStyle={styles.content}
        >
          <View style={styles.line}>
            <Type variant="note" numberOfLines={3} style={[styles.text, { color: ground }]}>
              {latest.text}
            </Type>
            {latest.undo && (
              <Touch onPress={() => latest.undo && undo(latest.undo)} style={styles.undo}>
                <Type variant="label" style={{ color: accentSoft }}>
                  {strings.actions.undo}
                </Type>
              </Touch>
            )}
          </View>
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
      const { refusal, undo, taskIds } = dispatch(command);
      if (refusal) notify(strings.refusals[refusal]);
      else if (say && taskIds.length > 0) notify(say(taskIds.length), undo);
    },
    [dispatch, notify],
  );
}
