import { DAY, MINUTE } from '@fmp/server/features/feed/timing';
import { type Club, LEAGUES, type SampleLeague } from './leagues.ts';
import { cyclic, Random } from './random.ts';

const QUARTER_HOUR = 15 * MINUTE;

/**
 * To be always in play and still load in seconds, a season lasts a month: a few days' rest, a round
 * a day, and a day for postponed matches. Seasons are numbered like years, and run ahead of them.
 */
const REST_DAYS = 3;
const ROUNDS = 26;
const SEASON_DAYS = REST_DAYS + ROUNDS + 1;
const ANCHOR = { season: 2026, day: Date.parse('2026-12-15') / DAY };

/** Of a round's seven matches, these keep the day filled. Only the seventh is ever postponed. */
const SPREAD_MATCHES = 6;
const ROUNDS_WITH_POSTPONEMENT = [2, 6, 11, 16, 21];

export interface Fixture {
  key: string;
  league: SampleLeague;
  season: number;
  home: Club;
  away: Club;
  kickoff: number;
  /** The kick-off first planned, if the match was put off. */
  postponedFrom?: number;
}

export const isoDate = (time: number): string => new Date(time).toISOString().slice(0, 10);

/** Staggered, so that no two leagues rest at once. */
function firstDay(league: SampleLeague, season: number): number {
  const stagger = LEAGUES.indexOf(league) * (SEASON_DAYS - ROUNDS);
  return ANCHOR.day + stagger + (season - ANCHOR.season) * SEASON_DAYS;
}

export function seasonStart(league: SampleLeague, season: number): number {
  return firstDay(league, season) * DAY;
}

export function seasonAt(league: SampleLeague, time: number): number {
  return Math.floor((time - seasonStart(league, 0)) / (SEASON_DAYS * DAY));
}

function hasRoundOn(league: SampleLeague, day: number): boolean {
  const round = day - firstDay(league, seasonAt(league, day * DAY)) - REST_DAYS;
  return round >= 0 && round < ROUNDS;
}

/** The day's leagues take turns around the clock, which leaves an hour at most between kick-offs. */
function kickoffOf(league: SampleLeague, day: number, turn: number): number {
  const playing = LEAGUES.filter((other) => hasRoundOn(other, day));
  const slot = turn * playing.length + playing.indexOf(league);
  const time = day * DAY + (slot * DAY) / (playing.length * SPREAD_MATCHES);
  return time - (time % QUARTER_HOUR);
}

/** The circle method. A lap has an odd number of rounds, so the second swaps every venue. */
function pairings(clubs: Club[], round: number): Pick<Fixture, 'home' | 'away'>[] {
  const circle = clubs.slice(1);
  const pivot = (round * clubs.length) / 2;
  return Array.from({ length: clubs.length / 2 }, (_, index) => {
    const one = index === 0 ? cyclic(clubs, 0) : cyclic(circle, pivot + index);
    const other = cyclic(circle, pivot - index);
    return round % 2 === 0 ? { home: one, away: other } : { home: other, away: one };
  });
}

/** In the order in which they are played. */
export function fixturesOf(league: SampleLeague, season: number): Fixture[] {
  const random = new Random('fixtures', league.key, season);
  const clubs = random.shuffle(league.clubs);
  const openingDay = firstDay(league, season) + REST_DAYS;
  const spareEvening = (openingDay + ROUNDS + 0.75) * DAY;
  const freeOnSpareDay = new Set(clubs);
  const fixtures: Fixture[] = [];

  for (let round = 0; round < ROUNDS; round++) {
    for (const [index, { home, away }] of random.shuffle(pairings(clubs, round)).entries()) {
      const extra = index >= SPREAD_MATCHES;
      const turn = extra ? random.integer(SPREAD_MATCHES / 2, SPREAD_MATCHES - 1) : index;
      const kickoff = kickoffOf(league, openingDay + round, turn);
      const key = [league.key, season, fixtures.length].join('-');
      const fixture = { key, league, season, home, away, kickoff };
      const canWait = extra && freeOnSpareDay.has(home) && freeOnSpareDay.has(away);
      if (canWait && ROUNDS_WITH_POSTPONEMENT.includes(round)) {
        freeOnSpareDay.delete(home);
        freeOnSpareDay.delete(away);
        fixtures.push({ ...fixture, kickoff: spareEvening, postponedFrom: kickoff });
      } else {
        fixtures.push(fixture);
      }
    }
  }
  return fixtures.sort((a, b) => a.kickoff - b.kickoff);
}
