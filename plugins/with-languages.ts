import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  IOSConfig,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { WIDGET_NAME } from '../src/core/identity';
import { wordsFor, type Words } from '../src/core/words/catalogue';
import { LANGUAGES } from '../src/core/words/languages';
import { TARGET } from './with-extension-files';

/** The name that react-native-android-widget gives to the picker's text. */
const DESCRIPTION = `widget_${WIDGET_NAME.toLowerCase()}_description`;

const SPOKEN = LANGUAGES.map((tag) => ({ tag, words: wordsFor({ tag }) }));

/** What the system says for the app. Expo writes these to InfoPlist.strings and strings.xml. */
export const LOCALES: ExpoConfig['locales'] = Object.fromEntries(
  SPOKEN.map(({ tag, words: { prompts, aboutWidget } }) => [
    tag,
    {
      ios: {
        NSUserTrackingUsageDescription: prompts.tracking,
        NSPhotoLibraryAddUsageDescription: prompts.savePicture,
      },
      android: { [DESCRIPTION]: aboutWidget.description },
    },
  ]),
);

/** By file. SwiftUI looks the picker's text up by its English. */
function extensionStrings(words: Words): Record<string, [key: string, text: string]> {
  const english = wordsFor({ tag: 'en' });
  return {
    'Localizable.strings': [english.aboutWidget.description, words.aboutWidget.description],
    'InfoPlist.strings': ['ExpoWidgetsPlaceholder', words.widget.openApp],
  };
}

/** Translates what the system says of the widget, for which neither widget library provides. */
export const withLanguages: ConfigPlugin = (config) => {
  config = withStringsXml(config, (mod) => {
    const description = mod.modResults.resources.string?.find(({ $ }) => $.name === DESCRIPTION);
    // Android's lint objects to translations of a string that is marked as having none.
    delete description?.$.translatable;
    return mod;
  });
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    for (const { tag, words } of SPOKEN) {
      const folder = path.join(mod.modRequest.platformProjectRoot, TARGET, `${tag}.lproj`);
      mkdirSync(folder, { recursive: true });
      // Groups are found by name alone, and the app has one called "de.lproj".
      const groupName = `${TARGET}/Widget_${tag}`;
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      for (const [file, pair] of Object.entries(extensionStrings(words))) {
        const [key, text] = pair.map((one) => JSON.stringify(one));
        writeFileSync(path.join(folder, file), `${key} = ${text};\n`);
        IOSConfig.XcodeUtils.addResourceFileToGroup({
          project,
          targetUuid,
          groupName,
          filepath: `${tag}.lproj/${file}`,
          isBuildFile: true,
        });
      }
    }
    return mod;
  });
};
