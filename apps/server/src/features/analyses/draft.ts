import {
  type AnalysisRequest,
  ENGINES,
  type Engine,
  type Forecast,
  INPUT_LIMITS,
  uses,
} from '@fmp/contract/analyses';
import type { TypedOdds } from '@fmp/contract/odds';
import { type Pair, SIDES, type Side } from '@fmp/contract/primitives';
import { type FormRow, typedPreMatch } from '@fmp/model/forecast/rows';
import type { Row } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getUneditedForecast, oddsForecast, statisticalForecast } from './engines.ts';
import type { Subject } from './subject.ts';

type About =
  'matchId' | 'homeTeamId' | 'awayTeamId' | 'homeName' | 'awayName' | 'source' | 'sample';

/** An analysis that has been worked out, and not yet paid for. */
export interface Draft extends Pick<Row<'Analysis'>, About> {
  forecasts: Forecast[];
}

function run(request: AnalysisRequest, engines: Record<Engine, () => Forecast>): Forecast[] {
  return ENGINES.filter((engine) => uses(request.engine, engine)).map((engine) =>
    engines[engine](),
  );
}

function requireRows(side: Side, rows: FormRow[], atLeast: number): void {
  if (rows.length >= atLeast) return;
  throw new ApiError('invalid_request', {
    field: `body.rows.${side}`,
    detail: `Expected at least ${atLeast} past matches`,
  });
}

function sameRows(a: FormRow[], b: FormRow[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ scored, conceded }, at) => scored === b[at]?.scored && conceded === b[at].conceded)
  );
}

function sameOdds(a: TypedOdds, b: TypedOdds): boolean {
  return Object.entries(a).every(([outcome, price]) => price === b[outcome as keyof TypedOdds]);
}

export function draftListed(
  request: AnalysisRequest,
  { inputs, sample, preMatch }: Subject,
): Draft {
  const { match } = inputs;
  const { rows = inputs.rows, odds = inputs.odds, basis = inputs.basis } = request;
  if (match.status === 'cancelled') throw new ApiError('match_cancelled');
  // Against newer rows, the ones that the user left alone would look like edits.
  if (basis !== inputs.basis) throw new ApiError('inputs_outdated');

  const edited = SIDES.filter(
    (side) => uses(request.engine, 'stat') && !sameRows(inputs.rows[side], rows[side]),
  );
  for (const side of edited)
    requireRows(side, rows[side], Math.max(INPUT_LIMITS.minRows, inputs.rows[side].length));
  const hasOwnOdds = uses(request.engine, 'odds') && !sameOdds(inputs.odds, odds);

  return {
    matchId: match.id,
    homeTeamId: match.home.id,
    awayTeamId: match.away.id,
    homeName: match.home.name,
    awayName: match.away.name,
    source: edited.length > 0 || hasOwnOdds ? 'manual' : 'provider',
    sample,
    forecasts: run(request, {
      stat() {
        if (!preMatch) throw new ApiError('match_not_rated');
        if (edited.length === 0) return getUneditedForecast(preMatch);
        return statisticalForecast(preMatch, {
          home: { stored: inputs.rows.home, typed: rows.home },
          away: { stored: inputs.rows.away, typed: rows.away },
        });
      },
      odds: () => oddsForecast(odds),
    }),
  };
}

export function draftTyped(request: AnalysisRequest, averages?: Pair): Draft {
  const { names, rows = { home: [], away: [] }, odds = {} } = request;
  if (!names)
    throw new ApiError('invalid_request', {
      field: 'body.matchId',
      detail: 'Expected matchId or names',
    });

  return {
    matchId: null,
    homeTeamId: null,
    awayTeamId: null,
    homeName: names.home,
    awayName: names.away,
    source: 'manual',
    sample: false,
    forecasts: run(request, {
      stat() {
        for (const side of SIDES) requireRows(side, rows[side], INPUT_LIMITS.minRows);
        return statisticalForecast(typedPreMatch(rows, averages));
      },
      odds: () => oddsForecast(odds),
    }),
  };
}
