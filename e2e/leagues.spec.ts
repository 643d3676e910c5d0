import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from './support/test.ts';

const tab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

test.describe('the list', () => {
  test.beforeEach(async ({ app, backend, page }) => {
    await backend.db.orm.public.League.createAndCount(
      [
        { id: 'l_1', name: 'Premier League', country: 'GB-ENG' },
        { id: 'l_2', name: 'Premier League', country: 'EG' },
        { id: 'l_3', name: 'Kasımpaşa Kupası', country: 'TR' },
        { id: idOf('l', 'İstanbul Ligi'), name: 'İstanbul Ligi', country: 'TR' },
      ].map((league) => ({ ...league, season: 2026 })),
    );
    await storeMatches(backend.services, [
      { league: 'Série Açores', home: 'Marés', away: 'Álamos', kickoffAt: '2027-01-09T18:00Z' },
      { league: 'İstanbul Ligi', home: 'Gölbaşı', away: 'İncesu', kickoffAt: '2027-01-09T18:00Z' },
    ]);
    await app.signIn();
    await expect(page.getByRole('link')).toHaveText([/^Série/, /^İstanbul/]);
    await tab(page, 'Leagues');
  });

  test('search ignores accents and Turkish case, and countries tell namesakes apart', async ({
    app,
    page,
  }) => {
    for (const [typed, found] of [
      ['kasimpasa', [/^Kasımpaşa/]],
      ['istanbul', [/^İstanbul/]],
      ['SERIE ACORES', [/^Série/]],
      ['premier', [/England$/, /Egypt$/]],
      ['england prem', [/England$/]],
      ['nowhere', []],
    ]) {
      await page.getByRole('searchbox').fill(typed);
      await expect(page.getByRole('link')).toHaveText(found);
    }
    await expect(app.text('No such league')).toBeVisible();
  });

  test('a star puts its league first among the matches', async ({ app, backend, page }) => {
    await page.getByRole('checkbox', { name: /İstanbul Ligi/ }).click();
    await expect.poll(async () => backend.db.orm.public.FavouriteLeague.all()).toHaveLength(1);

    await tab(page, 'Matches');
    await expect(page.getByRole('link')).toHaveText([/İstanbul/, /^Série/]);
    await tab(page, 'Leagues');
    await expect(app.heading('Starred')).toBeVisible();
    await app.expectAccessible();
  });

  test('a star that cannot be saved is taken back', async ({ app, context, page }) => {
    const star = page.getByRole('checkbox', { name: /Egypt/ });
    await expect(star).toBeVisible();
    await context.setOffline(true);
    await star.click();

    await expect(app.text('You are offline. Connect and try again.')).toBeVisible();
    await expect(star).not.toBeChecked();
  });
});

test.describe('with the sample leagues', () => {
  test.use({ world: 'samples' });

  test('a league has its table, form and top scorers', async ({ app, page }) => {
    const lines = (name) => page.getByRole('listitem', { name });
    await app.signIn();
    await tab(page, 'Leagues');
    await page.getByRole('link', { name: /^Anadolu Ligi/ }).click();

    await expect(lines(/, Points \d+$/)).toHaveCount(14);
    await tab(page, 'Form');
    await expect(lines(/, Form (Win|Draw|Defeat)/)).toHaveCount(14);
    await app.expectAccessible();
    await tab(page, 'Top scorers');
    await expect(lines(/^1, .*, Goals \d+$/).first()).toBeVisible();
    await app.expectAccessible();
  });
});
