import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { checkBundleSize, checkBundleSources } from './bundle-rules.mts';
import { checkAutolinking, checkSpecMethods } from './native-modules.mts';
import { checkSyntax } from './native-syntax.mts';
import { APP_DIRECTORY, WORKSPACE_DIRECTORY } from './project.mts';
import { checkXcodeProject } from './xcode-project.mts';

const KOTLIN_MODULE = 'android/app/src/main/java/app/matchprobability/widget/HomeWidgetModule.kt';
const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');

const readSource = (file) => readFileSync(path.join(APP_DIRECTORY, file), 'utf8');

describe.each([
  [KOTLIN_MODULE, /}\s*$/],
  [KOTLIN_MODULE, ')'],
  ['ios/TrackedWidget/EntryView.swift', /}\s*$/],
  ['ios/TrackedWidget/EntryView.swift', '"'],
  ['android/app/src/main/AndroidManifest.xml', '</receiver>'],
  ['ios/MatchProbability/Info.plist', '</array>'],
  ['ios/MatchProbability/Info.plist', '<key>AppGroup</key>'],
  ['ios/MatchProbability/PrivacyInfo.xcprivacy', '</dict>'],
  ['ios/Shared/AppGroup.entitlements', '</key>'],
  ['ios/MatchProbability.xcodeproj/project.pbxproj', ')'],
])('checkSyntax of %s', (file, token) => {
  test(`reports an error when ${token} is removed`, () => {
    const source = readSource(file);

    expect(checkSyntax(file, source)).toEqual([]);
    expect(checkSyntax(file, source.replace(token, ''))).toEqual([expect.stringContaining(file)]);
  });
});

test('checkXcodeProject reports a reference to a missing file', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'ios-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filter = (file) => !['Pods', 'build'].includes(path.basename(file));
  cpSync(IOS_DIRECTORY, directory, { recursive: true, filter });
  rmSync(path.join(directory, 'TrackedWidget/EntryView.swift'));

  expect(checkXcodeProject(directory, [])).toEqual([
    'TrackedWidget/EntryView.swift does not exist',
  ]);
});

test('checkXcodeProject reports a source file that no target compiles', () => {
  const files = ['Shared/SnapshotStore.swift', 'Shared/New.swift'];

  expect(checkXcodeProject(IOS_DIRECTORY, files)).toEqual(['Shared/New.swift is in no target']);
});

test('checkAutolinking reports a native library that is linked on only one platform', () => {
  const linkedLibraries = { 'react-native-keychain': { platforms: { android: {}, ios: null } } };

  expect(checkAutolinking(['luxon', 'react-native-keychain'], linkedLibraries)).toEqual([
    'react-native-keychain is not linked on ios',
  ]);
});

test.each([
  ['android', 'public abstract void clear();\npublic abstract void pin();', KOTLIN_MODULE],
  ['ios', '- (void)clear;\n- (void)pin;', 'ios/MatchProbability/HomeWidgetModule.mm'],
])('checkSpecMethods reports an unimplemented method on %s', (platform, specSource, moduleFile) => {
  expect(checkSpecMethods(platform, specSource, readSource(moduleFile))).toEqual([
    'pin is not implemented',
  ]);
});

test('checkBundleSources reports modules of dev/, the model and the server', () => {
  const allowedFiles = ['apps/mobile/index.js', 'packages/contract/src/plans.ts'];
  const forbiddenFiles = [
    'dev/app/widget.ts',
    'packages/model/src/a.ts',
    'apps/server/src/main.ts',
  ];
  const sources = [...allowedFiles, ...forbiddenFiles].map((file) =>
    path.join(WORKSPACE_DIRECTORY, file),
  );

  expect(checkBundleSources(sources)).toEqual(
    forbiddenFiles.map((file) => `${file} must not be in a release bundle`),
  );
});

test.each([
  [7_999_999, 0],
  [8_000_000, 1],
])('checkBundleSize of %i bytes reports %i errors', (sizeBytes, errorCount) => {
  expect(checkBundleSize(sizeBytes)).toHaveLength(errorCount);
});
