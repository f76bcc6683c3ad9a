import { createContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { NotificationAccess } from '../../engine/device';
import { Button } from '../parts/button';
import { Question } from '../parts/question';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { useDevice, useEngine, useProvided } from './context';

interface AccessControl {
  /** Null until the system has answered. */
  access: NotificationAccess | null;
  /** Asks for whatever reminders need and the user has not yet been asked for. */
  askOnce(): Promise<void>;
}

const AccessContext = createContext<AccessControl | null>(null);

export function useNotificationAccess(): AccessControl {
  return useProvided(AccessContext);
}

/** Android has no prompt for this permission, only a page of its settings. */
function ExactAlarmsQuestion({ onClose }: { onClose(): void }): ReactNode {
  const { openSettings } = useDevice().notifications;
  const allow = (): void => {
    onClose();
    void openSettings?.('exactAlarms');
  };
  return (
    <Question
      heading={strings.access.onTimeQuestion}
      answers={<Button label={strings.access.openSettings} onPress={allow} />}
      onDismiss={onClose}
    >
      <Type>{strings.access.onTimeHelp}</Type>
    </Question>
  );
}

export function NotificationAccessProvider({ children }: { children: ReactNode }): ReactNode {
  const { notifications } = useDevice();
  const engine = useEngine();
  const [access, setAccess] = useState<NotificationAccess | null>(null);
  const [isAskingExact, setAskingExact] = useState(false);
  const hasAskedExact = useRef(false);

  useEffect(() => {
    const read = (): void => void notifications.access().then(setAccess);
    read();
    const watching = AppState.addEventListener('change', read);
    return () => watching.remove();
  }, [notifications]);

  const control = useMemo(
    (): AccessControl => ({
      access,
      async askOnce() {
        if (access?.notifications === 'unasked') await notifications.ask();
        const given = await notifications.access();
        setAccess(given);
        const wouldBeLate = given.notifications === 'granted' && given.exactAlarms === 'denied';
        const isFirst = engine.read.overview(engine.state).reminders <= 1;
        if (wouldBeLate && isFirst && !hasAskedExact.current) {
          hasAskedExact.current = true;
          setAskingExact(true);
        }
        await engine.refresh();
      },
    }),
    [access, engine, notifications],
  );
  return (
    <AccessContext value={control}>
      {children}
      {isAskingExact && <ExactAlarmsQuestion onClose={() => setAskingExact(false)} />}
    </AccessContext>
  );
}
