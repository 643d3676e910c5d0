import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium that is installed on this machine. */
export function chromiumOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath };
}
