import type { Team } from '@fmp/contract/matches';
import type { TeamRecord } from '../ingest/match-record.ts';
import { idsOfKeys } from '../ingest/store/keys.ts';
import { saveTeams } from '../ingest/store/names.ts';
import type { FeedContext } from './context.ts';

/**
 * Replaces each row's `team` with the stored team, inserting unknown ones. Existing teams are not
 * renamed, because fixtures are the source of team names.
 */
export async function resolveTeams<Row extends { team: TeamRecord }>(
  { db, feed }: FeedContext,
  rows: Row[],
): Promise<(Omit<Row, 'team'> & { team: Team })[]> {
  const teams = rows.map(({ team }) => team);
  const teamKeys = teams.map(({ key }) => key);
  const existingIds = await idsOfKeys(db, feed.source, 'team', teamKeys);
  const newTeams = teams.filter(({ key }) => !existingIds.has(key));
  const idsByKey = new Map([...existingIds, ...(await saveTeams(db, feed.source, newTeams))]);
  const storedTeams = await db.orm.public.Team.select('id', 'name')
    .where((team) => team.id.in([...idsByKey.values()]))
    .all();
  return rows.flatMap((row) => {
    const team = storedTeams.find(({ id }) => id === idsByKey.get(row.team.key));
    return team ? [{ ...row, team }] : [];
  });
}
