import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from './support/test.ts';

const rows = (page) => page.getByRole('button', { name: /, (\d\d:\d\d|Minute .*|Full time)$/ });

test.beforeEach(async ({ backend }) => {
  await storeMatches(backend.services, [
    {
      home: 'Kasımpaşa',
      away: 'İstanbulspor',
      kickoffAt: '2027-01-09T12:00Z',
      ht: [0, 1],
      ft: [2, 1],
    },
    {
      home: 'São Brás',
      away: 'União da Serra',
      kickoffAt: '2027-01-09T14:00Z',
      status: 'live',
      minute: 53,
      nowHome: 1,
      nowAway: 0,
    },
    { home: 'Overdue', away: 'Waiting', kickoffAt: '2027-01-09T14:50Z' },
    { home: 'Bodø', away: 'Tromsø', kickoffAt: '2027-01-09T16:00Z', league: 'Nordserien' },
    { home: 'Long Ago', away: 'Far Away', kickoffAt: '2025-05-25T15:00Z', ft: [1, 1] },
  ]);
});

test('the counts filter the list, and a match past its time is neither soon nor live', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(rows(page)).toHaveCount(4);
  await app.expectAccessible();

  await page.getByRole('radio', { name: '1 Live' }).click();
  await expect(rows(page)).toHaveAccessibleName('São Brás 1, União da Serra 0, Minute 53');
  await page.getByRole('radio', { name: '1 Soon' }).click();
  await expect(rows(page)).toHaveAccessibleName('Bodø v Tromsø, 16:00');
  await page.getByRole('radio', { name: '4 Today' }).click();
  await expect(rows(page)).toHaveCount(4);
});

test('search ignores accents and Turkish case', async ({ app, page }) => {
  await app.signIn();
  await app.tap('Search teams');

  for (const [typed, found] of [
    ['kasimpasa', /^Kasımpaşa/],
    ['bodo', /^Bodø/],
    ['ISTANBUL', /^Kasımpaşa/],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expect(rows(page)).toHaveCount(1);
    await expect(rows(page)).toHaveAccessibleName(found);
  }
  await page.getByRole('searchbox').fill('nobody');
  await expect(app.text('No such team here')).toBeVisible();
});

test('the calendar reaches another season and comes back', async ({ app, page }) => {
  await app.signIn();
  await app.tap('Choose a date');
  for (let year = 0; year < 2; year++) await app.tap('Previous year');
  for (let month = 0; month < 4; month++) await app.tap('Next month');
  await app.expectAccessible();
  await page.getByRole('radio', { name: /25 May 2025/ }).click();

  await expect(rows(page)).toHaveAccessibleName('Long Ago 1, Far Away 1, Full time');
  await app.tap('Choose a date');
  await app.tap('Today');
  await expect(rows(page)).toHaveCount(4);
});
