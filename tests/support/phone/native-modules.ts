import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { sqliteModule } from './sqlite';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const constants = (values) => ({ getConstants: () => values });

/** The widget library's calls share one thread, so a question waits for the drawings before it. */
function androidWidgetModule(phone) {
  return {
    async getWidgetInfo(widgetName) {
      await phone.drawing;
      return phone.androidWidgets.map((size) => ({ ...size, widgetName }));
    },
    drawWidgetById(trees, _name, id) {
      const show = () => {
        phone.drawn.set(id, trees);
        phone.onDraw?.();
      };
      if (!phone.drawMs) return show();
      phone.drawing = phone.drawing.then(() => sleep(phone.drawMs)).then(show);
    },
  };
}

/** Apple's prompt appears once, and only over an app that is active. */
function trackingModule(phone, runtime) {
  const { tracking } = phone;
  const getPermissionsAsync = async () => ({
    status: tracking.status,
    granted: tracking.status === 'granted',
  });
  return {
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (tracking.status === 'undetermined' && runtime.appState === 'active') {
        phone.calls.push(['trackingPrompt']);
        tracking.status = tracking.answer;
      }
      return getPermissionsAsync();
    },
  };
}

/** React Native's native modules, and those of the libraries built on it. */
export function turboModules(phone, runtime) {
  const note =
    (name, answer) =>
    async (...given) => {
      phone.calls.push([name, ...given]);
      return answer;
    };
  const { consent } = phone;
  const consentInfo = async () => ({ ...consent.info });
  return {
    PlatformConstants: constants({
      Version: 35,
      osVersion: '17.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    SourceCode: constants({ scriptURL: 'file:///index.bundle' }),
    AppState: {
      ...constants({ initialAppState: runtime.appState }),
      getCurrentAppState: (answer) => queueMicrotask(() => answer({ app_state: runtime.appState })),
    },
    Appearance: { getColorScheme: () => 'light' },
    AccessibilityInfo: { isReduceMotionEnabled: (answer) => answer(phone.reducesMotion) },
    AccessibilityManager: { getCurrentReduceMotionState: (answer) => answer(phone.reducesMotion) },
    ExceptionsManager: { reportException: (error) => phone.errors.push(error.message) },
    HeadlessJsTaskSupport: { notifyTaskFinished: (id) => runtime.tasks.get(id)() },
    IntentAndroid: { getInitialURL: async () => phone.launchUrl },
    LinkingManager: {
      getInitialURL: async () => phone.launchUrl,
      openSettings: note('openSettings'),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    NativeDOMCxx: {
      measureInWindow: (_node, done) => done(0, 0, 100, 44),
      // A list measures its window and its rows against themselves.
      measureLayout: (node, _other, _fail, done) =>
        done(0, 0, 358, node.handle.memoizedProps.index >= 0 ? 54 : 600),
      getParentNode: () => null,
    },
    EXDevLauncher: null,
    ExpoGo: null,
    ExpoUpdates: null,
    NativeUnimoduleProxy: null,
    ShareModule: { share: note('shareText', {}) },
    ActionSheetManager: {
      showShareActionSheetWithOptions: (content, _fail, done) =>
        note('shareText')(content).then(() => done(true)),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW },
        insets: { top: 47, bottom: 34, left: 0, right: 0 },
      },
    }),
    RNViewShot: {
      captureRef: note('capture', phone.os === 'ios' ? '/tmp/card.png' : 'file:///tmp/card.png'),
    },
    RNCDatePicker: { open: async () => ({ action: 'dateSetAction', timestamp: phone.picked }) },
    RNCTimePicker: { open: async () => ({ action: 'timeSetAction', timestamp: phone.picked }) },
    NotifeeApiModule: phone.notifications.module(),
    AndroidWidget: androidWidgetModule(phone),
    RNGoogleMobileAdsModule: { ...constants({}), initialize: note('startAds', []) },
    RNGoogleMobileAdsConsentModule: {
      requestInfoUpdate: () => note('askConsent')().then(consent.update),
      loadAndShowConsentFormIfRequired: consentInfo,
      showPrivacyOptionsForm: note('privacyForm'),
      getConsentInfo: consentInfo,
      getGdprApplies: async () => consent.purposes !== null,
      getPurposeConsents: async () => consent.purposes,
    },
  };
}

export function expoModules(phone, runtime) {
  class FileSystemDirectory {
    constructor(uri) {
      this.location = uri;
      this.path = fileURLToPath(uri);
    }
    validatePath() {}
    get uri() {
      return this.location;
    }
    get exists() {
      return existsSync(this.path);
    }
    create() {
      mkdirSync(this.path);
    }
  }
  class FileSystemFile extends FileSystemDirectory {
    textSync() {
      return readFileSync(this.path, 'utf8');
    }
    /** A full disk lets a file be emptied, and then takes nothing. */
    write(text) {
      writeFileSync(this.path, phone.isCacheFull ? '' : text);
      if (phone.isCacheFull) throw new Error('ENOSPC');
    }
  }
  const manifest = { name: 'Chores', slug: 'chores', scheme: 'choresfortwo', extra: {} };
  return {
    ExpoSQLite: sqliteModule({
      folder: phone.folder,
      opened: runtime.databases,
      watch: runtime.watchSql,
    }),
    ExpoCrypto: { randomUUID },
    ExpoLocalization: {
      getLocales: () => [phone.language].flat().map((languageTag) => ({ languageTag })),
      getCalendars: () => [
        { timeZone: phone.zone ?? process.env.TZ, uses24hourClock: phone.hour24, firstWeekday: 1 },
      ],
    },
    ExpoTrackingTransparency: trackingModule(phone, runtime),
    ExpoWidgets: phone.extension.module(),
    ExponentConstants: {
      manifest: phone.os === 'ios' ? manifest : JSON.stringify(manifest),
      executionEnvironment: 'bare',
    },
    ExpoLinking: { getLinkingURL: () => phone.launchUrl },
    ExpoHaptics: { impactAsync: async () => void phone.calls.push(['haptic']) },
    ExpoSharing: { shareAsync: async (...given) => void phone.calls.push(['shareFile', ...given]) },
    ExpoSplashScreen: { hide: () => phone.calls.push(['hideSplash']) },
    FileSystem: { FileSystemDirectory, FileSystemFile, cacheDirectory: `file://${phone.folder}/` },
    ExpoGo: null,
    ExpoUpdates: null,
  };
}
