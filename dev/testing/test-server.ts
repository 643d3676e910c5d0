import { type Server, type ServerOptions, startServer } from '@fmp/server/server';
import { onTestFinished } from 'vitest';
import { LOOPBACK } from '../loopback.ts';
import type { TestBackend } from './test-backend.ts';

/** Starts another API server on `services`, and stops it when the current test finishes. */
export async function startTestServer(
  { services }: Pick<TestBackend, 'services'>,
  options?: Partial<ServerOptions>,
): Promise<Server & { url: string; metricsUrl: string }> {
  const address = { host: LOOPBACK, port: 0 };
  const server = await startServer(services, { ...address, metricsAddress: address, ...options });
  onTestFinished(() => server.stop());
  return {
    ...server,
    url: `http://${LOOPBACK}:${server.port}`,
    metricsUrl: `http://${LOOPBACK}:${server.metricsPort}/metrics`,
  };
}
