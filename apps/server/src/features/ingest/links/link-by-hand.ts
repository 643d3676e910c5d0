import { or } from '@prisma/orm-postgres/orm-client';
import type { Database, Queries } from '../../../db/database.ts';
import { ExplainedError } from '../../../explained-error.ts';
import { isSampleId, namedRows } from '../store/keys.ts';
import { asSoleWriter } from '../store/writing.ts';
import { linkSources } from './link-sources.ts';
import { mergeLinked } from './merge.ts';

type Kind = 'league' | 'team';

async function findOne(q: Queries, kind: Kind, idOrName: string): Promise<string> {
  const rows = await namedRows(q, kind)
    .where((row) => or(row.id.eq(idOrName), row.name.eq(idOrName)))
    .all();
  const ids = rows.map(({ id }) => id).filter((id) => !isSampleId(id));
  if (ids.length > 1) {
    throw new ExplainedError(
      `"${idOrName}" names ${ids.length} ${kind}s. Give one of their ids: ${ids.join(', ')}.`,
    );
  }
  if (!ids[0]) throw new ExplainedError(`No real ${kind} has the id or name "${idOrName}".`);
  return ids[0];
}

/** Merges the second league or team into the first, and whatever that link then proves. */
export function linkByHand(
  db: Database,
  kind: Kind,
  first: string,
  second: string,
): Promise<{ mergedMatches: number }> {
  return asSoleWriter(db, async (tx) => {
    const ids = [await findOne(tx, kind, first), await findOne(tx, kind, second)] as const;
    const [kept, dropped] = ids;
    if (kept === dropped) throw new ExplainedError(`Those are one ${kind} already.`);
    const { Match } = tx.orm.public;
    const meeting =
      kind === 'team' &&
      (await Match.where((row) => row.homeTeamId.in([...ids]))
        .where((row) => row.awayTeamId.in([...ids]))
        .first());
    if (meeting) throw new ExplainedError(`Those are two teams: they meet on ${meeting.date}.`);

    const links = { league: new Map(), team: new Map(), [kind]: new Map([[dropped, kept]]) };
    const merged = await mergeLinked(tx, links);
    const own = Match.where((row) =>
      or(row.leagueId.eq(kept), row.homeTeamId.eq(kept), row.awayTeamId.eq(kept)),
    );
    const following = await linkSources(tx, await own.all());
    return { mergedMatches: merged.size + following.size };
  });
}
