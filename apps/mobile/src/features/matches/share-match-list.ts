import type { MatchList } from '@fmp/contract/matches';
import { replaceEqualDeep } from '@tanstack/react-query';

function shareById<Item extends { id: string }>(previous: Item[], next: Item[]): Item[] {
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const shared = next.map((item) => replaceEqualDeep(previousById.get(item.id), item));
  const isUnchanged =
    shared.length === previous.length && shared.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : shared;
}

/**
 * A `structuralSharing` function that pairs matches and leagues by id. The default pairs them by
 * index, so one added or removed match would re-render every row after it.
 */
export function shareMatchList(previousData: unknown, nextData: unknown): MatchList {
  const previous = previousData as MatchList | undefined;
  const next = nextData as MatchList;
  if (!previous) return next;
  return {
    ...next,
    leagues: shareById(previous.leagues, next.leagues),
    matches: shareById(previous.matches, next.matches),
  };
}
