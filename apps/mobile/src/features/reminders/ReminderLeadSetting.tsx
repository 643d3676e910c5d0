import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '../../ui/Picker';
import { LEAD_MINUTES, saveLeadMinutes, useStoredReminders } from './stored-reminders';

export function ReminderLeadSetting(): ReactElement {
  const { t } = useTranslation('reminders');
  const { leadMinutes } = useStoredReminders();
  return (
    <Picker
      title={t('lead.title')}
      icon="bell-outline"
      options={LEAD_MINUTES.map((value) => ({
        value,
        label: t('lead.option', { minutes: value }),
      }))}
      value={leadMinutes}
      onChange={(minutes) => void saveLeadMinutes(minutes)}
    />
  );
}
