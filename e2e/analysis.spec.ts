import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { updateRatings } from '@fmp/server/features/ratings/update-ratings';
import { expect, test } from './support/test.ts';

const RIVALS = ['İncesu', 'Çamlıbel', 'Doğankent', 'Karşıkıyı'];

test.beforeEach(async ({ backend }) => {
  const history = Array.from({ length: 12 }, (_, week) => {
    const kickoffAt = new Date(Date.UTC(2026, 9, 3 + week * 7, 15));
    return [
      { home: 'Yeşilırmak', away: RIVALS[week % 4], kickoffAt, ft: [week % 4, 1] },
      { home: RIVALS[(week + 1) % 4], away: 'Gölbaşı', kickoffAt, ft: [week % 3, 1] },
    ];
  });
  await storeMatches(backend.services, [
    {
      home: 'Yeşilırmak',
      away: 'Gölbaşı',
      kickoffAt: '2027-01-09T18:00Z',
      odds: { result: [2, 3.5, 4] },
    },
    ...history.flat(),
  ]);
  await updateRatings(backend.db);
});

async function openForm(app, account) {
  await app.signIn(account);
  await app.openMatch('Yeşilırmak');
  await app.tap('Analyse');
}

const submit = (page) => page.getByRole('button', { name: /^Analyse · / }).click();
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true }).first();
const latestGoals = (page) => field(page, 'Yeşilırmak, v Karşıkıyı: goals for');

async function figuresIn(card, pattern) {
  await expect(card).toBeVisible();
  const texts = await card.getByText(pattern).allInnerTexts();
  return texts.map((text) => Number.parseInt(text.replace('−', '-'), 10));
}
const sum = (figures) => figures.reduce((total, figure) => total + figure);

