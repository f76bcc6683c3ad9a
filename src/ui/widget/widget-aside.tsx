import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDevice } from '../shell/context';
import { COLUMN_WIDTH } from '../theme/theme';
import { LiveWidget } from './live-widget';

const ASIDE_WIDTH = 420;

const styles = StyleSheet.create({ aside: { width: ASIDE_WIDTH } });

/** Stands beside the app in a browser window that has room for both. */
export function WidgetAside(): ReactNode {
  const { widgetPage } = useDevice();
  const hasRoom = useWindowDimensions().width >= COLUMN_WIDTH + ASIDE_WIDTH;
  return (
    widgetPage &&
    hasRoom && <LiveWidget page={widgetPage} onOpen={router.dismissTo} style={styles.aside} />
  );
}
