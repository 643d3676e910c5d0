import type { Queries } from '../../../db/database.ts';
import { sharedCountries } from './parties.ts';

interface Unlinked {
  kind: string;
  id: string;
  name: string;
  source: string;
  /** A league's country, or a team's latest league and season. */
  place: string;
}

/**
 * What may be stored twice: a league that one source has in a country with several, and a team
 * that one source has in a league with several, or that has a namesake in another source, or that
 * files name only once, as they would a misspelt one. The last rule skips a season's first round,
 * in which a newly promoted team also has one match.
 */
export async function findUnlinked(q: Queries): Promise<Unlinked[]> {
  const countries = (await sharedCountries(q)).map(({ country }) => country);
  const text = 'pg/text@1';
  return q.query(
    q.raw.sql`
      with known as (
        select kind, "storedId" as id, count(distinct source) as sources, min(source) as source,
          max(authority) = 0 as "fromFiles"
        from "SourceKey" where kind <> 'match' group by kind, "storedId"
      ), namesakes as (
        select lower(name) as name from "Team" join known using (id) where kind = 'team'
        group by 1 having count(*) > 1 and (count(distinct source) > 1 or max(sources) > 1)
      ), latest as (
        select distinct on (side.id) side.id, side.opponent, m."leagueId", m.season,
          count(*) over (partition by side.id) as matches
        from "Match" m, lateral (
          values (m."homeTeamId", m."awayTeamId"), (m."awayTeamId", m."homeTeamId")
        ) side (id, opponent)
        order by side.id, m.date desc
      )
      select known.kind, l.id, l.name, known.source, l.country as place
      from "League" l join known on known.kind = 'league' and known.id = l.id
      where known.sources = 1 and not l.sample and ${JSON.stringify(countries)}::jsonb ? l.country
      union all
      select team.kind, t.id, t.name, team.source, l.name || ' ' || latest.season
      from "Team" t
      join latest on latest.id = t.id
      join "League" l on l.id = latest."leagueId" and not l.sample
      join known team on team.kind = 'team' and team.id = t.id
      join known league on league.kind = 'league' and league.id = l.id
      where team.sources = 1 and (
        league.sources > 1
        or lower(t.name) in (select name from namesakes)
        or (team."fromFiles" and latest.matches = 1 and (
          select count(*) > 1 from "Match"
          where season = latest.season and latest.opponent in ("homeTeamId", "awayTeamId")
        ))
      )
      order by kind, name`
      .returnsRow({ kind: text, id: text, name: text, source: text, place: text })
      .build(),
  );
}
