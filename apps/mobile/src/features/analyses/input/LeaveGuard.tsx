import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Prompt } from '../../../ui/Prompt';
import type { FormValues } from './form';

/** All that has been typed, in a shape that can be compared. */
export function typedText({ names, rows, odds }: FormValues): string {
  return JSON.stringify([names, rows, odds]);
}

/** Asks before typing is lost. `kept` lists the states that can be left without a loss. */
export function LeaveGuard({ kept }: { kept: (string | undefined)[] }): ReactElement | null {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const typed = useWatch({ compute: typedText });
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(!kept.includes(typed), ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <Prompt
      title={t('input.leaveTitle')}
      message={t('input.leaveMessage')}
      actions={[
        { label: t('input.leave'), kind: 'danger', onPress: () => navigation.dispatch(leaving) },
      ]}
      onClose={() => setLeaving(undefined)}
    />
  );
}
