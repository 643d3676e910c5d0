import type { MatchFile } from '../files/match-file.ts';
import type { LeagueRecord, MatchRecord, TeamRecord } from '../match-record.ts';
import { authorityOf } from './combine.ts';
import { findLinks, type Party, relinked } from './find-links.ts';
import { MatchBook } from './match-book.ts';

type Records = Omit<MatchFile, 'notes'>;

/** Gives the leagues and clubs of several sources one key each. */
function linked(files: Records[]): Records[] {
  const league = new Map<string, LeagueRecord & Party>();
  const team = new Map<string, TeamRecord & Party>();
  const countries = new Map<string, { sources: Set<string>; matches: MatchRecord[] }>();

  const qualified = files.map(({ source, records }) => {
    const qualify = <Named extends TeamRecord>(seen: Map<string, Named & Party>, named: Named) => {
      const key = `${source.name}:${named.key}`;
      const party = seen.get(key) ?? { ...named, key, sources: [source.name] };
      seen.set(key, party);
      return party;
    };
    const matches = records.map((record) => ({
      ...record,
      league: qualify(league, record.league),
      home: qualify(team, record.home),
      away: qualify(team, record.away),
    }));
    for (const match of matches) {
      const country = countries.get(match.league.country) ?? { sources: new Set(), matches: [] };
      country.sources.add(source.name);
      country.matches.push(match);
      countries.set(match.league.country, country);
    }
    return { source, records: matches };
  });

  const shared = [...countries.values()].filter(({ sources }) => sources.size > 1);
  const links = findLinks(
    shared.map(({ matches }) => matches),
    { league, team },
  );
  return qualified.map(({ source, records }) => ({
    source,
    records: records.map((record) => relinked(record, links)),
  }));
}

/** The matches that importing these files would store, each once, worked out with no database. */
export function distinctMatches(files: Records[]): MatchRecord[] {
  const severalSources = new Set(files.map(({ source }) => source.name)).size > 1;
  const book = new MatchBook<MatchRecord>();
  for (const { source, records } of severalSources ? linked(files) : files) {
    book.enter(source.name, authorityOf(source), records);
  }
  return book.entries.map(({ match }) => match);
}
