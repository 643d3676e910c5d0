/** Calls `stop` on the first SIGINT or SIGTERM. npm forwards Ctrl-C, so one can arrive twice. */
export function onShutdown(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
