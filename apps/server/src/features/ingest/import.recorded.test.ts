import { databaseWithoutFootball } from '@fmp/dev/testing/match-records';
import { hasSharedData, sharedData } from '@fmp/dev/testing/shared-data';
import { describe, expect, test } from 'vitest';
import { readMatchFiles } from './files/read-files.ts';
import { importFiles } from './import-files.ts';
import { findUnlinked } from './links/unlinked.ts';
import { distinctMatches } from './rules/distinct-matches.ts';

// A skipped file runs no hooks, so nothing would drop its database.
const { db } = hasSharedData ? await databaseWithoutFootball() : {};
const { League, Match, Team } = db?.orm.public ?? {};

describe.skipIf(!hasSharedData)('real files', () => {
  test.each([
    ['1993-blank-rows-no-half-time', 306, 18, 895, '1993-08-07'],
    ['extra-league-layout', 3439, 31, 10_282, '2012-03-23'],
    ['trailing-spaces', 306, 18, 852, '2008-08-15'],
    ['windows-1252-long-rows', 380, 20, 975, '2004-08-14'],
    ['upcoming-fixtures', 12, 24, 0, '2026-05-30'],
  ])(
    '%s.csv has %i matches, %i teams and %i goals from %s',
    async (name, count, teams, goals, first) => {
      const summary = await importFiles(db, [sharedData('awkward-csv', `${name}.csv`)]);
      const matches = await Match.orderBy((match) => match.date.asc()).all();
      expect(summary).toMatchObject({ refusals: [], notes: [], newTeams: { length: teams } });
      expect(matches.filter(({ status }) => status === (goals ? 'ft' : 'scheduled'))).toHaveLength(
        count,
      );
      expect(matches.reduce((sum, { ftHome, ftAway }) => sum + ftHome + ftAway, 0)).toBe(goals);
      expect(matches[0].date).toBe(first);
    },
  );

  test('an error page saved as CSV is refused', async () => {
    const { refusals } = await importFiles(db, [sharedData('awkward-csv/html-error-page.csv')]);
    expect(refusals).toEqual([expect.stringContaining('HTML page')]);
  });

  test('thirteen seasons of eight divisions are 42,354 matches, each file one season', async () => {
    const { files, refusals } = await readMatchFiles([sharedData('football-data')]);
    expect(refusals).toEqual([]);
    expect(distinctMatches(files)).toHaveLength(42_354);
    expect(files.filter(({ records }) => records[0].season !== records.at(-1).season)).toEqual([]);
  });

  const csvs = ['2223', '2324', '2425'].map((season) =>
    sharedData(`football-data/E0-${season}.csv`),
  );
  const replies = [2022, 2023, 2024].map((season) =>
    sharedData(`api-football/fixtures/season-premier-league-${season}.json`),
  );

  test.each([
    ['files', [...csvs, ...replies]],
    ['replies', [...replies, ...csvs]],
  ])(
    'three seasons from both sources, %s first, make 1,140 matches and 24 clubs',
    async (_, paths) => {
      await importFiles(db, paths);
      const matches = await Match.all();
      expect(matches).toHaveLength(1140);
      expect(matches.every(({ odds, shotsHome }) => odds && shotsHome !== null)).toBe(true);
      expect(await League.all()).toHaveLength(1);
      expect(await Team.all()).toHaveLength(24);
      expect(await Team.where({ name: 'Manchester United' }).all()).toHaveLength(1);
      expect(await findUnlinked(db)).toEqual([]);
      expect((await importFiles(db, paths)).matches).toEqual({
        added: 0,
        changed: 0,
        unchanged: 2280,
      });
      expect(distinctMatches((await readMatchFiles(paths)).files)).toHaveLength(1140);
    },
  );
});
