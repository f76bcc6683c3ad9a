import {
  AndroidConfig,
  withAndroidManifest,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { insertBefore, withAndroidFiles } from './edits';

const RECEIVER = 'chores.WidgetClock';
const ACTIONS = [
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.intent.action.LOCALE_CHANGED',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

/** The widget library's only timer is a 30-minute period, which would leave yesterday on show. */
export const withWidgetClock: ConfigPlugin = (config) => {
  config = withAndroidFiles(config, {
    'plugins/native/WidgetClock.java': 'java/chores/WidgetClock.java',
    'plugins/native/Restart.java': 'java/chores/Restart.java',
  });
  config = withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    mod.modResults.contents = insertBefore(
      contents,
      'loadReactNative(this)',
      `${RECEIVER}.arm(this)`,
    );
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER),
      {
        // The system reaches a receiver that is not exported. Other apps do not.
        $: { 'android:name': RECEIVER, 'android:exported': 'false' },
        'intent-filter': [{ action: ACTIONS.map((name) => ({ $: { 'android:name': name } })) }],
      },
    ];
    return mod;
  });
};
