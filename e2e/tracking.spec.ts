import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { updateMatch } from '@fmp/dev/testing/update-match';
import { expect, test } from './support/test.ts';

const LIVE = { kickoffAt: '2027-01-09T15:00Z', status: 'live', minute: 10, nowHome: 0, nowAway: 0 };
const FINISHED = { kickoffAt: '2027-01-09T12:00Z', ht: [0, 1], ft: [2, 1] };

const store = (backend, ...sketches) =>
  storeMatches(
    backend.services,
    sketches.map((sketch, index) => ({ home: `Home${index + 1}`, away: 'Away', ...sketch })),
  );
const trackedIds = async (backend) =>
  new Set((await backend.db.orm.public.TrackedMatch.all()).map(({ matchId }) => matchId));
const nextPoll = (page) => page.waitForResponse('**/api/tracked');
const news = ({ page }) => page.getByRole('alert').getByRole('button', { name: /^Goal/ });

async function track(app, ...numbers) {
  for (const number of numbers) {
    await Promise.all([nextPoll(app.page), app.tap(`Track Home${number} v Away`)]);
  }
}

test('acceptance 5: a fourth match brings a Free user an upgrade prompt, and is not added', async ({
  app,
  page,
  backend,
}) => {
  const ids = await store(backend, LIVE, LIVE, LIVE, LIVE);
  await app.signIn();
  await track(app, 1, 2, 3, 4);

  await expect(app.text('Upgrade to Premium to track 10')).toBeVisible();
  await app.expectAccessible();
  expect(await trackedIds(backend)).toEqual(new Set(ids.slice(0, 3)));
  await app.tap('Cancel');
  await expect(page.getByRole('button', { name: /^Untrack/ })).toHaveCount(3);

  await app.tap('Track Home4 v Away');
  await app.tap('See plans');
  await expect(app.heading('Plans')).toBeVisible();
});

test('at the limit, finished matches or a chosen one make room', async ({ app, page, backend }) => {
  const ids = await store(backend, FINISHED, LIVE, LIVE, LIVE, LIVE);
  await app.signIn();
  await track(app, 1, 2, 3, 4);

  await app.tap('Clear finished');
  await expect.poll(() => trackedIds(backend)).toEqual(new Set(ids.slice(1, 4)));
  await app.tap('Track Home5 v Away');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Home2/ })
    .click();
  await expect.poll(() => trackedIds(backend)).toEqual(new Set(ids.slice(2)));
});

test('a paid user with ten is asked to replace one, and offered no upgrade', async ({
  app,
  page,
  backend,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await store(backend, ...Array(11).fill(LIVE));
  await app.signIn('premium');
  await track(app, ...Array.from({ length: 11 }, (_, index) => index + 1));

  await expect(
    app.text('You can track 10 matches at a time. Choose one to replace.'),
  ).toBeVisible();
  await expect(app.button('See plans')).toBeHidden();
});

test('Tracked shows half-time and full-time scores, and undoes a removal that fails', async ({
  app,
  page,
  backend,
}) => {
  await store(backend, FINISHED, LIVE);
  await app.signIn();
  await track(app, 1, 2);
  await page.getByRole('tab', { name: 'Tracked' }).click();

  await expect(app.button('Home1 2, Away 1, Full time, Half-time 0–1')).toBeVisible();
  await expect(app.text('Tracking 2 of 3')).toBeVisible();
  await app.expectAccessible();

  await page.context().setOffline(true);
  await app.tap('Untrack Home2 v Away');
  await expect(app.text('You are offline. Connect and try again.')).toBeVisible();
  await expect(app.text('Tracking 2 of 3')).toBeVisible();

  await page.context().setOffline(false);
  await app.tap('Clear finished');
  await app.tap('Untrack Home2 v Away');
  await expect(app.text('You are not tracking any match')).toBeVisible();
  await expect.poll(() => trackedIds(backend)).toEqual(new Set());
});

test.describe('a goal', () => {
  /** Tracks one live match, and gives a way to have the next poll bring a score. */
  async function follow(app, sketch) {
    const { page, backend } = app;
    const [id] = await store(backend, { ...LIVE, ...sketch });
    await app.signIn();
    await track(app, 1);
    await Promise.all([nextPoll(page), page.getByRole('tab', { name: 'Tracked' }).click()]);
    const score = ([nowHome, nowAway], more) =>
      updateMatch(backend.services, id, { nowHome, nowAway, ...more });
    return {
      score,
      poll: (...change) =>
        Promise.all([nextPoll(page), app.advance({ seconds: 30 }, () => score(...change))]),
    };
  }

  async function expectNews(app, words) {
    await expect(news(app)).toHaveAccessibleName(words);
    await app.advance({ seconds: 6 });
    await expect(news(app)).toBeHidden();
  }

  async function expectOnlyRow(app, words) {
    await expect(app.button(words)).toBeVisible();
    expect(await news(app).count()).toBe(0);
  }

  const setVisibility = (page, value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  test('is celebrated once when an older reply comes in between', async ({ app }) => {
    const { poll } = await follow(app, { nowHome: 2, revision: 5 });

    await poll([2, 1], { revision: 6 });
    await expectNews(app, 'Goal for Away! Home1 2, Away 1, Minute 10');
    await poll([2, 0], { revision: 5 });
    await expectOnlyRow(app, 'Home1 2, Away 1, Minute 10');
    await poll([2, 1], { revision: 7, minute: 12 });
    await expectOnlyRow(app, 'Home1 2, Away 1, Minute 12');
  });

  test('that is overturned lowers the score at once, and the next is celebrated', async ({
    app,
    page,
  }) => {
    const { poll } = await follow(app);

    await poll([1, 0]);
    await expect(page.getByTestId('confetti')).toBeAttached();
    await expectNews(app, /^Goal for Home1!/);
    await poll([0, 0]);
    await expect(app.button('Home1 0, Away 0, Minute 10')).toBeVisible();
    await expectNews(app, /^Goal taken back: Home1/);
    await poll([1, 0]);
    await expectNews(app, /^Goal for Home1!/);
  });

  test('shows on any screen, stands still under reduced motion, and opens its match', async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const { poll } = await follow(app);
    await app.tap('Settings');

    await poll([1, 0]);
    await expect(news(app)).toBeInViewport();
    expect(await page.getByTestId('confetti').count()).toBe(0);
    await news(app).click();
    await expect(app.heading('Home1 1, Away 0, Minute 10')).toBeVisible();
  });

  test('is neither asked for in the background, nor celebrated on return or at launch', async ({
    app,
    page,
  }) => {
    const { poll, score } = await follow(app);
    const polls = [];
    page.on('request', (request) => request.url().endsWith('/tracked') && polls.push(request));

    const [unchanged] = await poll([0, 0], { revision: 1 });
    expect(unchanged.status()).toBe(304);
    await setVisibility(page, 'hidden');
    await app.advance({ minutes: 2 }, () => score([1, 0]));
    await setVisibility(page, 'visible');
    await expectOnlyRow(app, 'Home1 1, Away 0, Minute 10');
    expect(polls).toHaveLength(2);

    await score([2, 0]);
    await page.reload();
    await page.getByRole('tab', { name: 'Tracked' }).click();
    await expectOnlyRow(app, 'Home1 2, Away 0, Minute 10');
  });
});
