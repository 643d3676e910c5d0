import type { MarketId } from '@fmp/contract/markets';
import { winningOutcomes } from '@fmp/model/markets/rules';
import type { Row } from '../../db/database.ts';
import { pair } from '../matches/match-view.ts';

const MISSING_SCORE_TIMEOUT_MS = 48 * 3_600_000;

type Prediction = Pick<Row<'PublishedPrediction'>, 'market' | 'line' | 'outcome'>;
type Verdict = Pick<Row<'PublishedPrediction'>, 'settled' | 'winners'>;
type PublicationColumn =
  'matchId' | 'date' | 'homeTeamId' | 'awayTeamId' | 'kickoffAt' | 'publishedAt';

export interface Publication extends Pick<Row<'Publication'>, PublicationColumn> {
  match: Row<'Match'>;
  predictions: Prediction[];
}

const PENDING: Verdict = { settled: 'pending', winners: [] };
const VOID: Verdict = { settled: 'void', winners: [] };

/** Whether the match is still the one that was predicted, and was predicted in time. */
function stands({ match, date, homeTeamId, awayTeamId, publishedAt }: Publication): boolean {
  if (match.status === 'postponed' || match.status === 'cancelled' || match.forfeit) return false;
  const sameSides = match.homeTeamId === homeTeamId && match.awayTeamId === awayTeamId;
  return sameSides && match.date === date && publishedAt < match.kickoffAt;
}

/** While a finished match lacks its half-time or full-time score: when the wait for it ends. */
export function heldUntil(match: Row<'Match'>, now: Date): Date | null {
  const deadline = new Date(match.kickoffAt.getTime() + MISSING_SCORE_TIMEOUT_MS);
  const isScoreMissing = match.htHome === null || match.ftHome === null;
  return match.status === 'ft' && isScoreMissing && now < deadline ? deadline : null;
}

/** Depends on the match as it stands and on no earlier verdict, so a correction counts once. */
export function verdictOn(prediction: Prediction, publication: Publication, now: Date): Verdict {
  if (!stands(publication)) return VOID;
  const { match } = publication;
  if (match.status !== 'ft') return PENDING;

  const { market, line, outcome } = prediction;
  const ft = pair(match.ftHome, match.ftAway);
  const ht = pair(match.htHome, match.htAway);
  const winners: string[] | undefined = ft && winningOutcomes(market as MarketId, line, { ft, ht });
  if (!winners) return heldUntil(match, now) ? PENDING : VOID;
  return { settled: winners.includes(outcome) ? 'hit' : 'miss', winners };
}
