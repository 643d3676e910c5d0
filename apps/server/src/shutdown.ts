/** Below the 30 s after which most supervisors send SIGKILL. Every job is safe to interrupt. */
const SHUTDOWN_TIMEOUT_MS = 28_000;

/** Calls `stop` on the first SIGINT or SIGTERM. npm forwards Ctrl-C, so one can arrive twice. */
export function onShutdown(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    });
  }
}
