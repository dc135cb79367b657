import { mdiBellRingOutline, mdiMessageProcessingOutline, mdiMessageTextOutline } from '@mdi/js';
import { SECOND } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { useChoicesBeingSaved, useProfile, useSaveChoices } from '@api/profile';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import { Button, RowGroup, Screen, Text, ToggleRow, TopBar } from '@components/ui';
import { TEST_DELAY_MS, testReminder, useReadiness } from '@services/reminders/readiness';
import { showFailure, showToast } from '@services/navigation/toast';
import { useOnline } from '@store/connection';
import ReadinessCard from './ReadinessCard';

function Switches({ profile }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const save = useSaveChoices();
  const choices = { ...profile, ...useChoicesBeingSaved() };
  const channel = profile.phoneProven ? 'sms' : 'email';
  const switchOf = name => ({
    value: choices[name],
    disabled: !isOnline,
    onChange: value => save.mutateAsync({ [name]: value }).catch(showFailure),
  });

  return (
    <RowGroup>
      <ToggleRow
        icon={mdiMessageProcessingOutline}
        title={t(`reminders.fallback.${channel}`)}
        detail={t('reminders.fallback.when')}
        {...switchOf('smsReminders')}
      />
      <ToggleRow
        icon={mdiMessageTextOutline}
        title={t('reminders.messages')}
        detail={t('reminders.messagesHidden')}
        {...switchOf('messageNotices')}
      />
    </RowGroup>
  );
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { notifications, alarms } = useReadiness();

  const test = () =>
    testReminder().then(
      () =>
        showToast(
          t(alarms ? 'reminders.test.set' : 'reminders.test.setLate', {
            seconds: TEST_DELAY_MS / SECOND,
          }),
          {
            tone: 'info',
            detail: t(alarms ? 'reminders.test.hint' : 'reminders.test.hintLate'),
          },
        ),
      showFailure,
    );

  return (
    <Screen head={<TopBar title={t('reminders.title')} />}>
      <OfflineNotice text={t('reminders.offline')} />
      <ReadinessCard />
      {profile.data ? <Switches profile={profile.data} /> : <NotLoaded query={profile} cards={1} />}
      <Button
        variant="tinted"
        icon={mdiBellRingOutline}
        label={t('reminders.test.action')}
        disabled={!notifications}
        onPress={test}
      />
      <Text variant="note" color="soft" center>
        {`${t('reminders.always')} ${t('reminders.discreet')}`}
      </Text>
    </Screen>
  );
}
