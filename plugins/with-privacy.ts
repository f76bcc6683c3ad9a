import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { insertBefore, withAndroidFiles } from './edits';

/** Keeps the data out of backups and transfers, and takes back what other plugins ask for in vain. */
export const withPrivacy: ConfigPlugin = (config) => {
  config = withAndroidFiles(config, {
    'plugins/native/data_extraction_rules.xml': 'res/xml/data_extraction_rules.xml',
  });
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  config = withAppDelegate(config, (mod) => {
    const helper = readFileSync(
      path.join(mod.modRequest.projectRoot, 'plugins/native/KeepOutOfBackups.swift'),
      'utf8',
    );
    const anchor = 'let delegate = ReactNativeDelegate()';
    const contents = insertBefore(mod.modResults.contents, anchor, 'keepOutOfBackups()');
    mod.modResults.contents = contents.includes(helper) ? contents : `${contents}\n${helper}`;
    return mod;
  });
  // expo-widgets adds these two whatever its options say.
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    return mod;
  });
};
