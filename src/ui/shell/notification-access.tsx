import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { NotificationAccess } from '../../engine/device';
import { useDevice, useEngine, useProvided } from './context';

interface AccessControl {
  /** Null until the system has answered. */
  access: NotificationAccess | null;
  /** Asks for permission, if the user has not yet been asked. */
  askOnce(): Promise<void>;
}

const AccessContext = createContext<AccessControl | null>(null);

export function useNotificationAccess(): AccessControl {
  return useProvided(AccessContext);
}

export function NotificationAccessProvider({ children }: { children: ReactNode }): ReactNode {
  const { notifications } = useDevice();
  const engine = useEngine();
  const [access, setAccess] = useState<NotificationAccess | null>(null);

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
        setAccess(await notifications.access());
        await engine.refresh();
      },
    }),
    [access, engine, notifications],
  );
  return <AccessContext value={control}>{children}</AccessContext>;
}
