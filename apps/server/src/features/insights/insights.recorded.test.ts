import { readFileSync } from 'node:fs';
import { openInsights, PERIODS, SCOPES, TRAITS } from '@fmp/contract/insights';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { hasSharedData, sharedData } from '@fmp/dev/testing/shared-data';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { BATCH_TIMEOUT_MS, connect } from '../../db/connection.ts';
import { importFiles } from '../ingest/import-files.ts';

// England has goal minutes, and Turkey has forfeits.
const FILES = ['E0-2122', 'E0-2223', 'E0-2324', 'T1-2122', 'T1-2223', 'T1-2324'].map((name) =>
  sharedData('football-data', `${name}.csv`),
);
const CHECK_EVERY = 5;

// A skipped file runs no hooks, so nothing would drop its database.
const api = hasSharedData ? await backendForFile() : {};

const readCsv = (path) =>
  Papa.parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data;
const isoDate = (row) => row.Date.split('/').reverse().join('-');
const minutesIn = (cell = '') =>
  cell
    .split(' ')
    .filter(Boolean)
    .map((minute) => Number.parseInt(minute, 10));

/** The files as they lie, read with none of the product's code. */
function readSource() {
  const timelines = new Map(
    readCsv(sharedData('timelines.csv')).map((row) => [row.Date + row.HomeTeam, row]),
  );
  return FILES.flatMap(readCsv)
    .map((row) => {
      const timeline = timelines.get(row.Date + row.HomeTeam);
      const sideOf = (side) => ({
        name: row[`${side}Team`],
        goals: Number(row[`FT${side[0]}G`]),
        atBreak: Number.parseInt(row[`HT${side[0]}G`], 10),
        minutes: minutesIn(timeline?.[`${side}GoalMinutes`]),
      });
      const forfeit = !row.HTHG && !row.HS && ['30', '03'].includes(row.FTHG + row.FTAG);
      return { date: isoDate(row), home: sideOf('Home'), away: sideOf('Away'), forfeit };
    })
    .sort((a, b) => b.date.localeCompare(a.date));
}

/** Imports the files and their goal minutes, and gives each match with its stored id. */
async function store(source) {
  const batch = await connect(api.databaseUrl, BATCH_TIMEOUT_MS);
  const { Match, MatchEvent } = batch.db.orm.public;
  await importFiles(batch.db, FILES);
  const rows = await Match.select('id', 'date').include('home').all();
  const ids = new Map(rows.map(({ id, date, home }) => [date + home.name, id]));
  const matches = source.map((match) => ({ ...match, id: ids.get(match.date + match.home.name) }));
  await MatchEvent.createAndCount(
    matches.flatMap((match) =>
      ['home', 'away']
        .flatMap((side) => match[side].minutes.map((minute) => ({ side, minute })))
        .map((goal, position) => ({ ...goal, position, matchId: match.id, type: 'goal' })),
    ),
  );
  await batch.close();
  return matches;
}

/** Each trait as a pattern of "goals for, goals against, their sum, the result". */
const PATTERNS = {
  won: /W/,
  drawn: /D/,
  lost: /L/,
  unbeaten: /[WD]/,
  winless: /[DL]/,
  scored: /^[1-9]/,
  scoredTwice: /^[2-9]/,
  failedToScore: /^0/,
  conceded: /-[1-9]/,
  concededTwice: /-[2-9]/,
  cleanSheet: /-0/,
  bothScored: /[1-9]-[1-9]/,
  highScoring: /=([3-9]|\d\d) /,
  lowScoring: /=[0-2] /,
};
const IN_PERIOD = {
  early: ({ minutes }) => minutes.filter((minute) => minute < 16).length,
  late: ({ minutes }) => minutes.filter((minute) => minute >= 76).length,
  beforeBreak: ({ goals, atBreak }) => goals && atBreak,
  afterBreak: ({ goals, atBreak }) => goals && goals - atBreak,
};

/** What a fan with the results in front of them would count, on reading the note. */
function recount(note, match, matches) {
  const club = match[note.side].name;
  const rival = match[note.side === 'home' ? 'away' : 'home'].name;
  const past = matches
    .filter(({ date, forfeit }) => date < match.date && !forfeit)
    .flatMap(({ date, home, away }) => {
      if (home.name === club) return { date, at: 'home', us: home, them: away };
      return away.name === club ? { date, at: 'away', us: away, them: home } : [];
    });
  const meetings = past.filter(({ them }) => them.name === rival);
  const sample = { all: past, meetings }[note.scope] ?? past.filter(({ at }) => at === note.scope);
  const latest = sample.slice(0, note.total ?? note.played);
  const matching = (trait) =>
    latest.filter(({ us: { goals: us }, them: { goals: them } }) =>
      PATTERNS[trait].test(`${us}-${them}=${us + them} ${'LDW'[Math.sign(us - them) + 1]}`),
    ).length;

  if (note.kind === 'trend') return { count: matching(note.trait), total: latest.length };
  if (note.kind === 'record') {
    return {
      played: latest.length,
      won: matching('won'),
      drawn: matching('drawn'),
      lost: matching('lost'),
      scored: latest.reduce((goals, { us }) => goals + us.goals, 0),
      conceded: latest.reduce((goals, { them }) => goals + them.goals, 0),
    };
  }
  if (note.kind === 'lastMeeting') {
    const [{ date, us, them }] = meetings;
    return { date, scored: us.goals, conceded: them.goals };
  }
  const goals = { count: 0, total: 0 };
  for (const { us, them } of past) {
    if (goals.total >= note.total) break;
    const scorers = note.goals === 'scored' ? us : them;
    goals.count += IN_PERIOD[note.period](scorers);
    goals.total += scorers.goals;
  }
  return goals;
}

describe.skipIf(!hasSharedData)('on real matches', () => {
  test('every number agrees with an independent count', { timeout: 300_000 }, async () => {
    const matches = await store(readSource());
    const user = await api.signIn({ plan: 'premium' });
    const told = new Set();

    for (const match of matches.filter((_, index) => index % CHECK_EVERY === 0)) {
      const { standouts, background } = await user.call(openInsights, { params: { id: match.id } });
      for (const note of [...standouts, ...background]) {
        expect(note, `${match.date} ${match.home.name}`).toMatchObject(
          recount(note, match, matches),
        );
        told.add(note.kind).add(note.scope).add(note.trait).add(note.period);
      }
    }

    expect([...told]).toEqual(
      expect.arrayContaining(['record', 'lastMeeting', ...SCOPES, ...TRAITS, ...PERIODS]),
    );
  });
});
