import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../ports/services';
import { LinkRow } from '../../ui/LinkRow';
import { useToast } from '../../ui/Toasts';

/** On every plan, since consent that was given on Free can be taken back later. */
export function AdPrivacySetting(): ReactElement | null {
  const { t } = useTranslation(['credits', 'common']);
  const { rewardedAds } = useServices();
  const toast = useToast();
  const { data: isRequired } = useQuery({
    queryKey: ['ad-privacy'],
    queryFn: () => rewardedAds.hasPrivacyChoices(),
  });
  if (!isRequired) return null;
  return (
    <LinkRow
      icon="shield-account-outline"
      title={t('privacy')}
      onPress={() =>
        void rewardedAds.showPrivacyChoices().catch(() => toast(t('common:loadFailed')))
      }
    />
  );
}
