import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  PBXFileReference,
  PBXSourcesBuildPhase,
  XCBuildConfiguration,
  XcodeProject,
} from '@bacons/xcode';

const GENERATED_BY_POD_INSTALL = /^(Pods\/|App\.xcconfig$)/;

/**
 * Checks that each file the project references exists, and that a target compiles each source in
 * `files`, which are relative to `iosDirectory`.
 */
export function checkXcodeProject(iosDirectory: string, files: string[]): string[] {
  const projectPath = path.join(iosDirectory, 'MatchProbability.xcodeproj/project.pbxproj');
  const objects = [...XcodeProject.open(projectPath).values()];

  const groupFiles = objects
    .filter((object) => PBXFileReference.is(object))
    .filter(({ props }) => props.sourceTree === '<group>')
    .map((reference) => reference.getFullPath());
  const buildSettingFiles = objects
    .filter((object) => XCBuildConfiguration.is(object))
    .map(({ props }) => props.buildSettings)
    .flatMap((settings) => [settings.INFOPLIST_FILE, settings.CODE_SIGN_ENTITLEMENTS])
    .filter((file) => file !== undefined);
  const compiledFiles = objects
    .filter((object) => PBXSourcesBuildPhase.is(object))
    .flatMap(({ props }) => props.files)
    .map(({ props }) => props.fileRef)
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => reference.getFullPath());

  const missingFiles = [...new Set([...groupFiles, ...buildSettingFiles])].filter(
    (file) => !GENERATED_BY_POD_INSTALL.test(file) && !existsSync(path.join(iosDirectory, file)),
  );
  const uncompiledFiles = files.filter(
    (file) => /\.(swift|mm)$/.test(file) && !compiledFiles.includes(file),
  );
  return [
    ...missingFiles.map((file) => `${file} does not exist`),
    ...uncompiledFiles.map((file) => `${file} is in no target`),
  ];
}
