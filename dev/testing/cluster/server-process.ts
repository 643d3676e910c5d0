import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { LOOPBACK } from '../../loopback.ts';

const PRELOAD_URL = new URL('preload.ts', import.meta.url).href;
const ENTRY_POINTS = {
  api: { specifier: '@fmp/server/main', readyMessage: 'listening' },
  worker: { specifier: '@fmp/server/worker', readyMessage: 'working' },
};

/** A production entry point in a child process. */
export interface ServerProcess {
  /** Also its `application_name` in `pg_stat_activity`. */
  name: string;
  /** An API process gets a new port at each start. */
  getUrl(): string;
  isRunning(): boolean;
  isPortClosed(): Promise<boolean>;
  start(): Promise<void>;
  /** Sends `signal` and resolves to the exit code, which is null if the signal killed it. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

function waitForLogEntry(child: ChildProcess, message: string): Promise<{ port?: number }> {
  return new Promise((resolve, reject) => {
    child.on('exit', (code) => reject(new Error(`Exit code ${code} before logging "${message}"`)));
    createInterface(child.stdout as Readable).on('line', (line) => {
      if (process.env.TEST_LOG) console.log(line);
      const entry = JSON.parse(line);
      if (entry.msg === message) resolve(entry);
    });
  });
}

export function createServerProcess(
  role: keyof typeof ENTRY_POINTS,
  index: number,
  env: NodeJS.ProcessEnv,
): ServerProcess {
  const { specifier, readyMessage } = ENTRY_POINTS[role];
  const name = `${role}-${index}`;
  let child: ChildProcess | undefined;
  let port: number | undefined;
  const getUrl = (): string => `http://${LOOPBACK}:${port}`;

  return {
    name,
    getUrl,
    isRunning: () => child !== undefined,
    isPortClosed: () =>
      fetch(getUrl()).then(
        () => false,
        () => true,
      ),
    async start() {
      child = fork(createRequire(import.meta.url).resolve(specifier), {
        execArgv: ['--import', 'tsx', '--import', PRELOAD_URL],
        env: { ...env, PGAPPNAME: name },
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      });
      child.on('exit', () => {
        child = undefined;
      });
      ({ port } = await waitForLogEntry(child, readyMessage));
    },
    async stop(signal) {
      if (!child) throw new Error(`${name} is not running`);
      child.kill(signal);
      const [exitCode] = await once(child, 'exit');
      return exitCode;
    },
  };
}
