import { ENGINE_CHOICES, type EngineChoice, ODDS_ENGINE_TIER, uses } from '@fmp/contract/analyses';
import { unlocks } from '@fmp/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Option, Segments } from '../../../ui/Segments';
import { usePlan } from '../../account/use-account';
import type { FormValues } from './form';

export function EngineChooser(): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const navigation = useNavigation();
  const plan = usePlan();
  const { field } = useController<FormValues, 'engine'>({ name: 'engine' });
  const isLocked = (engine: EngineChoice): boolean =>
    uses(engine, 'odds') && !unlocks(plan, ODDS_ENGINE_TIER);

  const options = ENGINE_CHOICES.map((value): Option<EngineChoice> => {
    const label = t(`engine.${value}`);
    const accessibilityLabel = t('locked', {
      name: label,
      plan: t(`common:plan.${ODDS_ENGINE_TIER}`),
    });
    return isLocked(value)
      ? { value, label, accessibilityLabel, icon: 'lock-outline' }
      : { value, label };
  });

  return (
    <Segments
      options={options}
      value={field.value}
      onChange={(engine) =>
        isLocked(engine)
          ? navigation.navigate('Plans', { reason: 'engine' })
          : field.onChange(engine)
      }
    />
  );
}
