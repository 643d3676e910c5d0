import type { Queries } from '../../../db/database.ts';

/** From each id that goes to the id that takes over all that refers to it. */
type Replacements = Map<string, string>;

async function run(q: Queries, statements: ReturnType<Queries['raw']['sql']>[]): Promise<void> {
  for (const statement of statements) await q.execute(statement.affectedCount().build());
}

export async function replaceMatches(q: Queries, replacements: Replacements): Promise<void> {
  const ids = JSON.stringify(Object.fromEntries(replacements));
  const { sql } = q.raw;
  await run(q, [
    sql`update "Analysis" set "matchId" = r.value from json_each_text(${ids}::json) r
      where "matchId" = r.key`,
    sql`insert into "TrackedMatch" ("userId", "matchId", "addedAt")
      select "userId", r.value, "addedAt"
      from "TrackedMatch" join json_each_text(${ids}::json) r on "matchId" = r.key
      on conflict do nothing`,
    sql`update "DailyUsage" set "infoMatchIds" =
        array(select coalesce(${ids}::jsonb ->> id, id) from unnest("infoMatchIds") id)
      where ${ids}::jsonb ?| "infoMatchIds"`,
    // Revision 0 has it settled again, against the match that stays.
    sql`update "Publication" set "matchId" = r.value, "matchRevision" = 0
      from json_each_text(${ids}::json) r
      where "matchId" = r.key
        and date not in (select date from "Publication" where "matchId" = r.value)`,
    sql`update "MatchEvent" set "matchId" = r.value from json_each_text(${ids}::json) r
      where "matchId" = r.key and not exists (select from "MatchEvent" where "matchId" = r.value)`,
    sql`update "MatchFacts" set "matchId" = r.value from json_each_text(${ids}::json) r
      where "matchId" = r.key and not exists (select from "MatchFacts" where "matchId" = r.value)`,
    sql`update "SourceKey" set "storedId" = r.value from json_each_text(${ids}::json) r
      where kind = 'match' and "storedId" = r.key`,
    sql`delete from "Match" where id in (select json_object_keys(${ids}::json))`,
  ]);
}

export async function replaceTeams(q: Queries, replacements: Replacements): Promise<void> {
  const { sql } = q.raw;
  for (const [from, to] of replacements) {
    const [oldField, newField] = [`"id": "${from}"`, `"id": "${to}"`];
    await run(q, [
      sql`update "Analysis" set "homeTeamId" = ${to} where "homeTeamId" = ${from}`,
      sql`update "Analysis" set "awayTeamId" = ${to} where "awayTeamId" = ${from}`,
      sql`update "Publication" set "homeTeamId" = ${to} where "homeTeamId" = ${from}`,
      sql`update "Publication" set "awayTeamId" = ${to} where "awayTeamId" = ${from}`,
      sql`update "ClubFacts" set "teamId" = ${to}
        where "teamId" = ${from} and not exists (select from "ClubFacts" where "teamId" = ${to})`,
      sql`update "LeagueFacts" set
          tables = replace(tables::text, ${oldField}, ${newField})::jsonb,
          scorers = replace(scorers::text, ${oldField}, ${newField})::jsonb
        where strpos(concat(tables, scorers), ${oldField}) > 0`,
      sql`update "SourceKey" set "storedId" = ${to} where kind = 'team' and "storedId" = ${from}`,
      sql`delete from "Team" where id = ${from}`,
    ]);
  }
}

export async function replaceLeagues(q: Queries, replacements: Replacements): Promise<void> {
  const { sql } = q.raw;
  for (const [from, to] of replacements) {
    await run(q, [
      sql`update "League" set season = (select max(season) from "League" where id in (${from}, ${to}))
        where id = ${to}`,
      sql`insert into "FavouriteLeague" ("userId", "leagueId")
        select "userId", ${to} from "FavouriteLeague" where "leagueId" = ${from}
        on conflict do nothing`,
      sql`update "LeagueFacts" set "leagueId" = ${to} where "leagueId" = ${from}
        and season not in (select season from "LeagueFacts" where "leagueId" = ${to})`,
      sql`update "SourceKey" set "storedId" = ${to} where kind = 'league' and "storedId" = ${from}`,
      sql`delete from "League" where id = ${from}`,
    ]);
  }
}
