import { MatchStatus } from '@fmp/contract/matches';
import { CalendarDate, Count, Id, text } from '@fmp/contract/primitives';
import * as v from 'valibot';
import { countryCode } from '../country-code.ts';
import type { MatchRecord, Source } from '../match-record.ts';
import { seasonOn } from './calendar.ts';
import { MAX_COUNT, MAX_NAME_LENGTH, type MatchFile } from './match-file.ts';

const SOURCE: Source = { name: 'json', kind: 'file', sample: false, keysAreIds: true };

const Name = text(MAX_NAME_LENGTH);
const Season = v.pipe(Count, v.minValue(1900), v.maxValue(2099));
const Minutes = v.pipe(Count, v.maxValue(150));
const Amount = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_COUNT));
const Whole = v.pipe(Amount, v.integer());
const Price = v.pipe(v.number(), v.finite(), v.gtValue(1));

/** Null means the same as leaving it out. */
function optional<Value>(schema: v.GenericSchema<unknown, Value>) {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );
}

const Counts = optional(v.strictTuple([Whole, Whole]));

const Kickoff = v.pipe(
  v.string(),
  v.check(
    (moment) =>
      /^.{10}([T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d))?$/.test(moment) &&
      v.is(CalendarDate, moment.slice(0, 10)) &&
      !Number.isNaN(Date.parse(moment)),
    'Expected a date, or a time with its offset such as 2026-03-14T19:00:00Z',
  ),
);

const Match = v.pipe(
  v.object({
    id: optional(Id),
    league: Id,
    season: optional(Season),
    home: Id,
    away: Id,
    kickoffAt: Kickoff,
    status: MatchStatus,
    minute: optional(Minutes),
    added: optional(Minutes),
    score: v.nullish(
      v.object({ now: Counts, ht: Counts, ft: Counts, et: Counts, shootOut: Counts }),
      {},
    ),
    neutral: optional(v.boolean()),
    xg: optional(v.strictTuple([Amount, Amount])),
    shots: Counts,
    shotsOnTarget: Counts,
    redCards: Counts,
    odds: optional(
      v.object({
        result: v.strictTuple([Price, Price, Price]),
        total: optional(v.strictTuple([Price, Price])),
      }),
    ),
  }),
  v.check(({ home, away }) => home !== away, 'One club is on both sides'),
  v.check(
    ({ status, score }) => status !== 'ft' || Boolean(score.ft),
    'A finished match needs score.ft',
  ),
  v.check(
    ({ score: { ht, ft } }) => !ht || !ft || (ht[0] <= ft[0] && ht[1] <= ft[1]),
    'A side has more goals at half-time than at full time',
  ),
);
type Match = v.InferOutput<typeof Match>;

const Lists = v.object({
  leagues: v.nullish(
    v.array(
      v.object({ id: Id, name: Name, country: v.nullish(Name, 'world'), season: optional(Season) }),
    ),
    [],
  ),
  teams: v.nullish(v.array(v.object({ id: Id, name: Name })), []),
  matches: v.nullish(v.array(Match), []),
});

function listsIn(body: object): v.InferOutput<typeof Lists> {
  const config = { abortEarly: true };
  if (Object.keys(Lists.entries).some((name) => name in body)) return v.parse(Lists, body, config);
  const matches = Array.isArray(body)
    ? v.parse(v.array(Match), body, config)
    : [v.parse(Match, body, config)];
  return { leagues: [], teams: [], matches };
}

/** By how many matches each league plays more in midsummer than in midwinter. */
function summerLeads(matches: Match[]): Map<string, number> {
  const balance = new Map<string, number>();
  for (const { league, kickoffAt } of matches) {
    const month = Number(kickoffAt.slice(5, 7));
    const vote = Number(month === 6 || month === 7) - Number(month === 12 || month === 1);
    balance.set(league, (balance.get(league) ?? 0) + vote);
  }
  return balance;
}

/** Only the clock and scores that fit the status. */
function stateOf({
  status,
  minute,
  added,
  score,
}: Match): Pick<MatchRecord, 'minute' | 'added' | 'score'> {
  if (status === 'live' || status === 'ht') {
    const ft = (minute ?? 0) > 90 ? score.ft : undefined;
    return { minute, added, score: { ...score, ft, now: score.now ?? score.ft ?? score.ht } };
  }
  const final = status === 'ft' ? { ...score, now: score.et ?? score.ft } : {};
  return { minute: undefined, added: undefined, score: final };
}

/** Reads lists of leagues, teams and matches, or bare match records. Throws a ValiError. */
export function readJsonRecords(body: object): MatchFile {
  const lists = listsIn(body);
  const teams = new Map(lists.teams.map(({ id, name }) => [id, { key: id, name }]));
  // A league with no season of its own moves on to that of its matches.
  const leagues = new Map(
    lists.leagues.map(({ id, name, country, season }) => [
      id,
      { key: id, name, country: countryCode(country), season: season ?? 0 },
    ]),
  );
  const leads = summerLeads(lists.matches);
  const bare = (key: string) => ({ key, name: key, bare: true }) as const;

  const records = lists.matches.map(({ id, ...match }): MatchRecord => {
    const league = leagues.get(match.league) ?? {
      ...bare(match.league),
      country: 'world',
      season: 0,
    };
    const timeKnown = match.kickoffAt.length > 10;
    const kickoffAt = new Date(timeKnown ? match.kickoffAt : `${match.kickoffAt}T12:00Z`);
    const date = kickoffAt.toISOString().slice(0, 10);
    const [year, lead] = [kickoffAt.getUTCFullYear(), leads.get(league.key) ?? 0];
    const byCalendarYear = lead === 0 ? league.season === year : lead > 0;
    const season = byCalendarYear ? year : seasonOn(date, league.country);
    return {
      ...match,
      ...stateOf(match),
      key: id,
      league,
      season: match.season ?? season,
      home: teams.get(match.home) ?? bare(match.home),
      away: teams.get(match.away) ?? bare(match.away),
      kickoffAt,
      timeKnown,
      date,
    };
  });
  return {
    source: SOURCE,
    records,
    leagues: [...leagues.values()],
    teams: [...teams.values()],
    notes: [],
  };
}
