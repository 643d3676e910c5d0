import type { Queries } from '../../../db/database.ts';
import type { Party } from '../rules/find-links.ts';
import { keysOf, loadNames } from '../store/keys.ts';

/** These stored leagues or clubs with their sources, oldest first. */
export async function loadParties(
  q: Queries,
  kind: 'league' | 'team',
  ids: string[],
): Promise<Map<string, Party & { authority: number }>> {
  const names = await loadNames(q, kind, ids);
  const keys = (await keysOf(q, kind, ids)).sort((a, b) => a.arrival - b.arrival);
  const parties = new Map<string, Party & { authority: number }>();
  for (const { storedId, source, authority } of keys) {
    const party = parties.get(storedId);
    parties.set(storedId, {
      name: names.get(storedId) ?? storedId,
      sources: [...new Set(party?.sources).add(source)],
      authority: Math.max(party?.authority ?? 0, authority),
    });
  }
  return parties;
}

interface SharedCountry {
  country: string;
  leagueIds: string[];
  sourceCount: number;
}

/** The countries whose real leagues come from several sources. Only there can links be missing. */
export async function sharedCountries(q: Queries): Promise<SharedCountry[]> {
  const rows = await q.query(
    q.raw.sql`
      select l.country, string_agg(distinct l.id, ' ') as ids, count(distinct k.source)::int as sources
      from "League" l join "SourceKey" k on k.kind = 'league' and k."storedId" = l.id
      where not l.sample
      group by l.country having count(distinct k.source) > 1
      order by l.country`
      .returnsRow({ country: 'pg/text@1', ids: 'pg/text@1', sources: 'pg/int4@1' })
      .build(),
  );
  return rows.map(({ country, ids, sources }) => ({
    country,
    leagueIds: ids.split(' '),
    sourceCount: sources,
  }));
}
