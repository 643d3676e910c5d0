import { grantPlan } from '@fmp/dev/stand-ins/ready-accounts';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { readAccount } from '@fmp/server/features/account/read-account';
import { expect, test } from './support/test.ts';

async function open(app, homeSide, screen) {
  await app.openMatch(homeSide);
  await app.tap(screen);
}

async function backToMatches(app) {
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.heading('Matches')).toBeVisible();
}

const showView = (page, name) => page.getByRole('tab', { name, exact: true }).click();

test('acceptance 6: an eleventh match is blocked, and the first still opens', async ({
  app,
  backend,
}) => {
  const clubs = Array.from('ABCDEFGHIJK', (letter) => `Club ${letter}`);
  await storeMatches(
    backend.services,
    clubs.map((home, index) => ({
      home,
      away: `Guest ${index}`,
      kickoffAt: `2027-01-09T18:${10 + index}Z`,
    })),
  );
  const userId = await app.signIn();
  for (const [index, club] of clubs.slice(0, 10).entries()) {
    await open(app, club, 'Info');
    await expect(app.text(`${9 - index || 'No'} more free match`)).toBeVisible();
    await backToMatches(app);
  }

  await open(app, 'Club K', 'Insights');
  await expect(app.text('You have opened all of today’s free matches')).toBeVisible();
  await app.expectAccessible();
  await backToMatches(app);
  await app.advance({ minutes: 1 });
  await open(app, 'Club A', 'Insights');
  await expect(app.text('Too few earlier matches')).toBeVisible();
  await backToMatches(app);

  await open(app, 'Club K', 'Info');
  await app.tap('See plans');
  await expect(app.heading('Plans')).toBeVisible();
  await grantPlan(backend.services, userId, 'premium');
  await app.tap('Back');
  await expect(app.heading('Table')).toBeVisible();
  await expect(app.text('more free match')).toBeHidden();
});

test("yesterday's Info shows offline, and costs nothing until it is opened online", async ({
  app,
  backend,
  context,
  page,
}) => {
  await storeMatches(backend.services, [
    { home: 'Harbour', away: 'Hill', kickoffAt: '2027-01-09T18:00Z' },
  ]);
  const userId = await app.signIn();
  const counted = async () =>
    (await readAccount(backend.db, userId, backend.clock.now())).today.infoMatchIds;
  await open(app, 'Harbour', 'Info');
  await expect(app.text('9 more free matches')).toBeVisible();

  await context.setOffline(true);
  await app.tap('Back');
  await app.advance({ hours: 10 });
  await app.tap('Info');
  await expect(app.text('Offline. Last updated')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /Harbour/ })).toBeVisible();
  await context.setOffline(false);
  await expect(app.text('10 more free matches')).toBeVisible();
  expect(await counted()).toEqual([]);

  await app.tap('Back');
  await app.tap('Info');
  await expect(app.text('9 more free matches')).toBeVisible();
});

test('a view without data says so', async ({ app, backend, page }) => {
  await storeMatches(backend.services, [
    { home: 'Harbour', away: 'Hill', kickoffAt: '2027-01-09T18:00Z' },
  ]);
  await app.signIn();
  await open(app, 'Harbour', 'Info');

  for (const [view, message] of [
    ['Standings', 'Worked out from the results we have'],
    ['Team report', 'No earlier matches'],
    ['Squads', 'No squad list'],
    ['Player ratings', 'No player ratings'],
    ['Transfers', 'No known transfers'],
    ['Injuries and suspensions', 'No injuries or suspensions reported'],
    ['Stadium', 'No stadium details'],
  ]) {
    await showView(page, view);
    await expect(app.text(message)).toBeVisible();
  }
});

test.describe('with the sample leagues', () => {
  test.use({ world: 'samples' });

  test('all seven views show what the feed stored', async ({ app, backend, page }) => {
    const { Match, ClubFacts } = backend.db.orm.public;
    const match = await Match.where((row) =>
      row.league.some((league) => league.name.eq('Anadolu Ligi')),
    )
      .where((row) => row.kickoffAt.lt(backend.clock.now()))
      .orderBy((row) => row.kickoffAt.desc())
      .include('home')
      .include('away')
      .first();
    const hosts = await ClubFacts.first({ teamId: match.home.id });
    const guests = await ClubFacts.first({ teamId: match.away.id });
    const line = (name) => page.getByRole('listitem', { name }).first();
    await app.signIn();
    await app.tap('Search teams');
    await page.getByRole('searchbox').fill(match.home.name);
    await open(app, match.home.name, 'Info');

    for (const [view, content] of [
      ['Standings', line(`${match.away.name}, Played`)],
      ['Team report', line('Expected goals per match')],
      ['Squads', line(hosts.squad[0].name)],
      ['Player ratings', line(hosts.ratings[0].name)],
      ['Transfers', line(hosts.transfers[0].player)],
      ['Injuries and suspensions', line(/, (Out|Doubtful)$/)],
      ['Stadium', app.heading(hosts.stadium.name)],
    ]) {
      await showView(page, view);
      await expect(content).toBeVisible();
      await app.expectAccessible();
    }
    await showView(page, 'Squads');
    await showView(page, match.away.name);
    await expect(line(guests.squad[0].name)).toBeVisible();
  });
});
