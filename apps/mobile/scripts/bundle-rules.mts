import path from 'node:path';
import { WORKSPACE_DIRECTORY } from './project.mts';

const SIZE_LIMIT_BYTES = 8_000_000;
const ALLOWED_DIRECTORIES = ['apps/mobile', 'packages/contract', 'node_modules'].map(
  (directory) => path.join(WORKSPACE_DIRECTORY, directory) + path.sep,
);

/** `sources` comes from the bundle's source map, where only Metro's virtual modules are relative. */
export function checkBundleSources(sources: string[]): string[] {
  return sources
    .filter((source) => path.isAbsolute(source))
    .filter((source) => !ALLOWED_DIRECTORIES.some((directory) => source.startsWith(directory)))
    .map(
      (source) => `${path.relative(WORKSPACE_DIRECTORY, source)} must not be in a release bundle`,
    );
}

export function checkBundleSize(sizeBytes: number): string[] {
  if (sizeBytes < SIZE_LIMIT_BYTES) return [];
  return [`Bytecode is ${sizeBytes} bytes, expected less than ${SIZE_LIMIT_BYTES}`];
}
