import { databaseWithoutFootball, matchRecord as record } from '@fmp/dev/testing/match-records';
import { all } from '@prisma/orm-postgres/orm-client';
import { describe, expect, test } from 'vitest';
import { idsOfKeys, keysOfIds } from './keys.ts';
import { saveTeams } from './names.ts';
import { amendMatches, saveMatches } from './save-matches.ts';

const { db, changes } = await databaseWithoutFootball();
const { League, Match, RatingChange, Team } = db.orm.public;

const FILE = { name: 'file', kind: 'file', sample: false };
const FEED = { name: 'feed', kind: 'feed', sample: false };
const SAVED = { ...FEED, saved: true };
const FIXTURE = '2026-03-16 Ayr v Brig';

const save = async (source, ...records) =>
  (await saveMatches(db, source, records)).map(({ outcome }) => outcome);
const polled = (line, rest) => record(line, { key: '9012', ...rest });
const live = (minute, now) => polled(FIXTURE, { status: 'live', minute, score: { now } });
const stored = () => Match.orderBy((match) => match.date.asc()).all();
const takeRatingChanges = async () =>
  (await RatingChange.where(all()).deleteAll()).map(({ date }) => date);

describe('ids', () => {
  const keyed = polled(FIXTURE, { home: { key: '11', name: 'Ayr' } });

  test("a feed's keys become short ids, and can be looked up both ways", async () => {
    expect(await saveMatches(db, FEED, [keyed])).toEqual([{ id: 'm_9012', outcome: 'added' }]);
    expect(await stored()).toMatchObject([{ leagueId: 'l_39', homeTeamId: 't_11', revision: 1 }]);
    expect(await idsOfKeys(db, FEED, 'team', ['11', '12'])).toEqual(new Map([['11', 't_11']]));
    expect(await keysOfIds(db, FEED, 'match', ['m_9012'])).toEqual(new Map([['m_9012', '9012']]));
  });

  test('the same key in another source is another team', async () => {
    await save(FEED, keyed);
    const ids = await saveTeams(db, FILE, [{ key: '11', name: 'Cove' }]);
    expect(ids.get('11')).toMatch(/^t_\w{8}$/);
  });

  test('a sample shares nothing with an identical real match', async () => {
    await save({ name: 'sample', kind: 'feed', sample: true }, keyed);
    await save(FEED, keyed);
    expect((await stored()).map(({ id }) => id).sort((a, b) => a.localeCompare(b))).toEqual([
      'm_9012',
      'sm_9012',
    ]);
    expect(await League.where({ sample: true }).all()).toMatchObject([{ id: 'sl_39' }]);
  });

  test('two spellings under one key are one team, which stays at home', async () => {
    await save(FEED, keyed);
    await saveTeams(db, FEED, [{ key: '11', name: 'Ayr Utd' }]);
    expect(await Team.all()).toHaveLength(2);
    expect(await Match.include('home').all()).toMatchObject([
      { home: { id: 't_11', name: 'Ayr Utd' } },
    ]);
  });
});

describe('writing', () => {
  test('only a change raises the revision and is announced', async () => {
    await save(FEED, live(10, [0, 0]));
    await changes.caughtUp();
    const heard = [];
    changes.on('match', (ids) => heard.push(ids));

    expect(await save(FEED, live(10, [0, 0]))).toEqual(['unchanged']);
    expect(await save(FEED, live(11, [1, 0]))).toEqual(['changed']);
    await changes.caughtUp();
    expect(heard).toEqual([['m_9012']]);
    expect(await stored()).toMatchObject([{ revision: 2, minute: 11, nowHome: 1 }]);
  });

  test('an update sets every column as a first save would', async () => {
    const full = polled('2027-04-01 Cove v Dale 2-2', {
      league: { key: '2', name: 'Cup', country: 'world' },
      season: 2026,
      timeKnown: false,
      neutral: true,
      minute: 120,
      added: 2,
      score: { ht: [1, 0], ft: [2, 2], et: [3, 3], shootOut: [4, 2] },
      xg: [1.42, 0.61],
      shots: [9, 8],
      shotsOnTarget: [5, 4],
      redCards: [0, 1],
      odds: { result: [2, 3.3, 4], total: [1.9, 2] },
    });
    await save(SAVED, polled(FIXTURE));
    await save(FEED, full, { ...full, key: '1' });
    const [first, second] = (await stored()).map((row) => ({ ...row, id: '', revision: 0 }));
    expect(first).toEqual(second);
    expect(await save(FEED, full)).toEqual(['unchanged']);
  });

  test('the ratings hear of fixtures and results from the earliest date, and not of play', async () => {
    await save(
      FEED,
      polled('2026-03-10 Ayr v Brig'),
      polled('2026-03-12 Cove v Dale', { key: '2' }),
    );
    expect(await takeRatingChanges()).toEqual(['2026-03-10']);
    await save(FEED, polled(FIXTURE));
    expect(await takeRatingChanges()).toEqual(['2026-03-10']);
    await amendMatches(db, new Map([['m_9012', { odds: { result: [2, 3, 4] } }]]));
    await save(FEED, { ...live(50, [1, 0]), shots: [4, 2] });
    expect(await takeRatingChanges()).toEqual([]);
    await save(FEED, polled(`${FIXTURE} 1-0`));
    await save(FEED, polled(`${FIXTURE} 1-0`, { shots: [9, 2] }));
    expect(await takeRatingChanges()).toEqual(['2026-03-16', '2026-03-16']);
    expect(await Match.first({ id: 'm_9012' })).toMatchObject({ odds: { result: [2, 3, 4] } });
  });

  test("a league's season moves on and never back", async () => {
    for (const season of [2025, 2026, 2024])
      await save(FILE, record(`${season}-09-01 Ayr v Brig`, { season }));
    expect(await League.all()).toMatchObject([{ season: 2026 }]);
  });

  test('writers that run at once store each match once', async () => {
    const outcomes = await Promise.all(
      [1, 2, 3, 4].map(() => save(FILE, record(`${FIXTURE} 1-0`))),
    );
    expect(outcomes.flat().filter((outcome) => outcome !== 'unchanged')).toEqual(['added']);
    expect(await stored()).toHaveLength(1);
  });

  test('a bare 3-0 is a forfeit once its season has details, and until it gets its own', async () => {
    const forfeits = async () =>
      (await Match.where({ forfeit: true }).all()).map(({ date }) => date);
    await save(FILE, record(`${FIXTURE} 0-3`), record('2026-03-01 Cove v Dale 2-1'));
    expect(await forfeits()).toEqual([]);
    await save(FILE, record('2026-04-01 Ayr v Cove 1-1', { shots: [5, 5] }));
    expect(await forfeits()).toEqual(['2026-03-16']);
    expect(await takeRatingChanges()).toContain('2026-03-16');
    await save(FILE, record(`${FIXTURE} 0-3`, { shots: [2, 9] }));
    expect(await forfeits()).toEqual([]);
  });
});

