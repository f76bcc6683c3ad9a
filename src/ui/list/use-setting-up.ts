import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { Spotlight } from '../long-list/props';
import { useEngineState } from '../shell/context';
import type { OnAdded } from './use-entry';

interface SettingUp {
  listId: string;
  spotlight: Spotlight | null;
  /** What is on offer at the foot of the list. */
  offer: 'quickChoices' | 'suggestions' | null;
}

interface Moves {
  onAdded: OnAdded;
  suggest(taskId?: string): void;
  /** Brings the latest task back into view, after a choice has moved it. */
  follow(): void;
  withdraw(): void;
  stopTyping(): void;
}

/** What was just added to the active list, and the help that goes with it. */
export function useSettingUp(): SettingUp & Moves {
  const listId = useEngineState(({ settings }) => settings.activeListId);
  const fresh: SettingUp = { listId, spotlight: null, offer: null };
  const [state, setState] = useState(fresh);
  if (state.listId !== listId) setState(fresh);

  const moves = useMemo((): Moves => {
    const show = (offer: SettingUp['offer'], id?: string): void =>
      setState((before) => ({ ...before, offer, spotlight: id ? { id } : null }));
    const withdrawChoices = (): void =>
      setState((before) => (before.offer === 'quickChoices' ? { ...before, offer: null } : before));
    return {
      onAdded: (ids, how) => show(how === 'typed' ? 'quickChoices' : null, ids[ids.length - 1]),
      suggest: (id) => show('suggestions', id),
      follow: () =>
        setState((before) => ({
          ...before,
          spotlight: before.spotlight && { ...before.spotlight },
        })),
      withdraw: () => show(null),
      stopTyping() {
        // In a browser this would only take the focus from whoever is typing.
        if (Platform.OS !== 'web') Keyboard.dismiss();
        withdrawChoices();
      },
    };
  }, []);
  useFocusEffect(useCallback(() => moves.stopTyping, [moves]));
  return { ...state, ...moves };
}
