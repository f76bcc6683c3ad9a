import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { insertBefore } from './edits';

// A development build is left to its launcher, which has yet to choose a bundle.
const START_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(launchOptions: launchOptions, bundleConfiguration: factory.bundleConfiguration, devMenuConfiguration: .default())
    #endif`;

/** React Native would start only when a scene connects, and a notification's action brings none. */
export const withHostAtLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const anchor = 'return super.application(application, didFinishLaunchingWithOptions';
    mod.modResults.contents = insertBefore(mod.modResults.contents, anchor, START_HOST);
    return mod;
  });
