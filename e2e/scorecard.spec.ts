import { announceFixture } from '@fmp/dev/testing/played-fixtures';
import { TEST_NOW } from '@fmp/dev/testing/test-clock';
import { choose } from './support/picker.ts';
import { expect, test } from './support/test.ts';

const link = (page) => page.getByRole('button', { name: /^Yesterday’s scorecard/ });
const entries = (page) => page.getByRole('button', { name: /\. (Hit|Miss|Void|Open)$/ });

test.describe('after two days of matches', () => {
  test.beforeEach(async ({ backend }) => {
    backend.clock.set('2027-01-05T12:00Z');
    const fixture = (home, kickoffAt) => announceFixture(backend, { home, kickoffAt });
    const earlier = await fixture('Bodø', '2027-01-06T19:00Z');
    const won = await fixture('Çamlıbel', '2027-01-08T15:00Z');
    const drawn = await fixture('Marés', '2027-01-08T17:00Z');
    const calledOff = await fixture('Tromsø', '2027-01-08T19:00Z');
    await earlier.finish({ ht: [0, 0], ft: [0, 0] });
    await won.finish({ ht: [1, 0], ft: [2, 0] });
    await drawn.finish({ ft: [1, 1] });
    await calledOff.report({ status: 'postponed' });
    backend.clock.set(TEST_NOW);
  });

  test('yesterday shows each prediction beside its outcome, misses included', async ({
    app,
    page,
  }) => {
    await app.signIn();
    await expect(link(page)).toContainText('Match result: 1 hit, 1 miss');
    await link(page).click();

    await expect(entries(page)).toHaveCount(3);
    await expect(entries(page).nth(0)).toHaveAccessibleName(
      /^Çamlıbel 2–0 .* We said: Home · \d\d%\. Hit$/,
    );
    await expect(entries(page).nth(1)).toHaveAccessibleName(
      /^Marés 1–1 .*%\. It was: Draw\. Miss$/,
    );
    await expect(entries(page).nth(2)).toHaveAccessibleName(/^Tromsø v [^%]*Void$/);
    await app.expectAccessible();

    await choose(page, 'Market', 'First-half goals 0.5');
    await expect(entries(page).nth(0)).toHaveAccessibleName(
      /Half-time 1–0\. We said: Over 0\.5 .* Hit$/,
    );
    await expect(entries(page).nth(1)).toHaveAccessibleName(/Waiting for the score\. Open$/);
  });

  test('the history has a count, a baseline, both charts and any range of days', async ({
    app,
    page,
  }) => {
    await app.signIn();
    await link(page).click();
    await page.getByRole('tab', { name: 'History' }).click();

    await expect(app.text('1 hit in 3 matches')).toBeVisible();
    await expect(app.text('Always picking “Draw”: 67%')).toBeVisible();
    await expect(
      page.getByRole('img', { name: 'Daily accuracy: lowest 0%, highest 50%.' }),
    ).toBeVisible();
    await expect(
      page.getByRole('img', { name: /When we said about 4\d%, it happened 33%/ }),
    ).toBeVisible();
    await app.expectAccessible();

    await choose(page, 'Period', 'Your own dates');
    await choose(page, 'Last day', / 5 January/);
    await expect(app.text('Nothing was settled in this period')).toBeVisible();
    await choose(page, 'Last day', / 7 January/);
    await expect(app.text('0 hits in 1 match')).toBeVisible();

    await page.getByRole('button', { name: /6 Jan\. 0%/ }).click();
    await expect(entries(page)).toHaveAccessibleName(/^Bodø 0–0 .* Miss$/);
  });
});

test('a day without predictions says so, and leads to the history', async ({ app, page }) => {
  await app.signIn();
  await link(page).click();
  await expect(app.text('No predictions for this day')).toBeVisible();

  await app.tap('See earlier days');
  await expect(app.text('Nothing was settled in this period')).toBeVisible();
});

test('a record of sample matches is labelled wherever it shows', async ({ app, page, backend }) => {
  backend.clock.set('2027-01-08T12:00Z');
  const match = await announceFixture(backend, {
    home: 'Invented',
    kickoffAt: '2027-01-08T15:00Z',
    sample: true,
  });
  await match.finish({ ht: [0, 0], ft: [1, 0] });
  backend.clock.set(TEST_NOW);
  await app.signIn();

  await expect(link(page)).toContainText('1 hit, 0 misses · Sample');
  await link(page).click();
  await expect(app.text('These matches are invented')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(app.text('1 hit in 1 match')).toBeVisible();
  await expect(app.text('These matches are invented')).toBeVisible();
});
