import { getAccount, updateAccount } from '@fmp/contract/account';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { keyOf, useApiMutation } from '../../api/use-api';
import { useLocale } from '../../i18n/languages';
import { deviceTimeZone, useAccount } from './use-account';

/** Tells the server when the phone's language or time zone is no longer the account's. */
export function PreferenceSync(): null {
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const locale = useLocale();
  const timeZone = deviceTimeZone();
  const { data: account } = useAccount();
  const differs =
    account !== undefined && (account.locale !== locale || account.timeZone !== timeZone);
  const { mutate } = useApiMutation(updateAccount, {
    onSuccess: (saved) => client.setQueryData(keyOf(getAccount), saved),
  });

  useEffect(() => {
    if (differs && isOnline) mutate({ body: { locale, timeZone } });
  }, [differs, isOnline, locale, timeZone, mutate]);

  return null;
}
