import { sampleFeed } from '@fmp/dev/sample/feed';
import { findStory } from '@fmp/dev/sample/stories';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { TEST_NOW } from '@fmp/dev/testing/test-clock';
import { readMatches } from '@fmp/server/features/feed/readings';
import { updateRatings } from '@fmp/server/features/ratings/update-ratings';
import { expect, test } from './support/test.ts';

test('a tracked sample match is followed from kick-off to full time', async ({
  app,
  page,
  backend,
}) => {
  test.slow();
  const story = findStory(TEST_NOW, { goal: 3, goalTakenBack: 1, redCard: 1 });
  const { home, away, moments } = story;
  const feed = sampleFeed(backend.clock);
  const readFeed = () =>
    readMatches({ ...backend.services, feed }, () => feed.matches([story.key]));
  const advanceTo = (time) => app.advance(time - backend.clock.now(), readFeed);
  const head = page.getByRole('heading', { name: new RegExp(`^${home} (v|\\d)`) });
  const news = page.getByRole('alert').getByRole('button', { name: /^Goal/ });

  await page.goto(app.url);
  await advanceTo(story.kickoffAt - 5 * 60_000);
  await updateRatings(backend.db);
  await app.signIn();
  await app.openMatch(home);
  await Promise.all([page.waitForResponse('**/api/tracked'), app.tap('Track')]);
  await expect(app.text('This match has not started')).toBeVisible();
  await app.tap('Analyse');
  await app.tap('Analyse · 1 credit');
  await expect(app.card('Match result').first()).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.button('Your analysis')).toBeVisible();

  const STATUS = { halfTime: 'Half-time', fullTime: 'Full time' };
  const NEWS = { goal: 'Goal for', goalTakenBack: 'Goal taken back:' };
  for (const { kind, at, score, side, player } of moments) {
    await Promise.all([
      page.waitForResponse((reply) => reply.url().endsWith('/tracked') && reply.ok()),
      advanceTo(at),
    ]);
    const standing = `${home} ${score[0]}, ${away} ${score[1]}, ${STATUS[kind] ?? 'Minute'}`;
    if (kind in NEWS) {
      await expect(news).toHaveAccessibleName(
        new RegExp(`^${NEWS[kind]} ${story[side]}. ${standing}`),
      );
      if (kind === 'goal') await expect(page.getByRole('alert')).toContainText(player);
      await app.advance({ seconds: 6 });
      await expect(news).toBeHidden();
    }
    await expect(head).toHaveAccessibleName(new RegExp(`^${standing}`));
    await expect(
      app.card(kind === 'fullTime' ? 'How the chances moved' : 'Chances now'),
    ).toBeVisible();
    expect(await news.count()).toBe(0);
  }

  const [homeGoals, awayGoals] = moments.at(-1).score;
  const told = await app
    .card('How the chances moved')
    .getByRole('img', { name: 'at kick-off' })
    .getAttribute('aria-label');
  expect(told.match(/, Goal:/g)).toHaveLength(homeGoals + awayGoals);
  expect(told).toContain('Red card:');
  await expect(app.card('Events')).toContainText('VAR: goal disallowed');
});

test.describe('with the sample leagues', () => {
  test.use({ world: 'samples' });

  test('a live match shows pressure, line-ups and statistics, and no chances before an analysis', async ({
    app,
    page,
    backend,
  }) => {
    const { match, lineups } = await backend.db.orm.public.MatchFacts.where((facts) =>
      facts.pressure.isNotNull(),
    )
      .where((facts) => facts.match.some((row) => row.status.eq('live')))
      .include('match', (row) => row.include('home'))
      .first();
    await app.signIn();
    await page.getByRole('radio', { name: /Live$/ }).click();
    await app.tap('Search teams');
    await page.getByRole('searchbox').fill(match.home.name);
    await app.openMatch(match.home.name);

    await expect(app.card('Pressure')).toContainText(/Covers minutes? \d/);
    await expect(app.text('Analyse this match to see its chances change live.')).toBeVisible();
    await expect(app.button('Remind')).toBeDisabled();
    await app.expectAccessible();

    await page.getByRole('tab', { name: 'Line-ups' }).click();
    const keeper = lineups.home.starters.find(({ position }) => position === 'goalkeeper');
    await expect(
      page.getByRole('img', { name: `${match.home.name}: ${keeper.number} ${keeper.name}, ` }),
    ).toBeVisible();
    await app.expectAccessible();

    await page.getByRole('tab', { name: 'Statistics' }).click();
    await expect(
      page.getByRole('group', {
        name: `Expected goals (xG): ${match.home.name} ${match.xgHome.toFixed(2)}`,
      }),
    ).toBeVisible();
    await app.expectAccessible();
  });
});

test('offline, a match that was only ever listed opens with its head', async ({
  app,
  page,
  backend,
}) => {
  const afterPenalties = {
    ht: [1, 0],
    ft: [2, 2],
    nowHome: 3,
    nowAway: 3,
    etHome: 3,
    etAway: 3,
    shootOutHome: 4,
    shootOutAway: 2,
  };
  await storeMatches(backend.services, [
    { home: 'Marés', away: 'İncesu', kickoffAt: '2027-01-09T12:00Z', ...afterPenalties },
  ]);
  await app.signIn();
  await expect(page.getByRole('radio', { name: '1 Today' })).toBeVisible();
  await page.context().setOffline(true);
  await app.openMatch('Marés');

  await expect(
    page.getByRole('heading', {
      name: 'Marés 3, İncesu 3, After penalties, Penalties 4–2, 90 min 2–2, Half-time 1–0',
    }),
  ).toBeVisible();
  await expect(app.text('Offline. Last updated 15:1')).toBeVisible();
  await expect(app.button('Analyse')).toBeDisabled();
});
