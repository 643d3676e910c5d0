import { join } from 'node:path';
import { databaseWithoutFootball, folderOf } from '@fmp/dev/testing/match-records';
import { expect, test } from 'vitest';
import { importFiles } from './import-files.ts';

const { db } = await databaseWithoutFootball();
const { Match } = db.orm.public;

const ending = (score) => `Div,Date,HomeTeam,AwayTeam,FTHG,FTAG\nE0,25/05/2025,Ayr,Brig,${score}\n`;
const fileOf = (content) => join(folderOf({ file: content }), 'file');

test('files that disagree do not undo each other at a repeat, yet either wins when imported last', async () => {
  const [original, correction] = [fileOf(ending('1,0')), fileOf(ending('1,1'))];
  await importFiles(db, [original, correction]);
  const again = await importFiles(db, [original, correction]);
  expect(again.matches).toEqual({ added: 0, changed: 0, unchanged: 2 });
  expect(await Match.all()).toMatchObject([{ ftAway: 1, revision: 2 }]);

  await importFiles(db, [original]);
  expect(await Match.all()).toMatchObject([{ ftAway: 0 }]);
});

test('a bare record corrects a match from another file by its stored ids', async () => {
  await importFiles(db, [fileOf(ending('1,0'))]);
  const [{ id, leagueId: league, homeTeamId: home, awayTeamId: away }] = await Match.all();
  const record = {
    id,
    league,
    home,
    away,
    kickoffAt: '2025-05-20',
    status: 'ft',
    score: { ft: [2, 0] },
  };

  const summary = await importFiles(db, [fileOf(JSON.stringify(record))]);

  expect(summary).toMatchObject({ newLeagues: [], newTeams: [], refusals: [] });
  expect(await Match.include('home').all()).toMatchObject([
    { id, date: '2025-05-20', ftHome: 2, home: { name: 'Ayr' } },
  ]);
});

test('progress is reported file by file', async () => {
  const reports = [];
  await importFiles(db, [fileOf(ending(',')), fileOf(ending('1,0'))], {}, (done) =>
    reports.push(done),
  );
  expect(reports).toEqual([1, 2]);
});
