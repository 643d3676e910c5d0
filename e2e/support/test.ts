import { startTestBackend } from '@fmp/dev/testing/test-backend';
import { servingConfig, webConfig } from '@fmp/dev/web-config';
import { test as base, expect } from '@playwright/test';
import { mergeConfig, preview } from 'vite';
import { App } from './app.ts';
import { templateFor } from './templates.ts';

export { expect };

/** Every test has its own database, API and clock, and the built app in front of them. */
export const test = base.extend({
  /** `test.use({ world: 'samples' })` starts from the sample leagues instead of no matches. */
  world: ['empty', { option: true }],

  template: [async ({ world }, use) => use(await templateFor(world)), { timeout: 300_000 }],

  async backend({ template }, use) {
    const backend = await startTestBackend(template);
    await use(backend);
    await backend.stop();
  },

  async app({ page, backend }, use) {
    const site = await preview(mergeConfig(webConfig('production'), servingConfig(backend, 0)));
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await page.clock.install({ time: backend.clock.now() });
    await use(new App(page, backend, site.resolvedUrls.local[0]));
    await site.close();
    expect(uncaught).toEqual([]);
  },
});
