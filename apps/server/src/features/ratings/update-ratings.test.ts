import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { idOf, storeMatches } from '@fmp/dev/testing/stored-matches';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { updateRatings } from './update-ratings.ts';

const stepwise = await backendForFile();
const clean = await backendForFile();

const CLUBS = ['A', 'B', 'C', 'D', 'E', 'F'];
const scores = fc.sample(fc.tuple(fc.nat(4), fc.nat(3)), { seed: 7, numRuns: 120 });
const matches = scores.map((ft, index) => ({
  id: `m_${index}`,
  home: CLUBS[index % 6],
  away: CLUBS[(index + 1 + (Math.floor(index / 6) % 5)) % 6],
  kickoffAt: new Date(Date.UTC(2025, 0, 1 + index * 4, 15)),
  ft: index < 115 ? ft : undefined,
}));

async function storeAndRate(backend, sketches) {
  await storeMatches(backend.services, sketches);
  await updateRatings(backend.db);
}

async function ratingsOf({ db }) {
  const rows = await db.orm.public.MatchRating.select('matchId', 'preMatch').all();
  return matches.map(({ id }) => rows.find(({ matchId }) => matchId === id).preMatch);
}

await storeAndRate(clean, matches);

test('results one by one, an old season late and two corrections end as a clean replay does', async () => {
  const wrong = [matches[60], matches[113]];
  const asFirstHeard = matches.map((match) =>
    wrong.includes(match) ? { ...match, ft: [9, 0] } : match,
  );
  await storeAndRate(stepwise, asFirstHeard.slice(40, 105));
  for (const match of asFirstHeard.slice(105)) await storeAndRate(stepwise, [match]);
  await storeAndRate(stepwise, asFirstHeard.slice(0, 40));
  expect(await ratingsOf(stepwise)).not.toEqual(await ratingsOf(clean));

  for (const match of wrong) {
    await stepwise.db.orm.public.Match.where({ id: match.id }).deleteAndCount();
    await storeAndRate(stepwise, [match]);
  }

  expect(await ratingsOf(stepwise)).toEqual(await ratingsOf(clean));
});

test('neither a forfeit nor a sample league moves a real rating', async () => {
  const before = await ratingsOf(clean);
  await clean.db.orm.public.League.create({
    id: idOf('l', 'Invented'),
    name: 'Invented',
    country: 'PT',
    season: 2024,
    sample: true,
  });

  await storeAndRate(clean, [
    { home: 'A', away: 'B', kickoffAt: '2025-02-03T15:00Z', ft: [3, 0], forfeit: true },
    { home: 'X', away: 'Y', kickoffAt: '2024-12-01T15:00Z', ft: [9, 9], league: 'Invented' },
  ]);

  expect(await ratingsOf(clean)).toEqual(before);
});
