import type { Match } from '@fmp/contract/matches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { DAY_FILTERS, type DayFilter } from './day-filters';

interface Props {
  matches: Record<DayFilter, Match[]>;
  value: DayFilter;
  onChange: (filter: DayFilter) => void;
}

export function DayCounts({ matches, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('matches');
  return (
    <View role="radiogroup" aria-label={t('counts.label')} style={layout.wrap}>
      {DAY_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          aria-checked={filter === value}
          highlighted={filter === value}
          label={t(`counts.${filter}`, { total: matches[filter].length })}
          before={filter === 'live' ? <Icon name="circle" size={11} tone="live" /> : undefined}
          onPress={() => onChange(filter)}
        />
      ))}
    </View>
  );
}
