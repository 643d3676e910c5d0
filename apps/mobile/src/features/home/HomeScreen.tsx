import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { IconButton } from '../../ui/Tap';
import { CreditBadge } from '../account/CreditBadge';
import { LeagueList } from '../leagues/LeagueList';
import { TrackedList } from '../tracking/TrackedList';
import { DayMatches } from './DayMatches';

const SECTIONS = ['matches', 'tracked', 'leagues'] as const;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation(['matches', 'account', 'analysis']);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('matches');

  const actions = (
    <>
      <CreditBadge />
      <IconButton
        icon="history"
        label={t('analysis:past.title')}
        onPress={() => navigation.navigate('Analyses')}
      />
      <IconButton
        icon="filter-variant"
        label={t('filter')}
        onPress={() => navigation.navigate('Filter')}
      />
      <IconButton
        icon="cog-outline"
        label={t('account:settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen title={t(`sections.${section}`)} actions={actions}>
      <View style={layout.toolbar}>
        <Segments
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'matches' && <DayMatches />}
      {section === 'tracked' && <TrackedList />}
      {section === 'leagues' && <LeagueList />}
    </Screen>
  );
}
