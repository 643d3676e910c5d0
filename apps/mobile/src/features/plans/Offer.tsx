import { PLANS } from '@fmp/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '../../ports/billing';
import { useServices } from '../../ports/services';
import { Button, type ButtonProps } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { Checkout, Purchasable } from './use-checkout';

interface Props {
  product: Product;
  withTrial: boolean;
  isHeld: boolean;
  disabled: boolean;
  checkout: Checkout;
}

export function Offer({ product, withTrial, isHeld, disabled, checkout }: Props): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { tier, price, trialDays: days = 0 } = product;
  const plan = t(`common:plan.${tier}`);
  // The App Store gives its trial to everybody who is eligible, whichever button they press.
  const isTrialOnly = useServices().billing.store === 'apple' && withTrial;
  const buying = (wanted: Purchasable): Omit<ButtonProps, 'label'> => ({
    disabled,
    busy: checkout.underWay === wanted,
    onPress: () => checkout.start(wanted),
  });

  return (
    <Card
      title={plan}
      aside={
        <Text variant="heading" tone="paid">
          {t('monthly', { price })}
        </Text>
      }
    >
      <Text tone="muted">{t(`pitch.${tier}`, { analyses: PLANS[tier].dailyAnalyses })}</Text>
      {withTrial && (
        <>
          <Button label={t('trial.start', { days })} {...buying('trial')} />
          <Text variant="caption">
            {t('trial.terms', { days, price, analyses: PLANS.trial.dailyAnalyses })}
          </Text>
        </>
      )}
      {!isHeld && !isTrialOnly && (
        <Button
          kind={withTrial ? 'tonal' : 'filled'}
          label={t('buy', { plan })}
          {...buying(tier)}
        />
      )}
    </Card>
  );
}
