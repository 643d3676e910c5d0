import type { Stadium, Transfer } from '@fmp/contract/club-facts';
import type { Position } from '@fmp/contract/match-facts';
import { isoDate, seasonStart } from './calendar.ts';
import { type Club, leagueByKey } from './leagues.ts';
import { cyclic, Random } from './random.ts';

export interface Player {
  name: string;
  number: number;
  age: number;
  position: Position;
}

type Shirt = Pick<Player, 'number' | 'position'>;

const shirts = (position: Position, numbers: number[]): Shirt[] =>
  numbers.map((number) => ({ number, position }));

const SHIRTS = [
  ...shirts('goalkeeper', [1, 12, 23]),
  ...shirts('defender', [2, 3, 4, 5, 13, 15, 22, 24]),
  ...shirts('midfielder', [6, 8, 10, 14, 16, 18, 20, 21]),
  ...shirts('forward', [7, 9, 11, 17, 19]),
].sort((a, b) => a.number - b.number);

const SIGNINGS_PER_SEASON = 2;
const SEASONS_OF_TRANSFERS = 3;
const CLUBS_ABROAD = [
  'Nordfjørd BK',
  'SV Grünmoos',
  'Wisłoka Górna',
  'Dunakő SE',
  'Sjövalla Norra',
];

/** A club's people in order of arrival. No surname comes round again within a squad. */
function nameOf(club: Club, arrival: number): string {
  const { initials, stems, endings } = club.league.names;
  const random = new Random('surnames', club.key);
  // A step that shares no factor with the number of surnames visits each of them once.
  const index = random.integer(0, 999) + arrival * random.pick([7, 11, 13, 17, 19, 23, 29, 31]);
  const surname = cyclic(stems, index) + cyclic(endings, Math.floor(index / stems.length));
  return `${new Random('initial', club.key, arrival).pick(initials)}. ${surname}`;
}

/** Each signing takes the shirt of the longest-serving player, who leaves. */
function signing(club: Club, arrival: number): Player {
  return {
    name: nameOf(club, arrival),
    age: new Random('age', club.key, arrival).integer(18, 35),
    ...cyclic(SHIRTS, arrival + club.town.length),
  };
}

function latestArrivals(season: number, count: number): number[] {
  return Array.from({ length: count }, (_, ago) => (season + 1) * SIGNINGS_PER_SEASON - 1 - ago);
}

export function squadOf(club: Club, season: number): Player[] {
  return latestArrivals(season, SHIRTS.length)
    .map((arrival) => signing(club, arrival))
    .sort((a, b) => a.number - b.number);
}

export const coachOf = (club: Club): string => nameOf(club, 0);

/** Newest first. */
export function transfersOf(club: Club, season: number): Transfer[] {
  const league = leagueByKey(club.league.key);
  return latestArrivals(season, SIGNINGS_PER_SEASON * SEASONS_OF_TRANSFERS).flatMap((arrival) =>
    (['in', 'out'] as const).map((direction): Transfer => {
      const random = new Random('transfer', club.key, arrival, direction);
      const kind = random.pick(['transfer', 'transfer', 'free', 'loan'] as const);
      const amount = random.integer(2, 90) * 100_000;
      return {
        date: isoDate(seasonStart(league, Math.floor(arrival / SIGNINGS_PER_SEASON))),
        player: nameOf(club, direction === 'in' ? arrival : arrival - SHIRTS.length),
        direction,
        otherClub: random.pick(CLUBS_ABROAD),
        kind,
        fee: kind === 'transfer' ? { amount, currency: 'EUR' } : null,
      };
    }),
  );
}

export function stadiumOf({ key, town, league }: Club): Stadium {
  const random = new Random('stadium', key);
  const { stems, endings } = league.names;
  return {
    name: league.stadium(town),
    city: town,
    address: league.street(random.pick(stems) + random.pick(endings)),
    capacity: random.integer(120, 900) * 50,
    surface: random.chance(0.85) ? 'grass' : 'artificial',
  };
}
