import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { MarketEstimate, ResultChances, ScorelineEstimate } from './estimates.ts';
import { MARKET_IDS } from './markets.ts';
import { Match } from './matches.ts';
import { TypedOdds } from './odds.ts';
import { Count, Id, IdParams, Instant, Pair, Side, text } from './primitives.ts';
import { PastRecord } from './record.ts';

export const INPUT_LIMITS = { maxGoals: 20, minRows: 3, maxRows: 20, nameLength: 60 };

export const ENGINES = ['stat', 'odds'] as const;
export type Engine = (typeof ENGINES)[number];

/** Compare runs both engines, for one unit. */
export const ENGINE_CHOICES = [...ENGINES, 'compare'] as const;
export type EngineChoice = (typeof ENGINE_CHOICES)[number];

export const ODDS_ENGINE_TIER = 'vip';

export function uses(choice: EngineChoice, engine: Engine): boolean {
  return choice === engine || choice === 'compare';
}

export const Goals = v.pipe(Count, v.maxValue(INPUT_LIMITS.maxGoals));
export const TeamName = text(INPUT_LIMITS.nameLength);

/** A side's past matches, newest first. */
const Rows = v.pipe(
  v.array(v.object({ scored: Goals, conceded: Goals })),
  v.maxLength(INPUT_LIMITS.maxRows),
);

const PastMatch = v.object({
  opponent: v.string(),
  atHome: v.boolean(),
  scored: Goals,
  conceded: Goals,
});
export type PastMatch = v.InferOutput<typeof PastMatch>;

const AnalysisInputs = v.object({
  match: Match,
  rows: v.object({ home: v.array(PastMatch), away: v.array(PastMatch) }),
  /** Identifies these rows. Send it back with edited ones. */
  basis: v.string(),
  /** Empty without the Odds engine. */
  odds: TypedOdds,
});
export type AnalysisInputs = v.InferOutput<typeof AnalysisInputs>;

export const getAnalysisInputs = endpoint({
  method: 'get',
  path: '/matches/:id/inputs',
  summary: "A match's prefilled inputs, from earlier dates only",
  access: 'user',
  params: IdParams,
  response: AnalysisInputs,
  errors: ['not_found'],
});

/** The causes of a Statistical forecast, in the order in which they are added. */
export const CAUSES = ['average', 'homeAdvantage', 'homeTeam', 'awayTeam', 'edits'] as const;

export const Headline = v.object({
  engine: v.picklist(ENGINES),
  result: ResultChances,
  expectedGoals: Pair,
  /** The result's chances once each cause has been added to those before it. */
  explanation: v.optional(v.object(v.entriesFromList(CAUSES, ResultChances))),
  /** Sides of which so little is known that the forecast leans on averages. */
  thinHistory: v.array(Side),
});
export type Headline = v.InferOutput<typeof Headline>;

const Forecast = v.object({
  ...Headline.entries,
  /** The Statistical engine's carry the record of past estimates like them, where there are enough. */
  markets: v.array(v.object({ ...MarketEstimate.entries, record: v.optional(PastRecord) })),
  scorelines: v.array(ScorelineEstimate),
});
export type Forecast = v.InferOutput<typeof Forecast>;

const about = {
  id: v.string(),
  createdAt: Instant,
  matchId: v.nullable(v.string()),
  homeName: v.string(),
  awayName: v.string(),
  engine: v.picklist(ENGINE_CHOICES),
  /** `manual` once the user has typed or changed anything. */
  source: v.picklist(['provider', 'manual']),
  sample: v.boolean(),
};

/** What the reader's plan does not include is absent: its markets, and the Odds engine's forecast. */
const Analysis = v.object({
  ...about,
  forecasts: v.array(Forecast),
  lockedMarkets: v.array(v.picklist(MARKET_IDS)),
});
export type Analysis = v.InferOutput<typeof Analysis>;

const AnalysisRequest = v.object({
  /** The same on every retry of one submit. */
  idempotencyKey: v.pipe(
    v.string(),
    v.regex(/^[\w-]{8,64}$/, 'Expected 8 to 64 letters, digits, - or _'),
  ),
  engine: v.optional(v.picklist(ENGINE_CHOICES), 'stat'),
  /** A listed match. Without one, `names` and `rows` describe a match typed in whole. */
  matchId: v.optional(Id),
  names: v.optional(v.object({ home: TeamName, away: TeamName })),
  /** For a listed match, `rows` and `odds` are the prefilled ones unless given. */
  rows: v.optional(v.object({ home: Rows, away: Rows })),
  basis: v.optional(Id),
  odds: v.optional(TypedOdds),
});
export type AnalysisRequest = v.InferOutput<typeof AnalysisRequest>;

export const createAnalysis = endpoint({
  method: 'post',
  path: '/analyses',
  summary: 'Spend one unit of allowance or credit on an analysis. A refusal costs nothing',
  access: 'user',
  body: AnalysisRequest,
  response: Analysis,
  errors: [
    'no_credits',
    'daily_limit',
    'vip_required',
    'not_found',
    'match_cancelled',
    'match_not_rated',
    'key_reused',
    'inputs_outdated',
    'odds_required',
    'odds_incomplete',
    'odds_implausible',
  ],
});

export const getAnalysis = endpoint({
  method: 'get',
  path: '/analyses/:id',
  summary: "Reopen an analysis, free, with what the caller's plan unlocks now",
  access: 'user',
  params: IdParams,
  response: Analysis,
  errors: ['not_found'],
});

const AnalysisSummary = v.object({ ...about, result: v.optional(ResultChances) });
export type AnalysisSummary = v.InferOutput<typeof AnalysisSummary>;

export const listAnalyses = endpoint({
  method: 'get',
  path: '/analyses',
  summary: "The caller's analyses, newest first, a page at a time",
  access: 'user',
  query: v.object({ after: v.optional(Id) }),
  response: v.object({
    analyses: v.array(AnalysisSummary),
    /** The `after` of the next page. */
    next: v.nullable(v.string()),
  }),
  errors: ['not_found'],
});
