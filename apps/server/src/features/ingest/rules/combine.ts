import type { Score } from '@fmp/contract/matches';
import type { Pair } from '@fmp/contract/primitives';
import type { KeyedMatch, Source } from '../match-record.ts';
import { isUnplayed } from './same-match.ts';

const AUTHORITY = { file: 0, savedReply: 1, liveFeed: 2 };

export function authorityOf({ kind, saved }: Source): number {
  if (kind === 'file') return AUTHORITY.file;
  return saved ? AUTHORITY.savedReply : AUTHORITY.liveFeed;
}

/** What is said of a match, and how far its source is trusted. */
export interface Account<Match extends KeyedMatch = KeyedMatch> {
  match: Match;
  authority: number;
}

/** How far play has got. */
export function progress({ status, score, minute = 0, added = 0 }: KeyedMatch): number {
  if (status === 'ft') return score.ft ? Number.POSITIVE_INFINITY : Number.MAX_VALUE;
  if (status === 'ht') return 45.9;
  return status === 'live' ? minute + added / 100 : -1;
}

function supersedes(incoming: Account, known: Account): boolean {
  if (incoming.match.status === 'scheduled' && known.match.status === 'ft') return false;
  if (incoming.authority === AUTHORITY.liveFeed) return true;
  // Anything read from a file may be old, so it never winds a match back.
  if (incoming.authority < known.authority) {
    const settled = known.match.status === 'ft' || known.match.status === 'cancelled';
    return incoming.match.status === 'ft' && !settled;
  }
  const calledOff = incoming.match.status === 'cancelled' || incoming.match.status === 'postponed';
  if (calledOff && known.match.status !== 'ft') return true;
  return progress(incoming.match) >= progress(known.match);
}

type Figures = Pick<KeyedMatch, 'score' | 'xg' | 'shots' | 'shotsOnTarget' | 'redCards' | 'odds'>;

/** The other account's figures, turned round if it has home and away the other way. */
function figuresFor(lead: KeyedMatch, other: KeyedMatch): Figures {
  if (other.home.key === lead.home.key && other.away.key === lead.away.key) return other;
  if (other.home.key !== lead.away.key || other.away.key !== lead.home.key) return { score: {} };
  const turned = (pair?: Pair): Pair | undefined => pair && [pair[1], pair[0]];
  const { score, odds } = other;
  return {
    score: Object.fromEntries(Object.entries(score).map(([part, pair]) => [part, turned(pair)])),
    xg: turned(other.xg),
    shots: turned(other.shots),
    shotsOnTarget: turned(other.shotsOnTarget),
    redCards: turned(other.redCards),
    odds: odds && { ...odds, result: [odds.result[2], odds.result[1], odds.result[0]] },
  };
}

function completedScore({ status, score, minute }: KeyedMatch, other: Score): Score {
  // A finished match with only a running score is one whose result is in doubt.
  const ft = score.ft ?? (status === 'ft' && !score.now ? other.ft : undefined);
  const agreed = status === 'ft' && String(ft) === String(other.ft) ? other : {};
  const et = score.et ?? agreed.et;
  const now = (status === 'ft' ? (et ?? ft) : undefined) ?? score.now ?? other.now;
  const firstHalf = status === 'live' && minute !== undefined && minute <= 45;
  const fits = other.ht && now && other.ht[0] <= now[0] && other.ht[1] <= now[1];
  const ht = score.ht ?? (fits && !firstHalf ? other.ht : undefined);
  return { now, ht, ft, et, shootOut: score.shootOut ?? agreed.shootOut };
}

/** The leading account, with its gaps filled from the other's figures. */
function completed<Match extends KeyedMatch>(lead: Match, other: Figures): Match {
  const odds = lead.odds ?? other.odds;
  if (isUnplayed(lead) || lead.status === 'cancelled') return { ...lead, odds };
  return {
    ...lead,
    score: completedScore(lead, other.score),
    xg: lead.xg ?? other.xg,
    shots: lead.shots ?? other.shots,
    shotsOnTarget: lead.shotsOnTarget ?? other.shotsOnTarget,
    redCards: lead.redCards ?? other.redCards,
    odds,
  };
}

/**
 * Two accounts of one match as one. The feed beats a file, and the newer of two equals wins, but
 * a fixture never erases a result, nor a gap a value.
 */
export function combine<Match extends KeyedMatch>(
  known: Account<Match>,
  incoming: Account<Match>,
): Account<Match> {
  if (!incoming.match.status) {
    const { status = 'scheduled', minute, added } = known.match;
    const { score } = figuresFor(incoming.match, known.match);
    const match = { ...incoming.match, status, minute, added, score };
    return combine(known, { ...incoming, match });
  }

  const [lead, { match: other }] = supersedes(incoming, known)
    ? [incoming, known]
    : [known, incoming];
  const figures = figuresFor(lead.match, other);
  const outdated = lead === known && progress(other) < progress(lead.match);
  const match = completed(lead.match, outdated ? { score: {}, odds: figures.odds } : figures);
  match.neutral ??= other.neutral;
  // Only the live feed can take back a time that was once announced.
  const lacksTime = !match.timeKnown && lead.authority !== AUTHORITY.liveFeed;
  if (lacksTime && other.timeKnown && other.date === match.date) {
    match.kickoffAt = other.kickoffAt;
    match.timeKnown = true;
  }
  return { match, authority: lead.authority };
}
