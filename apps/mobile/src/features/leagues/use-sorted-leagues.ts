import type { League } from '@fmp/contract/matches';
import { useMemo } from 'react';
import { useCountryName } from '../../i18n/countries';
import { useFormat } from '../../i18n/format';
import { sortLeagues } from './sort-leagues';

/** `leagues` in display order for the current language. */
export function useSortedLeagues(leagues: League[] | undefined): League[] {
  const getCountryName = useCountryName();
  const { compare } = useFormat();
  return useMemo(
    () => sortLeagues(leagues ?? [], { getCountryName, compare }),
    [leagues, getCountryName, compare],
  );
}