describe('rows with no id', () => {
  const [fixture, moved, result] = [FIXTURE, '2026-04-02 Ayr v Brig', '2026-04-24 Ayr v Brig 0-2'];

  test.each([
    ['in order', [[fixture], [moved], [result]]],
    ['result first', [[result], [fixture]]],
    ['in one file', [[fixture, result]]],
    ['brought forward', [['2026-05-10 Ayr v Brig'], [result]]],
  ])('a rescheduled match is one match (%s), and repeating changes nothing', async (_, files) => {
    for (const lines of files) await save(FILE, ...lines.map((line) => record(line)));
    const once = await stored();
    expect(once).toMatchObject([{ date: '2026-04-24', ftHome: 0, ftAway: 2 }]);
    for (const lines of files) await save(FILE, ...lines.map((line) => record(line)));
    expect(await stored()).toEqual(once);
  });

  test('a day apart they are one match, and the later row corrects the earlier', async () => {
    await save(FILE, record(`${FIXTURE} 1-0`));
    await save(FILE, record('2026-03-17 Ayr v Brig 1-1'));
    expect(await stored()).toMatchObject([{ ftAway: 1, nowAway: 1 }]);
  });

  test('clubs that meet twice at one ground keep both matches', async () => {
    await save(FILE, record(moved));
    await save(FILE, record(`${fixture} 1-0`), record(moved));
    expect(await stored()).toMatchObject([{ status: 'ft' }, { status: 'scheduled' }]);
    await save(FILE, record(`${moved} 2-2`));
    expect(await stored()).toMatchObject([{ ftHome: 1 }, { ftHome: 2 }]);
  });
});

describe('who wins', () => {
  const detailed = {
    score: { ht: [1, 0], ft: [2, 1] },
    shots: [9, 4],
    odds: { result: [2, 3, 4] },
  };

  test('a fixture never erases a result, nor a gap a value', async () => {
    await save(FILE, record(`${FIXTURE} 2-1`, detailed));
    const noon = { timeKnown: false, kickoffAt: new Date('2026-03-16T12:00Z') };
    expect(await save(FILE, record(FIXTURE, { odds: { result: [3, 3, 3] } }))).toEqual([
      'unchanged',
    ]);
    expect(await save(FILE, record(`${FIXTURE} 2-1`, noon))).toEqual(['unchanged']);
  });

  test.each([[[FILE, FEED]], [[FEED, FILE]]])(
    'the feed beats a file, which fills its gaps',
    async (order) => {
      for (const source of [...order, ...order]) {
        await save(
          source,
          source === FEED
            ? polled(`${FIXTURE} 2-1`, { shots: [8, 4] })
            : record(`${FIXTURE} 2-1`, detailed),
        );
      }
      expect(await stored()).toMatchObject([
        { shotsHome: 8, htHome: 1, odds: detailed.odds, revision: 2 },
      ]);
    },
  );

  test('an old saved reply never winds a match back, though the live feed may', async () => {
    await save(SAVED, polled(`${FIXTURE} 2-1`));
    for (const old of [
      polled(FIXTURE),
      polled(FIXTURE, { status: 'postponed' }),
      { ...live(30, [1, 0]), shots: [2, 1] },
    ]) {
      expect(await save(SAVED, old)).toEqual(['unchanged']);
    }
    await save(FEED, live(30, [1, 0]));
    expect(await stored()).toMatchObject([{ status: 'live', nowHome: 1, ftHome: null }]);
  });

  test('a result that the feed puts in doubt is held, and an unknown status changes none', async () => {
    await save(FEED, polled(`${FIXTURE} 0-1`));
    expect(await save(FEED, polled(FIXTURE, { status: undefined }))).toEqual(['unchanged']);
    await save(FEED, polled(FIXTURE, { status: 'ft', score: { now: [0, 2] } }));
    expect(await stored()).toMatchObject([{ status: 'ft', nowAway: 2, ftAway: null }]);
  });

  test('when the feed swaps the sides, the stored figures turn with them', async () => {
    await save(FEED, polled(`${FIXTURE} 2-1`, detailed));
    await save(FEED, polled('2026-03-16 Brig v Ayr 1-2'));
    expect(await stored()).toMatchObject([
      { homeTeamId: 't_Brig', htAway: 1, shotsAway: 9, odds: { result: [4, 3, 2] } },
    ]);
  });
});
