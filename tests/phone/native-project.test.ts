import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import Parser from 'web-tree-sitter';
import { expo } from '../../scripts/expo.mjs';
import { wordsFor } from '../../src/core/words/catalogue';
import { LANGUAGES } from '../../src/core/words/languages';
import { appBundle } from '../support/phone/build';

const project = mkdtempSync(path.join(tmpdir(), 'chores-prebuild-'));
const read = (file) => readFileSync(path.join(project, file), 'utf8');
const readPlist = (file) => (plist.default ?? plist).parse(read(file));
const named = (elements) => elements.map(({ $ }) => $['android:name']);
let manifest;

/** The files that an Xcode target ships. */
function resourcesOf(target) {
  const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
  const [uuid] = IOSConfig.Target.findNativeTargetByName(xcode, target);
  return xcode.pbxResourcesBuildPhaseObj(uuid).files.map(({ value }) => {
    const { fileRef } = xcode.pbxBuildFileSection()[value];
    return { fileRef, file: xcode.pbxFileReferenceSection()[fileRef]?.path ?? '' };
  });
}

beforeAll(async () => {
  for (const entry of ['app.config.js', 'package.json', 'plugins', 'src', 'assets']) {
    cpSync(entry, path.join(project, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  const env = { EAS_BUILD_IOS_BUILD_NUMBER: '42' };
  expo(['prebuild', '--no-install'], { cwd: project, stdio: 'pipe', env });
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    `${project}/android/app/src/main/AndroidManifest.xml`,
  ));
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('the Android project', () => {
  test('has the widget, and a clock receiver that is armed at start', () => {
    const receivers = manifest.application[0].receiver;
    expect(named(receivers).sort()).toEqual(['.widget.ChoresWidget', 'chores.WidgetClock']);
    expect(receivers.map(({ $ }) => $['android:exported'])).toEqual(['false', 'false']);
    expect(receivers.flatMap((receiver) => named(receiver['intent-filter'][0].action))).toEqual(
      expect.arrayContaining([
        'android.intent.action.TIME_SET',
        'android.intent.action.TIMEZONE_CHANGED',
        'android.intent.action.BOOT_COMPLETED',
      ]),
    );
    expect(read('android/app/src/main/java/app/choresfortwo/MainApplication.kt')).toContain(
      'chores.WidgetClock.arm(this)',
    );
    const provider = read('android/app/src/main/res/xml/widgetprovider_choreswidget.xml');
    for (const part of [
      'updatePeriodMillis="1800000"',
      'resizeMode="horizontal|vertical"',
      'previewImage=',
    ]) {
      expect(provider).toContain(part);
    }
  });

  test('is kept out of backups and transfers, and starts no ad measurement by itself', () => {
    const [application] = manifest.application;
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(read('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>\s+<exclude domain="root"/,
    );
    const delay = application['meta-data'].find(({ $ }) =>
      $['android:name'].endsWith('DELAY_APP_MEASUREMENT_INIT'),
    );
    expect(delay.$['android:value']).toBe('true');
  });

  test('ends up, with what its libraries ask for, with only the permissions that it uses', () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies);
    const asked = libraries.flatMap((name) => {
      const file = `node_modules/${name}/android/src/main/AndroidManifest.xml`;
      return existsSync(file)
        ? [...readFileSync(file, 'utf8').matchAll(/uses-permission android:name="(.+?)"/g)].map(
            ([, found]) => found,
          )
        : [];
    });
    const removed = named(
      manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove'),
    );
    const kept = new Set(
      [...asked, ...named(manifest['uses-permission'])].filter((name) => !removed.includes(name)),
    );
    expect([...kept].map((name) => name.split('.').at(-1)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'AD_ID',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });
});

describe('the iOS project', () => {
  test('has the extension, in three sizes, for iOS 17', () => {
    const xcode = read('ios/ChoresforTwo.xcodeproj/project.pbxproj');
    expect(xcode).toContain('com.apple.product-type.app-extension');
    const targets = [...xcode.matchAll(/IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/g)].map(
      ([, version]) => version,
    );
    expect(targets.filter((version) => version === '17.0').length).toBeGreaterThanOrEqual(4);
    expect(read('ios/ExpoWidgetsTarget/ChoresWidget.swift')).toContain(
      '[.systemSmall, .systemMedium, .systemLarge]',
    );
  });

  test('is entitled to its App Group and nothing else', () => {
    for (const target of ['ChoresforTwo', 'ExpoWidgetsTarget']) {
      expect({ ...readPlist(`ios/${target}/${target}.entitlements`) }).toEqual({
        'com.apple.security.application-groups': ['group.app.choresfortwo'],
      });
    }
  });

  test('keeps its data out of iCloud, and asks for no background mode', () => {
    expect(read('ios/ChoresforTwo/AppDelegate.swift')).toMatch(
      /^ {4}keepOutOfBackups\(\)$[^]+isExcludedFromBackup = true/m,
    );
    const info = readPlist('ios/ChoresforTwo/Info.plist');
    expect(info.GADDelayAppMeasurementInit).toBe(true);
    expect(Object.keys(info).filter((key) => /BackgroundModes|LiveActivities$/.test(key))).toEqual(
      [],
    );
  });

  test('has scenes, and starts JavaScript at launch without waiting for one', () => {
    expect(
      JSON.stringify(readPlist('ios/ChoresforTwo/Info.plist').UIApplicationSceneManifest),
    ).toContain('EXExpoAppSceneDelegate');
    const delegate = read('ios/ChoresforTwo/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
    expect(delegate).toMatch(
      /reactNativeFactory = factory\s+#if !DEBUG\s+factory.rootViewFactory.initializeReactHost\(.+\s+#endif\s+return super/,
    );
  });

  test('gives its reasons for tracking and for saving a picture, and names the ad networks', () => {
    const info = readPlist('ios/ChoresforTwo/Info.plist');
    expect(info.NSUserTrackingUsageDescription).toContain('ads');
    expect(info.NSPhotoLibraryAddUsageDescription).toContain('recap');
    const networks = info.SKAdNetworkItems.map((item) => item.SKAdNetworkIdentifier);
    expect(networks).toContain('cstr6suwn9.skadnetwork');
    expect(networks.filter((id) => !/^[a-z\d]{10}\.skadnetwork$/.test(id))).toEqual([]);
  });

  test.each(['ChoresforTwo', 'ExpoWidgetsTarget'])(
    '%s has the build number, and ships a privacy manifest of its own',
    (name) => {
      expect(readPlist(`ios/${name}/Info.plist`).CFBundleVersion).toBe('42');
      expect(read(`ios/${name}/PrivacyInfo.xcprivacy`)).toContain('1C8F.1');

      const manifests = resourcesOf(name).filter(({ file }) => file.includes('.xcprivacy'));
      expect(manifests).toHaveLength(1);
      const group = IOSConfig.XcodeUtils.getPbxproj(project).pbxGroupByName(name);
      expect(group.children.map(({ value }) => value)).toContain(manifests[0].fileRef);
      expect(path.join(group.path ?? '', manifests[0].file.replaceAll('"', ''))).toBe(
        `${name}/PrivacyInfo.xcprivacy`,
      );
    },
  );

  test('has words for a widget that is placed before the app has run', () => {
    expect(readPlist('ios/ExpoWidgetsTarget/Info.plist').ExpoWidgetsPlaceholder).toContain(
      'Open the app',
    );
    expect(read('node_modules/expo-widgets/ios/Widgets/EntryView.swift')).toMatch(
      /"ExpoWidgetsPlaceholder"[^}]+\.containerBackground/,
    );
  });
});

describe.each(LANGUAGES)('in %s', (tag) => {
  const { aboutWidget, prompts, widget } = wordsFor({ tag });

  test('Android offers the language for this app, and describes the widget in it', () => {
    const resource = (file) => read(`android/app/src/main/res/${file}.xml`);
    expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
    expect(resource('xml/locales_config')).toContain(`android:name="${tag}"`);
    const [, name] = /description="@string\/(\w+)"/.exec(
      resource('xml/widgetprovider_choreswidget'),
    );
    expect(resource('values/strings')).toContain(`<string name="${name}">`);
    expect(resource(`values-b+${tag}/strings`)).toContain(
      `<string name="${name}">"${aboutWidget.description}"</string>`,
    );
  });

  test('iOS offers it, gives its reasons in it, and describes the widget in it', () => {
    const strings = (folder, file) => read(`ios/${folder}/${tag}.lproj/${file}.strings`);
    expect(readPlist('ios/ChoresforTwo/Info.plist').CFBundleLocalizations).toContain(tag);
    expect(strings('ChoresforTwo/Supporting', 'InfoPlist').split('\n')).toEqual([
      `NSUserTrackingUsageDescription = "${prompts.tracking}";`,
      `NSPhotoLibraryAddUsageDescription = "${prompts.savePicture}";`,
    ]);
    const [, key] = /\.description\((.+)\)/.exec(read('ios/ExpoWidgetsTarget/ChoresWidget.swift'));
    expect(strings('ExpoWidgetsTarget', 'Localizable')).toBe(
      `${key} = "${aboutWidget.description}";\n`,
    );
    expect(strings('ExpoWidgetsTarget', 'InfoPlist')).toBe(
      `"ExpoWidgetsPlaceholder" = "${widget.openApp}";\n`,
    );

    const shipped = (target) =>
      resourcesOf(target).flatMap(({ file }) => file.match(`${tag}\\.lproj/(\\w+)`)?.[1] ?? []);
    expect(shipped('ChoresforTwo')).toEqual(['InfoPlist']);
    expect(shipped('ExpoWidgetsTarget')).toEqual(['Localizable', 'InfoPlist']);
  });
});

test('our native code, and every such file that we patch, parse', async () => {
  await Parser.init();
  const patched = readdirSync('patches').flatMap((patch) =>
    [
      ...readFileSync(`patches/${patch}`, 'utf8').matchAll(/^\+\+\+ b\/(.+\.(?:swift|java|kt))/gm),
    ].map(([, file]) => file),
  );
  const files = [
    ...patched,
    'android/app/src/main/java/chores/WidgetClock.java',
    'android/app/src/main/java/chores/Restart.java',
    'ios/ChoresforTwo/AppDelegate.swift',
  ];
  expect(files).toHaveLength(14);
  const parser = new Parser();
  for (const file of files) {
    parser.setLanguage(
      await Parser.Language.load(
        `node_modules/tree-sitter-wasms/out/tree-sitter-${path.extname(file).slice(1).replace('kt', 'kotlin')}.wasm`,
      ),
    );
    expect(
      parser
        .parse(read(file))
        .rootNode.descendantsOfType('ERROR')
        .map(({ text }) => text),
      file,
    ).toEqual([]);
  }
});

test("each phone's bundle holds only its own widget library", () => {
  const libraries = (os) =>
    ['RNWidgetBackgroundTask', 'ExpoWidgets'].filter((mark) => appBundle(os).includes(mark));
  expect([libraries('android'), libraries('ios')]).toEqual([
    ['RNWidgetBackgroundTask'],
    ['ExpoWidgets'],
  ]);
});
