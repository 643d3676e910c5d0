import { getAnalysisInputs } from '@fmp/contract/analyses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/use-api';
import type { ScreenProps } from '../../../app/routes';
import { Page } from '../../../ui/Page';
import { QueryStatus } from '../../../ui/QueryStatus';
import { Screen } from '../../../ui/Screen';
import { AnalysisForm } from './AnalysisForm';

function ListedMatch({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('analysis');
  // Only a refusal refills the form while it is open, so that nothing typed is lost by surprise.
  const inputs = useApiQuery(
    getAnalysisInputs,
    { params: { id } },
    { staleTime: Number.POSITIVE_INFINITY, gcTime: 0 },
  );
  if (inputs.data) return <AnalysisForm inputs={inputs.data} />;
  return (
    <Screen title={t('analyse')}>
      <Page>
        <QueryStatus query={inputs} />
      </Page>
    </Screen>
  );
}

export function AnalysisInputScreen({ route }: ScreenProps<'AnalysisInput'>): ReactElement {
  return route.params ? <ListedMatch id={route.params.matchId} /> : <AnalysisForm />;
}
