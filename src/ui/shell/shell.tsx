import { Slot, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Device } from '../../engine/device';
import { DeviceContext } from './context';
import { EngineGate } from './engine-gate';
import { Frame } from './frame';
import { Home } from './home';

const HOME = (
  <EngineGate>
    <Home />
  </EngineGate>
);

/** Whether a browser is on a page that needs no household, and so neither database nor onboarding. */
function useStandsAlone(isBrowser: boolean): boolean {
  const page = useSegments()[0];
  // A store links to the privacy policy. Reached from Settings, it is a screen like the others.
  const [cameForPolicy, setCameForPolicy] = useState(page === 'privacy');
  if (cameForPolicy && page !== 'privacy') setCameForPolicy(false);
  // The widget's page stands for a home screen with the app closed.
  return isBrowser && (page === 'widget' || cameForPolicy);
}

export function Shell({ device }: { device: Device }): ReactNode {
  const standsAlone = useStandsAlone(device.widgetPage !== null);
  return (
    <DeviceContext value={device}>
      <Frame>{standsAlone ? <Slot /> : HOME}</Frame>
    </DeviceContext>
  );
}
