import { join } from 'node:path';
import { databaseWithoutFootball, folderOf } from '@fmp/dev/testing/match-records';
import { expect, test } from 'vitest';
import { importFiles } from './import-files.ts';

const { db } = await databaseWithoutFootball();
const { Match } = db.orm.public;

const importCsv = (content) => importFiles(db, [join(folderOf({ file: content }), 'file')]);
const importResult = (row) =>
  importCsv(`Country,League,Season,Date,Home,Away,HG,AG\nNorway,Eliteserien,${row},1,0`);
const importFixture = (row) =>
  importCsv(`Country,League,Date,Home,Away\nNorway,Eliteserien,${row}`);

test.for([
  { storedSeason: '2026', expected: 2027 },
  { storedSeason: '2025/2026', expected: 2026 },
])(
  'after an April result of season $storedSeason, a fixture a year later is of season $expected',
  async ({ storedSeason, expected }) => {
    await importResult(`${storedSeason},18/04/2026,Ayr,Brig`);
    await importFixture('17/04/2027,Brig,Ayr');

    expect(await Match.where({ status: 'scheduled' }).all()).toMatchObject([{ season: expected }]);
  },
);

test("a calendar-year league's fixture is stored once after it is played on another date", async () => {
  await importResult('2026,18/04/2026,Ayr,Brig');
  await importFixture('17/04/2027,Brig,Ayr');
  await importResult('2027,21/04/2027,Brig,Ayr');

  expect(await Match.orderBy((match) => match.date.asc()).all()).toMatchObject([
    { date: '2026-04-18' },
    { date: '2027-04-21', status: 'ft' },
  ]);
});

test('a season that the file names is kept', async () => {
  await importResult('2026,18/04/2026,Ayr,Brig');
  await importResult('2026,16/01/2027,Brig,Ayr');

  expect(await Match.all()).toMatchObject([{ season: 2026 }, { season: 2026 }]);
});
