import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Type } from '../parts/type';
import { useDevice } from '../shell/context';
import { strings } from '../strings';
import { LiveWidget } from './live-widget';

const styles = StyleSheet.create({
  wallpaper: { flex: 1 },
  caption: { padding: 12, textAlign: 'center' },
});

export function WidgetScreen(): ReactNode {
  const { widgetPage } = useDevice();
  if (!widgetPage) return <Redirect href="/" />;
  return (
    <>
      <LiveWidget page={widgetPage} onOpen={widgetPage.openApp} style={styles.wallpaper} />
      <Type variant="caption" tone="muted" role="heading" aria-level={1} style={styles.caption}>
        {strings.aboutWidget.caption}
      </Type>
    </>
  );
}
