import {
  mdiAlarm,
  mdiBatteryAlertVariantOutline,
  mdiBellAlertOutline,
  mdiBellCheckOutline,
  mdiBellOutline,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup } from '@components/ui';
import { isAndroid, openAlarmSettings } from '@device/notifications';
import { allowNotifications, useReadiness, useSettingsToFix } from '@services/reminders/readiness';
import BatterySheet from './BatterySheet';

/** Each thing that a reminder needs from the phone, with its true state and its fix. */
export default function ReadinessCard() {
  const { t } = useTranslation();
  const readiness = useReadiness();
  const count = useSettingsToFix();
  const [showsSteps, setShowsSteps] = useState(false);
  const needs = [
    { key: 'notifications', icon: mdiBellOutline, fix: allowNotifications },
    isAndroid && { key: 'alarms', icon: mdiAlarm, fix: openAlarmSettings },
    isAndroid && {
      key: 'battery',
      icon: mdiBatteryAlertVariantOutline,
      fix: () => setShowsSteps(true),
    },
  ].filter(Boolean);

  return (
    <>
      <RowGroup>
        {count > 0 ? (
          <ListRow
            icon={mdiBellAlertOutline}
            tone="waiting"
            title={t('reminders.toFix', { count })}
            detail={t('reminders.toFixWhy')}
          />
        ) : (
          <ListRow
            icon={mdiBellCheckOutline}
            tone="good"
            title={t('reminders.allSet')}
            detail={t('reminders.allSetWhy')}
          />
        )}
        {needs.map(({ key, icon, fix }) => {
          const isMet = readiness[key];
          return (
            <ListRow
              key={key}
              icon={icon}
              title={t(`reminders.needs.${key}.name`)}
              detail={isMet ? null : t(`reminders.needs.${key}.risk`)}
              onPress={isMet ? undefined : fix}
              end={
                <Badge
                  tone={isMet ? 'good' : 'waiting'}
                  label={t(isMet ? `reminders.needs.${key}.met` : 'reminders.fix')}
                />
              }
            />
          );
        })}
      </RowGroup>
      <BatterySheet open={showsSteps} onClose={() => setShowsSteps(false)} />
    </>
  );
}
