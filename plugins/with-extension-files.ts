import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

export const TARGET = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

interface ExtensionFiles {
  privacyManifest: NonNullable<ExpoConfig['ios']>['privacyManifests'];
  /** What the widget says until the app has run and stored its layout. */
  placeholder: string;
}

/** Completes the widget extension, after expo-widgets has written it. */
export const withExtensionFiles: ConfigPlugin<ExtensionFiles> = (config, files) =>
  withXcodeProject(config, (mod) => {
    const inTarget = (file: string): string =>
      path.join(mod.modRequest.platformProjectRoot, TARGET, file);
    const info = plist.parse(readFileSync(inTarget('Info.plist'), 'utf8'));
    info.ExpoWidgetsPlaceholder = files.placeholder;
    writeFileSync(inTarget('Info.plist'), plist.build(info));
    writeFileSync(inTarget(MANIFEST), plist.build({ ...files.privacyManifest }));

    const project = mod.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    if (target.buildPhases.some(({ comment }: { comment: string }) => comment === 'Resources'))
      return mod;
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET,
      filepath: MANIFEST,
      isBuildFile: true,
    });
    return mod;
  });
