import type { Season } from '@fmp/contract/leagues';
import { useTranslation } from 'react-i18next';

/** As in "Season 2024/25", or "Season 2024" for one played within a year. */
export function useSeasonName({ from, to }: Season): string {
  const { t } = useTranslation('leagues');
  return t('season', { years: to > from ? `${from}/${String(to).slice(2)}` : from });
}
