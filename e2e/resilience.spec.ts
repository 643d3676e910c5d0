import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { feedFreshness } from '@fmp/server/features/matches/freshness';
import { updateRatings } from '@fmp/server/features/ratings/update-ratings';
import { readStoredCache, writeStoredCache } from './support/stored-cache.ts';
import { expect, test } from './support/test.ts';

const MATCH_LABEL = 'Bodø v Tromsø, 18:00';

test.beforeEach(async ({ app, backend }) => {
  await storeMatches(backend.services, [
    { home: 'Bodø', away: 'Tromsø', kickoffAt: '2027-01-09T18:00Z' },
  ]);
  await updateRatings(backend.db);
  await app.signIn('premium');
  await expect(app.button(MATCH_LABEL)).toBeVisible();
});

function waitUntilStored(page, text) {
  return expect.poll(() => readStoredCache(page)).toContain(text);
}

/** The bundle still loads, as it does in an installed app. */
async function restartOffline(page) {
  await page.route(
    ({ pathname }) => pathname === '/' || pathname.startsWith('/assets/'),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.reload();
}

const OUTAGES = {
  'answers 503': (route) => route.fulfill({ status: 503 }),
  'is unreachable': (route) => route.abort('connectionrefused'),
};

for (const [outage, handleRequest] of Object.entries(OUTAGES)) {
  test(`while the server ${outage}, Home shows its cached list until Retry succeeds`, async ({
    app,
    page,
  }) => {
    await page.route('**/api/**', handleRequest);
    await app.advance({ minutes: 20 });

    await expect(app.text('Our server is not answering. Last updated 15:1')).toBeVisible();
    await expect(app.button(MATCH_LABEL)).toBeVisible();

    await page.unrouteAll();
    await app.tap('Retry');

    await expect(app.text('Last updated')).toBeHidden();
    await expect(app.button(MATCH_LABEL)).toBeVisible();
  });
}

test('a rate limit is not reported as an outage', async ({ app, page }) => {
  await page.route('**/api/**', (route) =>
    route.fulfill({ status: 429, json: { error: { code: 'rate_limited' } } }),
  );
  await app.advance({ minutes: 1 });

  await expect(app.text(/^Too many requests.* Last updated 15:1/)).toBeVisible();
});

test('a stale feed shows the age of its scores', async ({ app, backend }) => {
  await app.advance({ minutes: 1 }, () =>
    feedFreshness.write(backend.db, {
      answeredAt: '2027-01-09T14:55:00Z',
      staleAfter: '2027-01-09T14:57:00Z',
    }),
  );

  await expect(app.text('Live data is delayed. Scores as of 14:55')).toBeVisible();
  await expect(app.button(MATCH_LABEL)).toBeVisible();
});

test('an uncached screen says that it is offline, and loads on reconnection', async ({
  app,
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Leagues' }).click();
  await expect(app.text('You are offline')).toBeVisible();

  await context.setOffline(false);

  await expect(app.heading('All leagues')).toBeVisible();
});

test('a cold start offline with an expired token shows cached matches and analyses', async ({
  app,
  page,
}) => {
  await app.openMatch('Bodø');
  await app.tap('Analyse');
  await page.getByRole('button', { name: /^Analyse · / }).click();
  await waitUntilStored(page, '"pages"');
  await page.route('**/api/**', (route) => route.abort());
  await app.advance({ hours: 2 });

  await restartOffline(page);

  await expect(app.text('Offline. Last updated 15:1')).toBeVisible();
  await expect(app.button(MATCH_LABEL)).toBeVisible();
  await app.tap('Your analyses');
  await page.getByRole('button', { name: /^Bodø/ }).click();
  await expect(app.card('Match result')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
});

const CORRUPTIONS = {
  'is truncated': (json) => json.slice(0, json.length / 2),
  'does not match its schema': (json) => json.replaceAll('"home":', '"host":'),
};

for (const [corruption, corruptJson] of Object.entries(CORRUPTIONS)) {
  test(`a stored cache that ${corruption} is dropped without an error`, async ({ app, page }) => {
    await waitUntilStored(page, 'Bodø');
    await page.goto(`${app.url}dev/`);
    await writeStoredCache(page, corruptJson(await readStoredCache(page)));

    await page.goto(app.url);

    await expect(app.button(MATCH_LABEL)).toBeVisible();
  });
}

test('a screen that throws offers the way back to Matches', async ({ app, page }) => {
  await app.openMatch('Bodø');
  // The result screen is the first to construct a formatter with decimals.
  await page.evaluate(() => {
    Intl.NumberFormat = undefined;
  });
  await app.tap('Analyse');
  await page.getByRole('button', { name: /^Analyse · / }).click();
  await expect(app.text('This screen stopped working')).toBeVisible();

  await app.tap('Back to matches');

  await expect(app.button(MATCH_LABEL)).toBeVisible();
});
