import { PURGE_AFTER_DAYS, requestDeletion } from '@fmp/contract/deletion';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../../api/problem';
import { useApiMutation } from '../../api/use-api';
import { useSession } from '../../api/use-session';
import { LinkRow } from '../../ui/LinkRow';
import { Prompt } from '../../ui/Prompt';
import { useToast } from '../../ui/Toasts';

export function DeleteAccountSetting(): ReactElement {
  const { t } = useTranslation(['legal', 'errors']);
  const { signOut } = useSession();
  const toast = useToast();
  const [isAsking, setAsking] = useState(false);
  const { mutate, isPending } = useApiMutation(requestDeletion, {
    onSuccess() {
      toast(t('deletion.done', { days: PURGE_AFTER_DAYS }));
      void signOut();
    },
    onError(error) {
      setAsking(false);
      toast(t(`errors:${problemOf(error)}`));
    },
  });

  return (
    <>
      <LinkRow
        icon="delete-outline"
        tone="loss"
        title={t('deletion.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Prompt
          title={t('deletion.title')}
          message={`${t('deletion.effect', { days: PURGE_AFTER_DAYS })}\n\n${t('deletion.billing')}`}
          actions={[
            {
              kind: 'danger',
              label: t('deletion.action'),
              busy: isPending,
              onPress: () => mutate({ body: { confirmed: true } }),
            },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
