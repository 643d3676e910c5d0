import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnSignOut, useSession } from '../../api/use-session';
import { useFormat } from '../../i18n/format';
import { useServices } from '../../ports/services';
import { useAccount, usePlan } from '../account/use-account';
import { useMatchWords } from '../matches/use-match-words';
import { useTracked } from '../tracking/use-tracked';
import { createSnapshot } from './snapshot';

/** Sends the widget a new snapshot after each poll, and when the plan or language changes. */
export function WidgetSync(): null {
  const { widget } = useServices();
  const { userId } = useSession();
  const { t } = useTranslation('widget');
  const format = useFormat();
  const words = useMatchWords();
  const plan = usePlan();
  const planEndsAt = useAccount().data?.planEndsAt;
  const { data: tracked, dataUpdatedAt } = useTracked();

  useEffect(() => {
    // An effect still pending at sign-out must not restore the cleared snapshot.
    if (!tracked || planEndsAt === undefined || !userId()) return;
    const { matches, staleSince } = tracked;
    const updatedAt = staleSince ? Date.parse(staleSince) : dataUpdatedAt;
    widget.show(createSnapshot({ plan, planEndsAt, matches, updatedAt }, { t, format, words }));
  }, [widget, userId, plan, planEndsAt, tracked, dataUpdatedAt, t, format, words]);
  useOnSignOut(() => widget.clear());

  return null;
}
