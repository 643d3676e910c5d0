import { type Entitlements, givesAccess } from '@fmp/contract/entitlements';
import { PLAN_IDS } from '@fmp/contract/plans';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/connectivity';
import type { Product } from '../../ports/billing';
import { useServices } from '../../ports/services';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Prompt } from '../../ui/Prompt';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { Comparison } from './Comparison';
import { Offer } from './Offer';
import { useCheckout } from './use-checkout';

interface Props extends Entitlements {
  /** Puts VIP first, for a user who came for something that only it has. */
  needsVip: boolean;
}

export function Shop({ stores, trialOffered, subscription, needsVip }: Props): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const checkout = useCheckout(subscription?.tier);
  const listing = useQuery({ queryKey: ['products'], queryFn: () => billing.listProducts() });

  const isOnSale = stores.includes(billing.store);
  const products = (isOnSale && listing.data) || [];
  const isBusy = !isOnline || checkout.underWay !== undefined;
  const isBilledElsewhere = subscription !== null && subscription.store !== billing.store;
  // A store replaces only a running plan of its own. Beside any other, buying means paying twice.
  const canBuy = !subscription || (!isBilledElsewhere && givesAccess(subscription.state));
  const hasTrial = ({ tier, trialDays }: Product): boolean =>
    trialOffered && tier === 'premium' && trialDays !== undefined;

  return (
    <>
      {(needsVip ? [...products].reverse() : products).map((product) => (
        <Offer
          key={product.tier}
          product={product}
          withTrial={hasTrial(product)}
          isHeld={subscription?.tier === product.tier}
          disabled={isBusy || !canBuy}
          checkout={checkout}
        />
      ))}
      {products.length > 0 && (
        <Text variant="caption" align="center">
          {t('renewalTerms')}
        </Text>
      )}
      {listing.isLoading && <Skeleton />}
      {!listing.isLoading && products.length === 0 && (
        <Banner
          icon="store-alert-outline"
          message={t(isOnSale ? 'noPrices' : 'notOnSale')}
          action={
            isOnSale
              ? { label: t('common:retry'), onPress: () => void listing.refetch() }
              : undefined
          }
        />
      )}
      <Comparison plans={PLAN_IDS.filter((id) => id !== 'trial' || products.some(hasTrial))} />
      <Card flush>
        <LinkRow
          icon="restore"
          title={t('restore')}
          disabled={isBusy || !isOnSale}
          onPress={() => checkout.start('restore')}
        />
        <LinkRow
          icon="open-in-new"
          title={t('manage')}
          disabled={isBusy || isBilledElsewhere}
          onPress={() => checkout.start('manage')}
        />
      </Card>
      {checkout.failure !== undefined && (
        <Prompt
          title={t('outcome.failed')}
          message={checkout.failure}
          onClose={checkout.dismissFailure}
        />
      )}
    </>
  );
}
