import { mdiBatteryAlertVariantOutline, mdiBellRingOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, RowGroup, Text } from '@components/ui';
import { allowNotifications, useReadiness } from '@services/reminders/readiness';
import { ensureAlarms } from '@services/reminders/sync';
import { savePreferences, usePreferences } from '@store/preferences';

function BatteryTip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFirstTime] = useState(() => !usePreferences.getState().hasSeenBatteryTip);
  useEffect(() => void savePreferences({ hasSeenBatteryTip: true }), []);
  if (!isFirstTime) return null;

  return (
    <RowGroup>
      <ListRow
        icon={mdiBatteryAlertVariantOutline}
        tone="waiting"
        title={t('reminders.setup.tipTitle')}
        detail={t('reminders.setup.tip')}
        onPress={() => navigation.navigate('Notifications')}
      />
    </RowGroup>
  );
}

/** After a confirmation: asks for notifications with the reason, and warns once of what may silence them. */
export default function ReminderSetup({ appointment: { id, startsAt } }) {
  const { t } = useTranslation();
  const { notifications, alarms, battery } = useReadiness();
  const hasAsked = usePreferences(preferences => preferences.hasAskedNotifications);
  // The socket may be down, and the alarms must be set before the app is closed.
  useEffect(() => void ensureAlarms({ id, startsAt }), [id, startsAt]);

  if (!notifications && !hasAsked) {
    return (
      <Card>
        <Text variant="strong">{t('reminders.setup.askTitle')}</Text>
        <Text variant="small" color="soft">
          {t('reminders.setup.askReason')}
        </Text>
        <Button
          variant="tinted"
          icon={mdiBellRingOutline}
          label={t('reminders.setup.allow')}
          onPress={allowNotifications}
        />
      </Card>
    );
  }
  return notifications && !(alarms && battery) && <BatteryTip />;
}
