import {
  type Analysis,
  createAnalysis,
  getAnalysis,
  getAnalysisInputs,
  type Headline,
  listAnalyses,
  ODDS_ENGINE_TIER,
} from '@fmp/contract/analyses';
import { MARKET_IDS, MARKETS } from '@fmp/contract/markets';
import { type PlanId, unlocks } from '@fmp/contract/plans';
import { found } from '../../http/api-error.ts';
import { type Route, route } from '../../http/route.ts';
import type { UserServices } from '../account/locked-user.ts';
import { createTrackRecord } from '../predictions/track-record.ts';
import { findAnalysis, pageOfAnalyses, type WholeAnalysis } from './stored-analyses.ts';
import { createSubjectReader } from './subject.ts';
import { createSubmit } from './submit.ts';

function openTo(plan: PlanId): (headline: Headline) => boolean {
  return ({ engine }) => engine === 'stat' || unlocks(plan, ODDS_ENGINE_TIER);
}

export function analysisRoutes(services: UserServices): Route[] {
  const { db } = services;
  const readSubject = createSubjectReader(services);
  const readTrackRecord = createTrackRecord(services);
  const submit = createSubmit(services, readSubject);

  /** Locks apply on reading, so an upgrade opens old results. No locked number is ever sent. */
  async function shownTo(plan: PlanId, analysis: WholeAnalysis): Promise<Analysis> {
    const lockedMarkets = MARKET_IDS.filter((market) => !unlocks(plan, MARKETS[market].tier));
    const recordOf = await readTrackRecord(analysis.sample);
    const forecasts = analysis.forecasts.filter(openTo(plan)).map((forecast) => ({
      ...forecast,
      markets: forecast.markets
        .filter(({ market }) => !lockedMarkets.includes(market))
        .map((estimate) => ({
          market: estimate.market,
          line: estimate.line,
          chances: estimate.chances,
          record: forecast.engine === 'stat' ? recordOf(estimate) : undefined,
        })),
    }));
    return { ...analysis, forecasts, lockedMarkets };
  }

  return [
    route(createAnalysis, async ({ caller, body, deadline }) =>
      shownTo(caller.plan, await submit(caller, body, deadline)),
    ),
    route(getAnalysis, async ({ caller, params }) => {
      const { analysis } = found(await findAnalysis(db, caller.userId, params.id));
      return shownTo(caller.plan, analysis);
    }),
    route(getAnalysisInputs, async ({ caller, params }) => {
      const { inputs } = await readSubject(params.id);
      return unlocks(caller.plan, ODDS_ENGINE_TIER) ? inputs : { ...inputs, odds: {} };
    }),
    route(listAnalyses, async ({ caller, query }) => {
      const { analyses, next } = await pageOfAnalyses(db, caller.userId, query.after);
      return {
        analyses: analyses.map(({ headlines, ...about }) => ({
          ...about,
          result: headlines.find(openTo(caller.plan))?.result,
        })),
        next,
      };
    }),
  ];
}
