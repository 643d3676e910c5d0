import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const WORKSPACE_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
export const BUILD_DIRECTORY = path.join(WORKSPACE_DIRECTORY, 'build');

/** Runs `react-native <command>` with `options` as flags, and returns its stdout. */
export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync('react-native', [command, ...flags], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

/** Prints a check's result. Errors set the exit code without stopping the remaining checks. */
export function reportCheck(checkName: string, errors: string[]): void {
  console.log(`${errors.length > 0 ? 'FAILED' : 'ok'}  ${checkName}`);
  for (const error of errors) console.log(`    ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}
