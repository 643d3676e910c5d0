/** A failure whose message tells the person at the terminal what to do. It needs no stack trace. */
export class ExplainedError extends Error {}

/** Runs an entry point, turning an explained failure into one line and exit status 1. */
export async function runEntry(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ExplainedError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
