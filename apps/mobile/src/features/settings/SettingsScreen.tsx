import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/use-session';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Page } from '../../ui/Page';
import { Prompt } from '../../ui/Prompt';
import { Screen } from '../../ui/Screen';
import { AdPrivacySetting } from '../credits/AdPrivacySetting';
import { DeleteAccountSetting } from '../deletion/DeleteAccountSetting';
import { LegalNotice } from '../legal/LegalNotice';
import { PlanSetting } from '../plans/PlanSetting';
import { ReminderLeadSetting } from '../reminders/ReminderLeadSetting';
import { LanguagePicker } from './LanguagePicker';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const [isLeaving, setLeaving] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <Page>
        <PlanSetting />
        <Card flush>
          <LanguagePicker icon="translate" />
          <ReminderLeadSetting />
          <AdPrivacySetting />
        </Card>
        <Card flush>
          <LinkRow icon="logout" title={t('settings.signOut')} onPress={() => setLeaving(true)} />
          <DeleteAccountSetting />
        </Card>
        <LegalNotice />
      </Page>
      {isLeaving && (
        <Prompt
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          actions={[{ label: t('settings.signOut'), onPress: () => void signOut() }]}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
