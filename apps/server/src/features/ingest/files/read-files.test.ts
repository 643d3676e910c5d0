import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { folderOf } from '@fmp/dev/testing/match-records';
import { expect, test } from 'vitest';
import { findMatchFiles, readMatchFiles } from './read-files.ts';

const csv = (home) => `Div,Date,HomeTeam,AwayTeam\nT1,25/05/2025,${home},Brig\n`;
const LIVE = {
  id: 'm_9012',
  league: 'l_39',
  home: 't_11',
  away: 't_22',
  kickoffAt: '2026-03-14T19:00:00Z',
  status: 'live',
  minute: 57,
  score: { ht: [1, 0], ft: null },
  xg: [1.42, 0.61],
};
const none = { home: null, away: null };
const FIXTURE = {
  fixture: { id: 7, timestamp: 1773514800, status: { short: 'FT', elapsed: 90 } },
  league: { id: 39, name: 'Top League', country: 'England', season: 2025 },
  teams: { home: { id: 1, name: 'Ayr' }, away: { id: 2, name: 'Brig' } },
  goals: { home: 2, away: 1 },
  score: { halftime: none, fulltime: { home: 2, away: 1 }, extratime: none, penalty: none },
};
const json = (value) => JSON.stringify(value, null, 2);
const reply = (rest) => json({ get: 'fixtures', errors: [], response: [], ...rest });

async function read(content, options) {
  const { files, refusals } = await readMatchFiles(
    [join(folderOf({ file: content }), 'file')],
    options,
  );
  return { ...files[0], refusal: refusals[0] };
}

test('a folder gives its CSV and JSON files at any depth, in order and once each', () => {
  const folder = folderOf({ 'b.CSV': '', 'a/c.json': '', 'notes.md': '', '._b.csv': '' });
  expect(findMatchFiles([folder, join(folder, 'b.CSV')])).toEqual([
    join(folder, 'a/c.json'),
    join(folder, 'b.CSV'),
  ]);
});

test.each([
  ['Alavés', Buffer.from(`\uFEFF${csv('Alavés')}`), undefined],
  ['Alavés', Buffer.from(`\uFEFF${csv('Alavés')}`, 'utf16le'), undefined],
  ['Alavés', Buffer.from(csv('Alavés'), 'latin1'), undefined],
  ['Işık', Buffer.from(csv('Iþýk'), 'latin1'), 'windows-1254'],
])('%s is read from its bytes', async (name, bytes, encoding) => {
  expect((await read(bytes, { encoding })).records[0].home.name).toBe(name);
});

test('a live record with no running score shows its half-time one', async () => {
  expect((await read(json(LIVE))).records).toMatchObject([
    {
      key: 'm_9012',
      season: 2025,
      home: { key: 't_11', bare: true },
      minute: 57,
      score: { now: [1, 0], ht: [1, 0] },
      xg: [1.42, 0.61],
    },
  ]);
});

test('records of a league that plays through the summer get calendar years for seasons', async () => {
  const seasons = async (...dates) =>
    (await read(json(dates.map((kickoffAt) => ({ ...LIVE, kickoffAt }))))).records.map(
      ({ season }) => season,
    );
  expect(await seasons('2025-04-05', '2025-07-05', '2025-10-05')).toEqual([2025, 2025, 2025]);
  expect(await seasons('2025-01-05', '2025-04-05', '2025-10-05')).toEqual([2024, 2024, 2025]);
});

test('a saved reply is read under the keys of the feed', async () => {
  expect(await read(reply({ response: [FIXTURE] }))).toMatchObject({
    source: { name: 'api-football', saved: true },
    records: [{ key: '7', league: { country: 'GB-ENG' }, score: { ft: [2, 1] } }],
  });
});

test.each([
  ['file: it is empty', ' \n'],
  ['line 1: it is an HTML page', '<!DOCTYPE html>'],
  ['Save it as CSV', 'PK\x03\x04'],
  ['line 1: no header', 'Name,Age\nAda,36'],
  ['line 3: the line has over', csv('Ayr') + ','.repeat(60_000)],
  ['lines. Split it', csv('Ayr') + '\n'.repeat(500_000)],
  ['nested over 32 levels', '['.repeat(100_000)],
  ['line 2: it is not valid JSON (comma expected)', '[1\n2]'],
  [
    'line 7: 0.kickoffAt: Expected a date, or a time with its offset',
    json([{ ...LIVE, kickoffAt: '2026-03-14T19:00' }]),
  ],
  ['line 3: matches.0.away is missing', json({ matches: [{ ...LIVE, away: undefined }] })],
  ['A finished match needs score.ft', json({ ...LIVE, status: 'ft' })],
  [
    'line 3: API-Football answered {"token":"Missing key"}',
    reply({ errors: { token: 'Missing key' } }),
  ],
  ['reply to "standings"', reply({ get: 'standings' })],
  ['response.1.teams is missing', reply({ response: [FIXTURE, { ...FIXTURE, teams: undefined }] })],
])('a refusal says "%s"', async (cause, content) => {
  expect(await read(content)).toEqual({ refusal: expect.stringContaining(cause) });
});

test('a missing path, an empty folder and an oversized file are refused while the rest is read', async () => {
  const folder = folderOf({ 'big.csv': '', 'good.csv': csv('Ayr') });
  truncateSync(join(folder, 'big.csv'), 51 * 2 ** 20);
  const { files, refusals } = await readMatchFiles([join(folder, 'lost'), folderOf({}), folder]);
  expect(files).toHaveLength(1);
  expect(refusals).toEqual(
    ['lost: no such file', 'no CSV or JSON file', 'big.csv: it is larger than 50 MB'].map((cause) =>
      expect.stringContaining(cause),
    ),
  );
});
