import { type AnalysisInputs, uses } from '@fmp/contract/analyses';
import { isInPlay } from '@fmp/contract/matches';
import { SIDES } from '@fmp/contract/primitives';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactElement, useMemo, useState } from 'react';
import { FormProvider, type Resolver, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/Banner';
import { Page } from '../../../ui/Page';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { CreditBadge } from '../../account/CreditBadge';
import { formatFixture } from '../../matches/use-match-words';
import { EngineChooser } from './EngineChooser';
import { type FormValues, formSchema, initialValues, type Submission } from './form';
import { LeaveGuard, typedText } from './LeaveGuard';
import { OddsCard } from './OddsCard';
import { SideCard } from './SideCard';
import { SubmitFooter } from './SubmitFooter';
import { useSubmitAnalysis } from './use-submit-analysis';

/** A listed match's inputs to change, or without them an empty form for a match typed in whole. */
export function AnalysisForm({ inputs }: { inputs?: AnalysisInputs }): ReactElement {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const initial = useMemo(
    () => initialValues(inputs, (price) => format.number(price, 2)),
    [inputs, format],
  );
  const resolver: Resolver<FormValues, unknown, Submission> = (values, ...rest) =>
    valibotResolver(formSchema(values, initial, inputs !== undefined))(values, ...rest);
  const form = useForm({
    defaultValues: initial,
    values: initial,
    resolver,
    mode: 'onTouched',
    resetOptions: { keepDirtyValues: true },
  });
  const engine = useWatch({ control: form.control, name: 'engine' });
  const [analysed, setAnalysed] = useState<string>();
  const { submit, ...submission } = useSubmitAnalysis();

  const send = form.handleSubmit((typed) => {
    const text = typedText(form.getValues());
    submit({ ...typed, matchId: inputs?.match.id, basis: inputs?.basis }, () => setAnalysed(text));
  });
  const hasStarted = inputs && (isInPlay(inputs.match) || inputs.match.status === 'ft');

  return (
    <FormProvider {...form}>
      <Screen
        title={t(inputs ? 'analyse' : 'typed.title')}
        subtitle={inputs && formatFixture(inputs.match.home.name, inputs.match.away.name)}
        actions={<CreditBadge />}
        footer={<SubmitFooter {...submission} onSubmit={() => void send()} />}
      >
        <Page>
          <EngineChooser />
          {hasStarted && <Banner icon="information-outline" message={t('input.started')} />}
          {uses(engine, 'odds') && <OddsCard />}
          {uses(engine, 'stat') && (
            <Text variant="caption" align="center">
              {t(inputs ? 'input.prefilled' : 'input.typeRows')}
            </Text>
          )}
          {(uses(engine, 'stat') || !inputs) &&
            SIDES.map((side) => (
              <SideCard
                key={side}
                side={side}
                stored={inputs?.rows[side]}
                hasRows={uses(engine, 'stat')}
              />
            ))}
        </Page>
        <LeaveGuard kept={[typedText(initial), analysed]} />
      </Screen>
    </FormProvider>
  );
}