test("acceptance 1: a new account's first analysis takes its credit from 1 to 0, with no ad", async ({
  app,
  page,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await openForm(app, 'new');
  await expect(latestGoals(page)).toHaveValue('3');
  await expect(app.button('1 credit')).toBeVisible();
  await app.expectAccessible();

  await app.tap('Analyse · 1 credit');

  await expect(app.card('Match result')).toBeVisible();
  await expect(app.button('0 credits')).toBeVisible();
  await expect(app.text('Estimates can be wrong')).toBeVisible();
  expect(requests.filter((url) => /tickets|rewards\/verify/.test(url))).toEqual([]);
  for (const group of ['Result', 'Goals', 'Halves', 'Scores']) {
    await openTab(page, group);
    await app.expectAccessible();
  }
});

test('acceptance 7: home, draw and away add up to 1, and the reasons add up to the figure', async ({
  app,
  page,
}) => {
  await openForm(app, 'new');
  await latestGoals(page).fill('9');
  await submit(page);

  const chances = await figuresIn(app.card('Match result'), /^\d+%$/);
  expect(chances).toHaveLength(3);
  expect(sum(chances)).toBe(100);
  const reasons = await figuresIn(app.card(`Why ${chances[0]}%`), /^[+−]?\d+%?$/);
  expect(sum(reasons)).toBe(chances[0]);
  expect(reasons[4]).toBeGreaterThan(0);
});

test('acceptance 8: Premium sees its markets, and VIP markets are locked with no numbers sent', async ({
  app,
  page,
}) => {
  await openForm(app, 'premium');
  const reply = page.waitForResponse('**/api/analyses');
  await submit(page);
  await openTab(page, 'Goals');

  await expect(app.card('Away goals').getByRole('img')).toHaveAccessibleName(
    /^Over 0.5 \d+%, Under 0.5 \d+%/,
  );
  await expect(app.button('Home goals: locked, part of VIP')).toBeVisible();
  const numbers = JSON.stringify((await (await reply).json()).forecasts);
  expect(numbers).toContain('awayGoals');
  expect(numbers).not.toMatch(/homeGoals|resultAndTotal|secondHalfResult/);
});

test('acceptance 10: offline, Home shows its saved list with a time and Analyse is disabled', async ({
  app,
  page,
  context,
}) => {
  await openForm(app, 'premium');
  await submit(page);
  await expect(app.card('Match result')).toBeVisible();
  // The page itself must load, as the installed app would. Everything else is cut off.
  await app.advance({ seconds: 5 });
  await page.route('**/api/**', (route) => route.abort());
  await app.advance({ seconds: 5 });
  await page.reload();
  await expect(app.heading('Matches')).toBeVisible();
  await context.setOffline(true);

  await expect(app.text('Offline. Last updated 15:1')).toBeVisible();
  await app.openMatch('Yeşilırmak');
  await expect(app.button('Analyse')).toBeDisabled();
  await app.tap('Back');
  await app.tap('Your analyses');
  await app.expectAccessible();
  await page.getByRole('button', { name: /^Yeşilırmak/ }).click();
  await expect(app.card('Match result')).toBeVisible();
});

test('Compare takes a decimal comma, and names what is wrong with other odds', async ({
  app,
  page,
}) => {
  await openForm(app, 'vip');
  await openTab(page, 'Compare');
  await expect(field(page, 'Home')).toHaveValue('2.00');

  for (const [typed, message] of [
    ['2,5x', 'numbers from 1.01 to 100'],
    ['', 'are missing'],
    ['50', 'do not fit together'],
  ]) {
    await field(page, 'Home').fill(typed);
    await submit(page);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await app.expectAccessible();
  await field(page, 'Home').fill('1,80');
  await submit(page);

  expect(await figuresIn(app.card('Odds engine'), /^\d+%$/)).toEqual([51, 26, 23]);
  const [home] = await figuresIn(app.card('Statistical engine'), /^\d+%$/);
  const compared = page.getByRole('group', { name: /^Home: Statistical/ }).first();
  expect(await figuresIn(compared, /\d/)).toEqual([home, 51, home - 51]);
  await app.expectAccessible();
});

test('a match typed in whole is checked before it is sent', async ({ app, page }) => {
  await app.signIn();
  await page.getByRole('button', { name: /^Type in a match/ }).click();
  await field(page, 'Home team').fill('Bizim Takım');
  for (const goals of await page.getByRole('textbox', { name: /goals/ }).all())
    await goals.fill('1');
  await field(page, 'Home team, Match 1: goals for').fill('21');
  await submit(page);

  await expect(page.getByRole('alert')).toHaveText([
    'Enter whole goals from 0 to 20.',
    'Enter the team’s name.',
  ]);
  await app.expectAccessible();
  await field(page, 'Home team, Match 1: goals for').fill('20');
  await field(page, 'Away team').fill('Komşular');
  await submit(page);
  await expect(app.heading('Bizim Takım – Komşular')).toBeVisible();
});

test('a result chip edits its row, leaving asks first, and Reset undoes it', async ({
  app,
  page,
}) => {
  await openForm(app, 'new');
  await page
    .getByRole('button', { name: /^W: won/ })
    .first()
    .click();
  await expect(latestGoals(page)).toHaveValue('1');

  await app.tap('Back');
  await expect(app.heading('Discard what you typed?')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Reset');
  await expect(latestGoals(page)).toHaveValue('3');
  await app.tap('Back');
  await expect(app.button('Analyse')).toBeVisible();
});

test('a submit whose reply was lost is charged once when tried again', async ({ app, page }) => {
  await openForm(app, 'new');
  await page.route('**/api/analyses', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await submit(page);
  await expect(page.getByRole('alert')).toContainText('not answering');

  await page.unrouteAll();
  await submit(page);

  await expect(app.card('Match result')).toBeVisible();
  await expect(app.button('0 credits')).toBeVisible();
});

test.describe('on the sample leagues', () => {
  test.use({ world: 'samples' });

  test('a live match says what its analysis uses, and each card has its record', async ({
    app,
    page,
  }) => {
    await app.signIn();
    await page.getByRole('radio', { name: /Live$/ }).click();
    await page
      .getByRole('button', { name: /, Minute \d+/ })
      .first()
      .click();
    await app.tap('Analyse');
    await expect(app.text('already kicked off')).toBeVisible();
    await submit(page);

    await expect(app.text('A sample match between invented clubs')).toBeVisible();
    await openTab(page, 'Goals');
    await expect(app.card('Total goals')).toContainText(
      /of [\d,]+ past estimates near \d+%, \d+% came true/,
    );
  });
});
