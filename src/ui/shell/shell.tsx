import { Slot, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Device, WidgetPage } from '../../engine/device';
import { PrivacyScreen } from '../privacy/privacy-screen';
import { DeviceContext } from './context';
import { EngineGate } from './engine-gate';
import { Frame } from './frame';
import { Home } from './home';

const HOME = (
  <EngineGate>
    <Home />
  </EngineGate>
);

/** Two of the browser's pages need no household, and so neither the database nor onboarding. */
function BrowserPages({ openApp }: Pick<WidgetPage, 'openApp'>): ReactNode {
  const [page] = useSegments();
  // A store links to the policy. Reached from Settings, it is a screen like the others.
  const [cameForPolicy] = useState(page === 'privacy');
  if (cameForPolicy) return <PrivacyScreen onBack={() => openApp('/')} />;
  return page === 'widget' ? <Slot /> : HOME;
}

export function Shell({ device }: { device: Device }): ReactNode {
  const { widgetPage } = device;
  return (
    <DeviceContext value={device}>
      <Frame>{widgetPage ? <BrowserPages openApp={widgetPage.openApp} /> : HOME}</Frame>
    </DeviceContext>
  );
}
