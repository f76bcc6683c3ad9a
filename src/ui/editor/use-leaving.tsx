import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../parts/button';
import { goBack } from '../parts/page';
import { Question } from '../parts/question';
import { strings } from '../strings';

const words = strings.editor.leave;

interface Leaving {
  question: ReactNode;
  /** Leaves with no question, after the edits have been saved or made pointless. */
  leave(): void;
}

/**
 * Asks before a way out would drop edits. `save` says whether it worked. A browser's own back
 * button cannot be held up, so `rescue` gets the edits that it would drop.
 */
export function useLeaving(isEdited: boolean, save: () => boolean, rescue: () => void): Leaving {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  const [interrupted, setInterrupted] = useState<{ resume(): void } | null>(null);

  usePreventRemove(isEdited, ({ data }) => {
    const resume = (): void => navigation.dispatch(data.action);
    if (mayLeave.current) resume();
    else setInterrupted({ resume });
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isEdited) return;
    const warn = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [isEdited]);

  const onGone = useEffectEvent(() => isEdited && !mayLeave.current && rescue());
  useEffect(() => () => void onGone(), []);

  const stay = (): void => setInterrupted(null);
  const answer = (shouldLeave: boolean): void => {
    stay();
    mayLeave.current = shouldLeave;
    if (shouldLeave) interrupted?.resume();
  };

  return {
    leave() {
      if (mayLeave.current) return;
      mayLeave.current = true;
      goBack();
    },
    question: interrupted && (
      <Question
        heading={words.title}
        onDismiss={stay}
        answers={
          <>
            <Button kind="danger" label={words.discard} onPress={() => answer(true)} />
            <Button kind="primary" label={strings.actions.save} onPress={() => answer(save())} />
          </>
        }
      />
    ),
  };
}
