import { getEntitlements } from '@fmp/contract/entitlements';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POLL_MS, useApiQuery } from '../../api/use-api';
import type { ScreenProps, UpgradeReason } from '../../app/routes';
import { Banner } from '../../ui/Banner';
import { QueryPage } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { usePlan, useRefreshAccount } from '../account/use-account';
import { LegalLinks } from '../legal/LegalLinks';
import { CurrentPlan } from './CurrentPlan';
import { Shop } from './Shop';

const VIP_REASONS = new Set<UpgradeReason | undefined>([
  'vipMarket',
  'engine',
  'commentary',
  'filter',
]);

export function PlansScreen({ route }: ScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation('plans');
  const reason = route.params?.reason;
  const plan = usePlan();
  const [planOnArrival] = useState(plan);
  const refreshAccount = useRefreshAccount();
  const entitlements = useApiQuery(getEntitlements, {}, { staleTime: 0, refetchInterval: POLL_MS });
  const subscription = entitlements.data?.subscription;

  // A subscription also changes outside the app, and the plan shown must keep up with it.
  useEffect(() => {
    if (subscription !== undefined) void refreshAccount();
  }, [subscription, refreshAccount]);

  return (
    <Screen title={t('title')}>
      <QueryPage query={entitlements}>
        {(data) => (
          <>
            {reason && plan === planOnArrival && (
              <Banner icon="lock-outline" message={t(`reason.${reason}`)} />
            )}
            <CurrentPlan subscription={data.subscription} />
            <Shop {...data} needsVip={VIP_REASONS.has(reason)} />
            <LegalLinks />
          </>
        )}
      </QueryPage>
    </Screen>
  );
}
