import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnboardingScreen } from '../onboarding/onboarding-screen';
import { WidgetAside } from '../widget/widget-aside';
import { useDevice, useEngine, useEngineState } from './context';
import { FailureBanner } from './failure-banner';
import { NoticeProvider } from './notices';
import { NotificationAccessProvider } from './notification-access';
import { ScreenStack } from './screen-stack';
import { useEachMinute } from './use-each-minute';

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, app: { flex: 1 } });

function Screens(): ReactNode {
  const { notifications } = useDevice();
  useEffect(
    () => notifications.onOpenTask((id) => router.push({ pathname: '/task', params: { id } })),
    [notifications],
  );
  return <ScreenStack />;
}

/** The app proper, once its database is open. */
export function Home(): ReactNode {
  const isOnboarded = useEngineState((state) => state.settings.onboarded);
  const engine = useEngine();
  useEachMinute(engine.moveClock);
  useEffect(() => {
    // The first frame need not wait for the widget and the reminders.
    const timer = setTimeout(() => void engine.refresh());
    return () => clearTimeout(timer);
  }, [engine]);
  return (
    <View style={styles.row}>
      <View style={styles.app}>
        <FailureBanner />
        <NotificationAccessProvider>
          <NoticeProvider>{isOnboarded ? <Screens /> : <OnboardingScreen />}</NoticeProvider>
        </NotificationAccessProvider>
      </View>
      <WidgetAside />
    </View>
  );
}
