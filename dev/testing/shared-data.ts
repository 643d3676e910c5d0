import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** A path in the real, third-party data that may lie beside the project and is never committed. */
export function sharedData(...path: string[]): string {
  return resolve(import.meta.dirname, '../../../shared/data', ...path);
}

export const hasSharedData: boolean = existsSync(sharedData());
