import type { TestProject } from 'vitest/node';
import { throwawayDatabase } from './throwaway-database.ts';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated, empty database for tests to copy. */
    templateUrl: string;
  }
}

export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const template = await throwawayDatabase();
  project.provide('templateUrl', template.url);
  return () => template.drop();
}
