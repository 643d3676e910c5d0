import type { League } from '@fmp/contract/matches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountryName } from '../../i18n/countries';
import { IconButton } from '../../ui/Tap';
import { useSetStar } from './use-starred-leagues';

interface Props {
  league: League;
  isStarred: boolean;
}

export function StarButton({ league, isStarred }: Props): ReactElement {
  const { t } = useTranslation('leagues');
  const countryName = useCountryName();
  const setStar = useSetStar();
  return (
    <IconButton
      role="checkbox"
      aria-checked={isStarred}
      label={t('star', { league: league.name, country: countryName(league.country) })}
      icon={isStarred ? 'star' : 'star-outline'}
      tone={isStarred ? 'paid' : 'muted'}
      onPress={() => setStar(league.id, !isStarred)}
    />
  );
}
