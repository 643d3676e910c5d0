import type { Absence } from '@fmp/contract/match-facts';
import { SIDES } from '@fmp/contract/primitives';
import { announce } from '../../db/changes.ts';
import type { Coverage } from '../../ports/feed.ts';
import { idsOfKeys } from '../ingest/store/keys.ts';
import { amendMatches } from '../ingest/store/save-matches.ts';
import { asSoleWriter } from '../ingest/store/writing.ts';
import type { FeedContext } from './context.ts';
import { followedLeagues, type KnownMatch, matchesBetween } from './followed.ts';
import { refresh } from './refresh.ts';
import { DAY, lastCheckpoint } from './timing.ts';

/** Hours from kick-off. Each is also read once on coming within a week. */
const ODDS_READINGS = [-120, -72, -48, -24, -12, -6, -3, -0.25];
const ABSENCE_READINGS = [-48, -24, -3];

async function readOdds(
  { db, clock, feed }: FeedContext,
  { id, key, kickoff }: KnownMatch,
): Promise<void> {
  const odds = await feed.odds(key);
  if (odds && clock.now().getTime() < kickoff) await amendMatches(db, new Map([[id, { odds }]]));
}

async function readAbsences({ db, feed }: FeedContext, { id, key }: KnownMatch): Promise<void> {
  const players = await feed.absences(key);
  if (players.length === 0) return;
  await asSoleWriter(db, async (tx) => {
    const match = await tx.orm.public.Match.select('homeTeamId', 'awayTeamId').first({ id });
    const teamIds = await idsOfKeys(
      tx,
      feed.source,
      'team',
      players.map(({ team }) => team.key),
    );
    const absences = SIDES.flatMap((side) => {
      const own = players.filter(({ team }) => match?.[`${side}TeamId`] === teamIds.get(team.key));
      const once = new Map(
        own.map(({ player, doubtful, reason }): [string, Absence] => [
          player,
          { side, player, doubtful, reason },
        ]),
      );
      return [...once.values()];
    });
    if (absences.length === 0) return;
    await tx.orm.public.MatchFacts.upsert({
      create: { matchId: id, absences },
      update: { absences },
    });
    await announce(tx, 'matchFacts', [id]);
  });
}

/** The odds and the absences of the coming week's matches. */
export async function refreshPreviews(context: FeedContext): Promise<void> {
  const now = context.clock.now().getTime();
  const matches = await matchesBetween(context, await followedLeagues(context), [
    now - 2 * DAY,
    now + 7 * DAY,
  ]);
  const wants = (coverage: Coverage, hours: number[]) =>
    matches
      .filter(
        ({ covers, status }) =>
          covers.includes(coverage) && status !== 'postponed' && status !== 'cancelled',
      )
      .map((match) => ({ ...match, since: lastCheckpoint(match.kickoff, hours, now) }));

  const priced = wants('odds', ODDS_READINGS).filter(
    ({ status, kickoff }) => status === 'scheduled' && kickoff > now,
  );
  await refresh(context, 'odds', priced, (match) => readOdds(context, match));
  await refresh(context, 'absences', wants('absences', ABSENCE_READINGS), (match) =>
    readAbsences(context, match),
  );
}
