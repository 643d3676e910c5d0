import { vi } from 'vitest';

/** `timeout` is below the test timeout, and long enough that a busy machine does not reach it. */
export const POLL_OPTIONS = { timeout: 50_000, interval: 100 };

/** Polls `getValue` until it returns a truthy value, and resolves to that value. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>): Promise<Value> {
  return vi.waitUntil(getValue, POLL_OPTIONS);
}
