import type { Stadium } from '@fmp/contract/club-facts';
import * as v from 'valibot';
import type { FeedMatch, WithTeamKey } from '../../ports/feed.ts';
import { codeOf, maybe, Team, Text } from './values.ts';

/** An unknown ground has the id null or 0. */
const Ground = v.object({ id: maybe(v.number()), name: maybe(Text) });

const PlayedAt = v.object({ fixture: v.object({ venue: maybe(Ground) }) });

export const Club = v.object({
  team: Team,
  venue: v.object({
    ...Ground.entries,
    city: maybe(Text),
    address: maybe(Text),
    capacity: maybe(v.pipe(v.number(), v.minValue(1))),
    surface: maybe(Text),
  }),
});
type Club = v.InferOutput<typeof Club>;

const SURFACES: [RegExp, Stadium['surface']][] = [
  [/artificial|synthetic/i, 'artificial'],
  [/grass/i, 'grass'],
];

export function toStadium({ team, venue }: Club): WithTeamKey<Stadium>[] {
  const { name, city, address, capacity } = venue;
  if (!name) return [];
  return [
    { team, name, city, address, capacity, surface: codeOf(venue.surface, SURFACES) ?? null },
  ];
}

/** Whether a fixture's ground is neither side's. Undefined unless all three grounds are known. */
export function isNeutral(
  row: unknown,
  { home, away }: FeedMatch,
  clubs: Club[],
): boolean | undefined {
  const { venue } = v.parse(PlayedAt, row).fixture;
  const own = [home, away].map(({ key }) => clubs.find(({ team }) => team.key === key)?.venue);
  if (!venue?.id || own.some((ground) => !ground?.id)) return undefined;
  return own.every((ground) => ground?.id !== venue.id && ground?.name !== venue.name);
}
