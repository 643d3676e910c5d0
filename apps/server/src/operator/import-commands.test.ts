import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { databaseWithoutFootball, folderOf } from '@fmp/dev/testing/match-records';
import { expect, test, vi } from 'vitest';

// Each command is a process of its own.
vi.setConfig({ testTimeout: 180_000 });

const { db, url } = await databaseWithoutFootball();
const { Match, MatchRating, Team } = db.orm.public;

const csv = (...rows) => `Div,Date,HomeTeam,AwayTeam,FTHG,FTAG\n${rows.join('\n')}\n`;

function operator(folder, ...args) {
  const main = join(import.meta.dirname, 'main.ts');
  return promisify(execFile)(process.execPath, ['--import', 'tsx', main, ...args], {
    env: { ...process.env, DATABASE_URL: url, INIT_CWD: folder },
  });
}

test('import stores and rates the good files, refuses bad ones whole, and exits with 1', async () => {
  const bare = {
    id: 'm_1',
    league: 'l_1',
    home: 't_1',
    away: 't_2',
    kickoffAt: '2026-03-14',
    status: 'scheduled',
  };
  const folder = folderOf({
    'a.csv': csv('E0,18/05/2025,Ayr,Brig,2,1', 'E0,25/05/2025,Brig,Ayr,,'),
    'b.csv': csv('E1,18/05/2025,Lost,Gone,2,1', 'E1,25/05/2025,Gone,Lost,x,1'),
    'c.json': JSON.stringify({
      leagues: [{ id: 'l_1', name: 'Liga', country: 'Portugal' }],
      teams: [
        { id: 't_1', name: 'Cove' },
        { id: 't_2', name: 'Dale' },
      ],
    }),
    'd.json': JSON.stringify([bare]),
    'e.json': JSON.stringify({
      teams: [{ id: 't_3', name: 'Lost' }],
      matches: [{ ...bare, away: 't_9' }],
    }),
  });

  const { code, stdout, stderr } = await operator(folder, 'import', '.').catch(
    (failure) => failure,
  );

  expect(code).toBe(1);
  expect(stderr).toContain('Refused b.csv, line 3: FTHG is "x"');
  expect(stderr).toContain('Refused e.json: no real team "t_9" is stored');
  expect(stdout).toContain('Imported 3 of 5 files. Matches: 3 added, 0 changed, 0 unchanged.');
  expect(stdout).toContain('4 new teams: Ayr, Brig, Cove, Dale');
  expect(await Match.first({ id: 'm_1' })).toMatchObject({ leagueId: 'l_1', homeTeamId: 't_1' });
  expect(await MatchRating.all()).toHaveLength(3);
});

test('an unknown spelling is reported, never guessed, and one link makes one club at home', async () => {
  const folder = folderOf({
    'a.csv': csv('E0,18/05/2025,Brig,Ayr United,0,0', 'E0,25/05/2025,Ayr United,Brig,,'),
    'b.csv': csv('E0,25/05/2025,Ayr Utd,Brig,2,1'),
  });

  expect((await operator(folder, 'import', '.')).stdout).toContain('1 name may be stored twice');
  expect((await operator(folder, 'unlinked')).stdout).toContain('Ayr Utd');
  expect((await operator(folder, 'link', 'team', 'Ayr United', 'Ayr Utd')).stdout).toContain(
    'merged 1 duplicate match',
  );

  expect((await operator(folder, 'import', '.')).stdout).toContain(
    '0 added, 0 changed, 3 unchanged',
  );
  expect(await Team.all()).toHaveLength(2);
  expect(await Match.where({ date: '2025-05-25' }).include('home').all()).toMatchObject([
    { home: { name: 'Ayr United' }, ftHome: 2 },
  ]);
});
