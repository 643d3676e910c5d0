import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { WORKSPACE_DIRECTORY } from './project.mts';

/** The `dependencies` of `react-native config`, which Gradle and CocoaPods read for autolinking. */
type LinkedLibraries = Record<string, { platforms: Record<string, object | null> }>;

function listNativePlatforms(packageName: string): string[] {
  const directory = path.join(WORKSPACE_DIRECTORY, 'node_modules', packageName);
  const platforms: string[] = [];
  if (existsSync(path.join(directory, 'android/src'))) platforms.push('android');
  if (readdirSync(directory).some((file) => file.endsWith('.podspec'))) platforms.push('ios');
  return platforms;
}

export function checkAutolinking(
  packageNames: string[],
  linkedLibraries: LinkedLibraries,
): string[] {
  return packageNames
    .filter((name) => name !== 'react-native')
    .flatMap((name) =>
      listNativePlatforms(name)
        .filter((platform) => !linkedLibraries[name]?.platforms[platform])
        .map((platform) => `${name} is not linked on ${platform}`),
    );
}

const METHOD_PATTERNS = {
  android: { declaration: /public abstract \w+ (\w+)\(/g, definition: /override fun (\w+)\(/g },
  ios: { declaration: /^- \(\w+\)(?!setEventEmitter)(\w+)/gm, definition: /^- \(\w+\)(\w+)/gm },
};

/** Checks by name that `moduleSource` defines each method declared in the generated `specSource`. */
export function checkSpecMethods(
  platform: keyof typeof METHOD_PATTERNS,
  specSource: string,
  moduleSource: string,
): string[] {
  const { declaration, definition } = METHOD_PATTERNS[platform];
  const definedNames = Array.from(moduleSource.matchAll(definition), ([, name]) => name);
  return Array.from(specSource.matchAll(declaration), ([, name]) => name)
    .filter((name) => !definedNames.includes(name))
    .map((name) => `${name} is not implemented`);
}
