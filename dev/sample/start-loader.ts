import { fork } from 'node:child_process';
import { once } from 'node:events';
import { ExplainedError } from '@fmp/server/explained-error';

/** Brings the sample leagues of a migrated database up to the present. Call it once. */
type LoadSamples = (databaseUrl: string) => Promise<void>;

/** Forks the process that loads the samples, so that it initialises while this one migrates. */
export function startSampleLoader(): LoadSamples {
  const child = fork(new URL('loader.ts', import.meta.url));
  const exit = once(child, 'exit');

  return async (databaseUrl) => {
    console.log('Loading the sample leagues...');
    child.send(databaseUrl);
    const [exitCode, signal] = await exit;
    if (exitCode !== 0) {
      throw new ExplainedError(`The sample loader exited with ${signal ?? `code ${exitCode}`}.`);
    }
  };
}
