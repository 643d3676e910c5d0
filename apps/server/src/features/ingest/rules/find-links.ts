import type { KeyedMatch } from '../match-record.ts';
import { dayNumber } from './same-match.ts';

const SIDES = ['home', 'away'] as const;
/** Two unrelated clubs share a day, a side and a score about once in thirty rounds. */
const RESULTS_THAT_PROVE_A_CLUB = 5;
/** Leaves room for a result that one source has as played and the other as awarded. */
const LEAST_AGREEMENT = 0.85;

/** A league or a club, with the sources that have a key for it. */
export interface Party {
  name: string;
  sources: string[];
}

/** By key, oldest first. */
export type Parties = Record<'league' | 'team', Map<string, Party>>;

/** From each key that gives way to the key that stays. */
export type Links = Record<'league' | 'team', Map<string, string>>;

export function relinked<Match extends KeyedMatch>(match: Match, links: Links): Match {
  const follow = <Keyed extends { key: string }>(
    keyed: Keyed,
    keys: Map<string, string>,
  ): Keyed => {
    const key = keys.get(keyed.key);
    return key === undefined ? keyed : { ...keyed, key };
  };
  return {
    ...match,
    league: follow(match.league, links.league),
    home: follow(match.home, links.team),
    away: follow(match.away, links.team),
  };
}

type Couple = [string, string];
type MatchCouple = [KeyedMatch, KeyedMatch];

/** A source never has two keys for one club or league. */
function mayBeOne(parties: Map<string, Party>, [a, b]: Couple): boolean {
  const [ours, theirs] = [parties.get(a)?.sources, parties.get(b)?.sources];
  return Boolean(theirs && ours?.every((source) => !theirs.includes(source)));
}

function* playedWithinADay(matches: KeyedMatch[]): Generator<MatchCouple> {
  const byDay = new Map<number, KeyedMatch[]>();
  for (const match of matches) {
    const day = dayNumber(match.date);
    for (const near of [day - 1, day, day + 1]) {
      for (const other of byDay.get(near) ?? []) yield [other, match];
    }
    byDay.set(day, [...(byDay.get(day) ?? []), match]);
  }
}

/** Whether two matches ended alike, or undefined if one has no result. */
function sameResult([{ score: a }, { score: b }]: MatchCouple): boolean | undefined {
  if (!a.ft || !b.ft) return undefined;
  if (a.ft[0] !== b.ft[0] || a.ft[1] !== b.ft[1]) return false;
  return !a.ht || !b.ht || (a.ht[0] === b.ht[0] && a.ht[1] === b.ht[1]);
}

/** Counts how often each two keys were seen in the same role. */
class Tally {
  readonly counts = new Map<string, { couple: Couple; votes: number }>();
  readonly #parties: Map<string, Party>;

  constructor(parties: Map<string, Party>) {
    this.#parties = parties;
  }

  vote(a: { key: string }, b: { key: string }): void {
    const couple: Couple = a.key < b.key ? [a.key, b.key] : [b.key, a.key];
    if (!mayBeOne(this.#parties, couple)) return;
    const name = couple.join('|');
    this.counts.set(name, { couple, votes: (this.counts.get(name)?.votes ?? 0) + 1 });
  }

  /** The couples that pass the test and have no serious rival from the same source. */
  winners(passes: (couple: Couple, votes: number) => boolean = () => true): Couple[] {
    const passed = [...this.counts.values()].filter(({ couple, votes }) => passes(couple, votes));
    const excludes = (ours: Couple, theirs: Couple): boolean => {
      const unshared = [...ours, ...theirs].filter(
        (key) => ours.includes(key) !== theirs.includes(key),
      );
      return unshared.length === 2 && !mayBeOne(this.#parties, unshared as Couple);
    };
    return passed
      .filter(
        (own) =>
          !passed.some(
            (rival) => rival.votes * 2 > own.votes && excludes(own.couple, rival.couple),
          ),
      )
      .map(({ couple }) => couple);
  }
}

/** The clubs and leagues that one country's matches prove to be the same. */
function provenCouples(matches: KeyedMatch[], parties: Parties): Record<keyof Links, Couple[]> {
  const byResults = new Tally(parties.team);
  const byOneMatch = new Tally(parties.team);
  const leagues = new Tally(parties.league);
  const nameOf = ({ key }: { key: string }) => parties.team.get(key)?.name ?? key;

  for (const couple of playedWithinADay(matches)) {
    const [a, b] = couple;
    const agree = sameResult(couple);
    if (agree === false) continue;
    const sharedSides = SIDES.filter((side) => a[side].key === b[side].key).length;
    if (sharedSides === 2) leagues.vote(a.league, b.league);
    // A club plays once a day, so a linked club gives away its opponent.
    const sameFixture = a.league.key === b.league.key && +a.kickoffAt === +b.kickoffAt;
    const isOneMatch =
      (sharedSides === 1 && (agree || sameFixture)) ||
      SIDES.every((side) => nameOf(a[side]) === nameOf(b[side]));
    for (const side of SIDES) {
      if (isOneMatch) byOneMatch.vote(a[side], b[side]);
      if (agree) byResults.vote(a[side], b[side]);
    }
  }

  const provenByResults = byResults.winners((couple, votes) => {
    if (votes < RESULTS_THAT_PROVE_A_CLUB) return false;
    const results = matches.filter(
      ({ home, away, score }) =>
        score.ft && (couple.includes(home.key) || couple.includes(away.key)),
    );
    return votes >= LEAST_AGREEMENT * [...playedWithinADay(results)].length;
  });
  return { league: leagues.winners(), team: [...provenByResults, ...byOneMatch.winners()] };
}

/** Makes one party of two, under the older key. */
function join(parties: Map<string, Party>, links: Map<string, string>, couple: Couple): void {
  const [older, newer] = [...parties].filter(([key]) => couple.includes(key));
  if (!older || !newer || !mayBeOne(parties, couple)) return;
  parties.set(older[0], { ...older[1], sources: [...older[1].sources, ...newer[1].sources] });
  parties.delete(newer[0]);
  for (const [from, to] of links) if (to === newer[0]) links.set(from, older[0]);
  links.set(newer[0], older[0]);
}

/** Links clubs and leagues across sources by the matches that they share, country by country. */
export function findLinks(countries: KeyedMatch[][], known: Parties): Links {
  const parties: Parties = { league: new Map(known.league), team: new Map(known.team) };
  const links: Links = { league: new Map(), team: new Map() };
  // Each link may prove more, so go round until none is new.
  for (let count = -1; count < links.league.size + links.team.size;) {
    count = links.league.size + links.team.size;
    for (const matches of countries) {
      const proven = provenCouples(
        matches.map((match) => relinked(match, links)),
        parties,
      );
      for (const couple of proven.team) join(parties.team, links.team, couple);
      for (const couple of proven.league) join(parties.league, links.league, couple);
    }
  }
  return links;
}
