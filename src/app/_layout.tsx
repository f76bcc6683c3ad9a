import type { ReactNode } from 'react';
import { device } from '../boot/device';
import { Shell } from '../ui/shell/shell';

export { CrashScreen as ErrorBoundary } from '../ui/shell/crash-screen';
export const unstable_settings = { anchor: 'index' };

export default function Layout(): ReactNode {
  return <Shell device={device} />;
}
