import type { MatchEvent } from '@fmp/contract/match-facts';
import { type Pair, SIDES } from '@fmp/contract/primitives';
import * as v from 'valibot';
import { countryCode } from '../../features/ingest/country-code.ts';
import type { FeedMatch } from '../../ports/feed.ts';
import { FixtureEvent, toEvents } from './events.ts';
import { TeamLineup, toLineups } from './lineups.ts';
import { Goals, Periods, Status, toState } from './score.ts';
import { TeamStatistics, toStatistics } from './statistics.ts';
import { Key, maybe, readRows, Team, Text, type Warn, Year } from './values.ts';

const YEAR_2100 = 4_102_444_800;

/** Read row by row, so that a fault in one never costs the score. */
const Block = maybe(v.array(v.unknown()));

const Fixture = v.object({
  fixture: v.object({
    id: Key,
    timestamp: v.pipe(v.number(), v.minValue(1), v.ltValue(YEAR_2100)),
    status: Status,
  }),
  league: v.object({ id: Key, name: Text, country: Text, season: Year }),
  teams: v.pipe(
    v.object({ home: Team, away: Team }),
    v.check(({ home, away }) => home.key !== away.key, 'A club cannot play itself'),
  ),
  goals: Goals,
  score: Periods,
  events: Block,
  lineups: Block,
  statistics: Block,
});

function sendingsOff(events: MatchEvent[]): Pair {
  const cards = events.filter(({ type, detail }) => type === 'card' && detail !== 'yellow');
  return SIDES.map((side) => cards.filter((card) => card.side === side).length) as Pair;
}

/** One row of a `fixtures` reply as a record. Throws a ValiError if it cannot be read. */
export function readFixture(row: unknown, warn: Warn): FeedMatch {
  const { fixture, league, teams, goals, score, ...blocks } = v.parse(Fixture, row);
  const warnOf = (part: string) => (problem: string) =>
    warn(`Fixture ${fixture.id}, ${part}: ${problem}`);
  const bySide = <Row extends { team: { id: string } }>(rows: Row[]) =>
    SIDES.map((side) => rows.find(({ team }) => team.id === teams[side].key));
  const readBlock = <Row>(name: keyof typeof blocks, schema: v.GenericSchema<unknown, Row>) =>
    readRows(blocks[name] ?? [], v.parser(schema), warnOf(name));

  const state = toState(fixture.status, goals, score);
  if (!state.status) warnOf('status')(`Unknown code ${fixture.status.short}`);

  const lineups = readBlock('lineups', TeamLineup);
  const statistics = toStatistics(...bySide(readBlock('statistics', TeamStatistics)));
  const events = blocks.events
    ? toEvents(
        { events: readBlock('events', FixtureEvent), lineups },
        { ...teams, ...state },
        warnOf('events'),
      )
    : undefined;
  // The live list has events but no statistics, so in play the events alone are counted.
  const counted = events && (events.length > 0 || state.minute) ? sendingsOff(events) : undefined;
  const kickoffAt = new Date(fixture.timestamp * 1000);

  return {
    key: fixture.id,
    league: { key: league.id, name: league.name, country: countryCode(league.country) },
    season: league.season,
    ...teams,
    kickoffAt,
    timeKnown: fixture.status.short !== 'TBD',
    date: kickoffAt.toISOString().slice(0, 10),
    ...state,
    xg: statistics?.xg,
    shots: statistics?.shots,
    shotsOnTarget: statistics?.shotsOnTarget,
    redCards: state.status === 'ft' ? (statistics?.redCards ?? counted) : counted,
    events,
    lineups: toLineups(...bySide(lineups)),
    statistics,
  };
}
