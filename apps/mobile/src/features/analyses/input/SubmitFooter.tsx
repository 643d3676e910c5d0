import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api/connectivity';
import type { Problem } from '../../../api/problem';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { allowanceLeft, useAccount } from '../../account/use-account';
import { useMoreAnalyses } from '../use-more-analyses';

interface Props {
  isPending: boolean;
  problem?: Problem;
  onSubmit: () => void;
}

/** The button that spends, saying what it spends, under the reason why it last could not. */
export function SubmitFooter({ isPending, problem, onSubmit }: Props): ReactElement {
  const { t } = useTranslation(['analysis', 'common', 'errors']);
  const isOnline = useIsOnline();
  const getMore = useMoreAnalyses();
  const { data: account } = useAccount();
  const left = account ? allowanceLeft(account) : 0;

  return (
    <>
      {!isOnline && <Banner icon="wifi-off" message={t('errors:offline')} />}
      {isOnline && problem && problem !== 'no_credits' && (
        <Banner
          isError
          icon="alert-circle-outline"
          message={t(`errors:${problem}`)}
          action={
            problem === 'daily_limit'
              ? { label: t('common:seePlans'), onPress: getMore }
              : undefined
          }
        />
      )}
      <Button
        label={left > 0 ? t('input.spendAllowance', { left }) : t('input.spendCredit')}
        disabled={!isOnline}
        busy={isPending}
        onPress={onSubmit}
      />
    </>
  );
}
