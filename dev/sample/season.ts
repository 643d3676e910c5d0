import { isSendingOff } from '@fmp/contract/match-detail';
import type { Absence } from '@fmp/contract/match-facts';
import type { Odds } from '@fmp/contract/odds';
import { SIDES, type Side } from '@fmp/contract/primitives';
import { LRUCache } from 'lru-cache';
import { type Fixture, fixturesOf, seasonAt } from './calendar.ts';
import { type Player, squadOf } from './clubs.ts';
import { type Club, LEAGUES, leagueByKey, type SampleLeague } from './leagues.ts';
import { type Play, playMatch } from './play.ts';
import { Random } from './random.ts';
import { isOutfield, type Selection, selectTeam } from './selection.ts';
import { expectedGoals, oddsOf } from './strength.ts';

const AILMENTS = ['ankle', 'calf', 'groin', 'hamstring', 'knee', 'muscle', 'illness'] as const;
const BLACKOUT_MINUTES = 12;

export interface SampleMatch extends Fixture {
  odds: Odds;
  absences: Absence[];
  lineups: Record<Side, Selection>;
  play: Play;
  /** Minutes in which the feed sends no statistics, which leaves a gap in pressure. */
  blackout?: { from: number; until: number };
}

/** What a club carries from one match to the next. */
interface DressingRoom {
  squad: Player[];
  out: { player: string; reason: Absence['reason']; matchesLeft: number }[];
}

function available({ squad, out }: DressingRoom): Player[] {
  return squad.filter(({ name }) => !out.some(({ player }) => player === name));
}

function afterMatch(room: DressingRoom, sentOff: string[], random: Random): void {
  room.out = [
    ...room.out
      .map((absence) => ({ ...absence, matchesLeft: absence.matchesLeft - 1 }))
      .filter(({ matchesLeft }) => matchesLeft > 0),
    ...sentOff.map((player) => ({ player, reason: 'redCard' as const, matchesLeft: 1 })),
  ];
  if (random.chance(0.5)) {
    room.out.push({
      player: random.pick(available(room).filter(isOutfield)).name,
      reason: random.pick(AILMENTS),
      matchesLeft: random.integer(2, 5),
    });
  }
}

function playFixture(fixture: Fixture, rooms: Record<Side, DressingRoom>): SampleMatch {
  const random = new Random('match', fixture.key);
  const lineups = {
    home: selectTeam(available(rooms.home), random),
    away: selectTeam(available(rooms.away), random),
  };
  const absences = SIDES.flatMap((side) =>
    rooms[side].out.map(({ player, reason, matchesLeft }) => ({
      side,
      player,
      reason,
      doubtful: matchesLeft === 1 && reason !== 'redCard',
    })),
  );
  const play = playMatch(expectedGoals(fixture), lineups, random);
  for (const side of SIDES) {
    const sentOff = play.incidents.flatMap(({ event }) =>
      event.side === side && isSendingOff(event) ? (event.player ?? []) : [],
    );
    afterMatch(rooms[side], sentOff, random);
  }
  const from = random.integer(10, 28);
  const blackout = random.chance(0.25) ? { from, until: from + BLACKOUT_MINUTES } : undefined;
  return { ...fixture, odds: oddsOf(fixture), absences, lineups, play, blackout };
}

function playSeason(league: SampleLeague, season: number): SampleMatch[] {
  const rooms = new Map<Club, DressingRoom>();
  function roomOf(club: Club): DressingRoom {
    const room = rooms.get(club) ?? { squad: squadOf(club, season), out: [] };
    rooms.set(club, room);
    return room;
  }
  return fixturesOf(league, season).map((fixture) =>
    playFixture(fixture, { home: roomOf(fixture.home), away: roomOf(fixture.away) }),
  );
}

const played = new LRUCache<string, SampleMatch[]>({ max: 30 });

/** A whole season with its future, in order of kick-off. */
export function matchesOf(league: SampleLeague, season: number): SampleMatch[] {
  const key = `${league.key}-${season}`;
  const matches = played.get(key) ?? playSeason(league, season);
  played.set(key, matches);
  return matches;
}

export function matchByKey(key: string): SampleMatch {
  const [league = '', season] = key.split('-');
  const found = matchesOf(leagueByKey(league), Number(season)).find((match) => match.key === key);
  if (!found) throw new RangeError(`The sample world has no "${key}"`);
  return found;
}

/** Every league's matches that kick off, or were first meant to, between two moments. */
export function matchesBetween(from: number, to: number): SampleMatch[] {
  const matches: SampleMatch[] = [];
  for (const league of LEAGUES) {
    for (let season = seasonAt(league, from); season <= seasonAt(league, to); season++) {
      matches.push(...matchesOf(league, season));
    }
  }
  const isWithin = (time?: number): boolean => time !== undefined && time > from && time <= to;
  return matches
    .filter(({ kickoff, postponedFrom }) => isWithin(kickoff) || isWithin(postponedFrom))
    .sort((a, b) => a.kickoff - b.kickoff);
}
