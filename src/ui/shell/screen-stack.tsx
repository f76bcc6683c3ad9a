import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '../theme/theme';

export function ScreenStack(): ReactNode {
  const contentStyle = { backgroundColor: usePalette().ground };
  return <Stack screenOptions={{ headerShown: false, contentStyle, freezeOnBlur: true }} />;
}
