// Runs the checks of android/ and ios/ that need no platform SDK. It compiles nothing.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json' with { type: 'json' };
import { checkAutolinking, checkSpecMethods } from './native-modules.mts';
import { checkSyntax, hasParser } from './native-syntax.mts';
import { APP_DIRECTORY, BUILD_DIRECTORY, reportCheck, runReactNativeCli } from './project.mts';
import { checkXcodeProject } from './xcode-project.mts';

const JAVA_SPEC_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const KOTLIN_DIRECTORY = 'app/src/main/java/app/matchprobability';

/** Maps the source file of each app-local TurboModule to the generated spec that it implements. */
const SPECS_BY_MODULE = {
  android: {
    [`${KOTLIN_DIRECTORY}/reminders/AlarmsModule.kt`]: `${JAVA_SPEC_DIRECTORY}/NativeAlarmsAndroidSpec.java`,
    [`${KOTLIN_DIRECTORY}/widget/HomeWidgetModule.kt`]: `${JAVA_SPEC_DIRECTORY}/NativeHomeWidgetSpec.java`,
  },
  ios: {
    'MatchProbability/HomeWidgetModule.mm':
      'build/generated/ios/ReactCodegen/MatchProbabilitySpecs/MatchProbabilitySpecs.h',
  },
};

function readText(directory: string, file: string): string {
  return readFileSync(path.join(directory, file), 'utf8');
}

/** Lists the files under `directory`, except those that git ignores (pods, build output). */
function listSourceFiles(directory: string): string[] {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard'];
  return execFileSync('git', gitArguments, { cwd: directory, encoding: 'utf8' })
    .split('\n')
    .filter((file) => existsSync(path.join(directory, file)));
}

const { dependencies: linkedLibraries } = JSON.parse(runReactNativeCli('config'));
reportCheck(
  `Autolinking of ${Object.keys(linkedLibraries).length} libraries`,
  checkAutolinking(Object.keys(packageJson.dependencies), linkedLibraries),
);

for (const platform of ['android', 'ios'] as const) {
  const projectDirectory = path.join(APP_DIRECTORY, platform);
  const files = listSourceFiles(projectDirectory).filter(hasParser);
  reportCheck(
    `Syntax of ${files.length} files in ${platform}/`,
    files.flatMap((file) => checkSyntax(file, readText(projectDirectory, file))),
  );

  const outputPath = path.join(BUILD_DIRECTORY, 'codegen', platform);
  rmSync(outputPath, { recursive: true, force: true });
  runReactNativeCli('codegen', { platform, outputPath });
  for (const [moduleFile, specFile] of Object.entries(SPECS_BY_MODULE[platform])) {
    reportCheck(
      `Codegen for ${path.basename(moduleFile)}`,
      checkSpecMethods(
        platform,
        readText(outputPath, specFile),
        readText(projectDirectory, moduleFile),
      ),
    );
  }
}

const iosDirectory = path.join(APP_DIRECTORY, 'ios');
reportCheck(
  'File references of the Xcode project',
  checkXcodeProject(iosDirectory, listSourceFiles(iosDirectory)),
);
