import type { Entitlements } from '@fmp/contract/entitlements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useServices } from '../../ports/services';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { allowanceLeft, useAccount, usePlan } from '../account/use-account';

const STORE_NAMES = { google: 'Google Play', apple: 'App Store' };

export function CurrentPlan({ subscription }: Pick<Entitlements, 'subscription'>): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const format = useFormat();
  const { billing } = useServices();
  const { data: account } = useAccount();
  const plan = usePlan();

  return (
    <Card
      title={t('yours')}
      aside={<Pill label={t(`common:plan.${plan}`)} tone={plan === 'free' ? 'primary' : 'paid'} />}
    >
      {account && plan !== 'free' && (
        <Text>{t('common:analysesLeft', { count: allowanceLeft(account) + account.credits })}</Text>
      )}
      {subscription && (
        <Text
          tone={subscription.state === 'grace' || subscription.state === 'hold' ? 'loss' : 'muted'}
        >
          {t(`state.${subscription.state}`, { date: format.date(subscription.periodEndsAt) })}
        </Text>
      )}
      {subscription && subscription.store !== billing.store && (
        <Text tone="muted">{t('otherStore', { store: STORE_NAMES[subscription.store] })}</Text>
      )}
    </Card>
  );
}
