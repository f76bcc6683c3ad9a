import { reloadAppAsync } from 'expo';
import { SplashScreen } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { Engine } from '../../engine/engine';
import { OpenError } from '../../engine/storage/open-error';
import { EngineContext, useDevice } from './context';
import { StorageFaultScreen } from './storage-fault-screen';

/** Shows its children once the whole household has loaded, and the cause if it cannot be. */
export function EngineGate({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const [opened, setOpened] = useState<Engine | OpenError | null>(null);

  const open = useCallback(
    (first?: Promise<void>): void =>
      void Promise.resolve(first).then(device.openEngine).catch(OpenError.from).then(setOpened),
    [device],
  );
  useEffect(() => open(), [open]);
  useEffect(() => {
    if (opened) SplashScreen.hide();
  }, [opened]);

  const startAfresh = (): void => {
    setOpened(null);
    open(device.startAfresh());
  };
  if (opened instanceof OpenError) {
    const retry = (): void => void reloadAppAsync();
    return <StorageFaultScreen error={opened} onRetry={retry} onStartAfresh={startAfresh} />;
  }
  return opened && <EngineContext value={opened}>{children}</EngineContext>;
}
