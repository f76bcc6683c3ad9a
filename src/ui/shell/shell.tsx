import { Slot, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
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

export function Shell({ device }: { device: Device }): ReactNode {
  // The widget's page stands for a home screen with the app closed, so it opens no database.
  const isWidgetPage = useSegments()[0] === 'widget' && device.widgetPage !== null;
  return (
    <DeviceContext value={device}>
      <Frame>{isWidgetPage ? <Slot /> : HOME}</Frame>
    </DeviceContext>
  );
}
