import { afterAll, beforeEach, inject } from 'vitest';
import { startTestBackend, type TestBackend } from './test-backend.ts';
import { TEST_NOW } from './test-clock.ts';

/** One backend for all of a file's tests. Its rows stay between them; its clock goes back. */
export async function backendForFile(): Promise<TestBackend> {
  const backend = await startTestBackend(inject('templateUrl'));
  beforeEach(() => backend.clock.set(TEST_NOW));
  afterAll(() => backend.stop());
  return backend;
}
