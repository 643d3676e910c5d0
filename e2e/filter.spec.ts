import { rateAndPublish } from '@fmp/dev/testing/played-fixtures';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { choose } from './support/picker.ts';
import { expect, test } from './support/test.ts';

const rows = (page) => page.getByRole('button', { name: /^\d+%\. / });
const labels = (page) => rows(page).evaluateAll((all) => all.map((row) => row.ariaLabel));
const homeSides = async (page) => (await labels(page)).map((label) => label.split(' ')[1]);

test.beforeEach(async ({ backend }) => {
  const today = [
    { home: 'Dull', kickoffAt: '2027-01-09T16:00Z', usually: [1, 0] },
    {
      home: 'Middling',
      kickoffAt: '2027-01-09T14:00Z',
      usually: [1, 1],
      status: 'live',
      minute: 53,
    },
    { home: 'Wild', kickoffAt: '2027-01-09T20:00Z', usually: [1, 4] },
  ];
  await storeMatches(
    backend.services,
    today.flatMap(({ usually, ...match }) => {
      const sides = { home: match.home, away: `${match.home}er`, league: `${match.home} League` };
      const weeks = Array.from(
        { length: 8 },
        (_, week) => new Date(Date.UTC(2026, 10, 1 + week * 7)),
      );
      return [
        { ...sides, ...match },
        ...weeks.map((kickoffAt) => ({ ...sides, kickoffAt, ft: usually })),
      ];
    }),
  );
  await rateAndPublish(backend);
});

test('acceptance 9: a VIP filters by over 2.5 and gets descending probabilities', async ({
  app,
  page,
}) => {
  await app.signIn('vip');
  await app.tap('Filter');
  await expect.poll(() => homeSides(page)).toEqual(['Dull', 'Middling', 'Wild']);

  await choose(page, 'Market', 'Total goals');
  await expect(app.button('Line: 2.5')).toBeVisible();
  await expect(app.button('Outcome: Over')).toBeVisible();
  await expect.poll(() => homeSides(page)).toEqual(['Wild', 'Middling', 'Dull']);
  const [first, second, third] = (await labels(page)).map((label) => Number.parseInt(label, 10));
  expect(first).toBeGreaterThan(second);
  expect(second).toBeGreaterThan(third);
  await app.expectAccessible();

  await choose(page, 'Outcome', 'Under');
  await page.getByRole('switch', { name: 'Not started only' }).click();
  await expect.poll(() => homeSides(page)).toEqual(['Dull', 'Wild']);
});

test('without VIP the Filter explains itself and leads to Plans, with no figures', async ({
  app,
}) => {
  await app.signIn('premium');
  await app.tap('Filter');

  await expect(app.text('The Filter is part of VIP')).toBeVisible();
  await expect(app.text(/\d%/)).toHaveCount(0);
  await app.expectAccessible();
  await app.tap('See plans');
  await expect(app.heading('Plans')).toBeVisible();
});
