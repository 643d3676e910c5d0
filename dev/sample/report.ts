import type { MatchEvent } from '@fmp/contract/match-facts';
import { DAY, MINUTE, startOf } from '@fmp/server/features/feed/timing';
import type { FeedMatch } from '@fmp/server/ports/feed';
import { isoDate } from './calendar.ts';
import { coachOf } from './clubs.ts';
import { leagueRecord, teamRecord } from './leagues.ts';
import { matchMinute } from './match-clock.ts';
import type { Play } from './play.ts';
import type { SampleMatch } from './season.ts';
import { teamSheet } from './selection.ts';
import { scoreOf, statisticsOf } from './statistics.ts';

/** How long before kick-off each becomes known. */
const NOTICE = { postponement: 180 * MINUTE, newDate: 4 * DAY, lineups: 60 * MINUTE };

const minutesIn = ({ kickoff }: SampleMatch, now: number): number =>
  Math.floor((now - kickoff) / MINUTE);

export function hasEnded(match: SampleMatch, now: number): boolean {
  return minutesIn(match, now) >= match.play.fullTime;
}

export function eventsAt({ incidents }: Play, minutes: number): MatchEvent[] {
  return incidents
    .filter(
      ({ at, takenBackAt }) =>
        at <= minutes && (takenBackAt === undefined || minutes < takenBackAt),
    )
    .map(({ event }) => event);
}

function statisticsAt(play: Play, minutes: number): ReturnType<typeof statisticsOf> {
  return statisticsOf(
    play.spells.filter(({ at }) => at <= minutes),
    eventsAt(play, minutes),
  );
}

function stateAt(
  play: Play,
  minutes: number,
): Pick<FeedMatch, 'status' | 'minute' | 'added' | 'score'> {
  if (minutes < 0) return { status: 'scheduled', score: {} };
  const now = scoreOf(eventsAt(play, minutes));
  const { minute, added } = matchMinute(play, minutes);
  const running = { status: 'live', minute, added: added ?? undefined } as const;
  if (minutes < play.halfTime) return { ...running, score: { now } };
  const ht = scoreOf(eventsAt(play, play.halfTime));
  if (minutes < play.secondHalf) return { status: 'ht', minute, score: { now, ht } };
  if (minutes < play.fullTime) return { ...running, score: { now, ht } };
  return { status: 'ft', score: { now, ht, ft: now } };
}

/** A match's line in a list of fixtures, with the figures that ratings read once it is over. */
export function summaryOf(match: SampleMatch, now: number): FeedMatch {
  const { league, play, postponedFrom } = match;
  const awaitsDate =
    postponedFrom !== undefined && now < startOf(DAY, match.kickoff - NOTICE.newDate);
  const kickoff = awaitsDate ? postponedFrom : match.kickoff;
  const summary: FeedMatch = {
    key: match.key,
    league: leagueRecord(league),
    season: match.season,
    home: teamRecord(match.home),
    away: teamRecord(match.away),
    kickoffAt: new Date(kickoff),
    timeKnown: true,
    date: isoDate(kickoff),
    ...stateAt(play, minutesIn(match, now)),
  };
  if (awaitsDate && now >= kickoff - NOTICE.postponement)
    return { ...summary, status: 'postponed' };
  if (league.scoresOnly || !hasEnded(match, now)) return summary;
  const { xg, shots, shotsOnTarget, redCards } = statisticsAt(play, play.fullTime);
  return { ...summary, xg, shots, shotsOnTarget, redCards, odds: match.odds };
}

/** All that is known of a match at a moment. */
export function reportOf(match: SampleMatch, now: number): FeedMatch {
  const summary = summaryOf(match, now);
  if (match.league.scoresOnly || now < match.kickoff - NOTICE.lineups) return summary;
  const { play, blackout } = match;
  const lineups = {
    home: teamSheet(match.lineups.home, coachOf(match.home)),
    away: teamSheet(match.lineups.away, coachOf(match.away)),
  };
  const minutes = minutesIn(match, now);
  if (minutes < 0) return { ...summary, lineups };
  const events = eventsAt(play, minutes);
  if (blackout && minutes >= blackout.from && minutes < blackout.until) {
    return { ...summary, lineups, events };
  }
  const statistics = statisticsAt(play, minutes);
  const { xg, shots, shotsOnTarget, redCards } = statistics;
  return { ...summary, xg, shots, shotsOnTarget, redCards, lineups, events, statistics };
}
