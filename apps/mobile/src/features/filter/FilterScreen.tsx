import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/routes';
import { Disclaimer } from '../../ui/Disclaimer';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import type { Question } from './question';
import { RankingList } from './RankingList';
import { useRanking } from './use-ranking';

export function FilterScreen({ navigation }: ScreenProps<'Filter'>): ReactElement {
  const { t } = useTranslation(['filter', 'matches', 'common']);
  const [question, setQuestion] = useState<Question>({
    market: 'result',
    line: null,
    outcome: 'home',
  });
  const ranking = useRanking(question);
  const seePlans = {
    label: t('common:seePlans'),
    onPress: () => navigation.navigate('Plans', { reason: 'filter' }),
  };

  return (
    <Screen title={t('matches:filter')} footer={<Disclaimer />}>
      {ranking ? (
        <RankingList question={question} query={ranking} onChange={setQuestion} />
      ) : (
        <Page>
          <EmptyState
            icon="lock-outline"
            title={t('locked.title')}
            hint={t('locked.hint')}
            action={seePlans}
          />
        </Page>
      )}
    </Screen>
  );
}
