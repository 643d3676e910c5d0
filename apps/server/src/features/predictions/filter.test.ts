import { randomUUID } from 'node:crypto';
import { getAccount } from '@fmp/contract/account';
import { createAnalysis } from '@fmp/contract/analyses';
import { filterMatches } from '@fmp/contract/filter';
import { MARKETS } from '@fmp/contract/markets';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { rateAndPublish } from '@fmp/dev/testing/played-fixtures';
import { storeMatches } from '@fmp/dev/testing/stored-matches';
import { expect, test } from 'vitest';

const api = await backendForFile();

const sidesOf = (home) => ({ home, away: `${home}'s guests`, league: home });
const weekly = (home, ft) =>
  Array.from({ length: 8 }, (_, week) => ({
    ...sidesOf(home),
    kickoffAt: new Date(Date.UTC(2026, 10, 1 + week * 7)),
    ft,
  }));

await storeMatches(api.services, [
  ...weekly('Wild', [4, 3]),
  ...weekly('Dull', [0, 0]),
  { ...sidesOf('Dull'), kickoffAt: '2027-01-09T12:00Z', ft: [5, 5] },
  { ...sidesOf('Wild'), kickoffAt: '2027-01-09T22:00Z', id: 'm_wild' },
  { ...sidesOf('Third alike'), kickoffAt: '2027-01-09T19:00Z', id: 'm_2' },
  { ...sidesOf('Second alike'), kickoffAt: '2027-01-09T19:00Z', id: 'm_1' },
  { ...sidesOf('First alike'), kickoffAt: '2027-01-09T18:00Z', id: 'm_3' },
  { ...sidesOf('Called off'), kickoffAt: '2027-01-09T18:00Z', status: 'postponed' },
  { ...sidesOf('Tomorrow'), kickoffAt: '2027-01-10T00:00Z' },
]);
await rateAndPublish(api);

const OVER = { market: 'totalGoals', line: '2.5', outcome: 'over' };
async function homeSides(user, query) {
  const { matches } = await user.call(filterMatches, { query: { ...OVER, ...query } });
  return matches.map((match) => match.home.name);
}

test("ranks today's matches by chance, then by kick-off and id, at no cost", async () => {
  const user = await api.signIn({ plan: 'vip' });
  const alike = ['First alike', 'Second alike', 'Third alike'];

  expect(await homeSides(user)).toEqual(['Wild', ...alike, 'Dull']);
  expect(await homeSides(user, { outcome: 'under' })).toEqual(['Dull', ...alike, 'Wild']);
  expect(await user.call(getAccount)).toMatchObject({ credits: 1, today: { analysesUsed: 0 } });
});

test("today is the user's own", async () => {
  const user = await api.signIn({ plan: 'vip', timeZone: 'Asia/Tokyo' });

  expect(await homeSides(user)).toContain('Tomorrow');
  expect(await homeSides(user)).not.toContain('Dull');
});

test('every figure equals that of an untouched analysis, as does what was published', async () => {
  const user = await api.signIn({ plan: 'vip' });
  const matchId = 'm_wild';
  const analysis = await user.call(createAnalysis, {
    body: { idempotencyKey: randomUUID(), matchId },
  });
  const analysed = analysis.forecasts[0].markets;

  for (const { market, line, chances } of analysed) {
    const figures = MARKETS[market].outcomes.map(async (outcome) => {
      const query = { market, outcome, ...(line !== null && { line: String(line) }) };
      const { matches } = await user.call(filterMatches, { query });
      return matches.find(({ id }) => id === matchId).probability;
    });
    expect(await Promise.all(figures)).toEqual(chances);
  }
  const published = await api.db.orm.public.PublishedPrediction.where({ matchId }).all();
  expect(published).toHaveLength(26);
  for (const { market, line, chances } of published) {
    expect(analysed).toContainEqual(
      expect.objectContaining({ market, line: line || null, chances }),
    );
  }
});

test.each(['free', 'trial', 'premium'])('a %s user is refused', async (plan) => {
  const user = await api.signIn({ plan });

  await expect(homeSides(user)).rejects.toMatchObject({ status: 403, code: 'vip_required' });
});

test.each([
  ['line', '4.5'],
  ['outcome', 'home'],
  ['market', 'corners'],
])('a %s of "%s" is refused', async (field, value) => {
  const user = await api.signIn({ plan: 'vip' });

  await expect(homeSides(user, { [field]: value })).rejects.toMatchObject({
    status: 400,
    field: `query.${field}`,
  });
});

test('follows new results at once', async () => {
  const user = await api.signIn({ plan: 'vip' });
  await homeSides(user);
  await storeMatches(api.services, weekly('Third alike', [3, 1]));
  await rateAndPublish(api);

  expect((await homeSides(user)).slice(0, 2)).toEqual(['Wild', 'Third alike']);
});
