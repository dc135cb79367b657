import {
  mdiAlarm,
  mdiBellOffOutline,
  mdiBellOutline,
  mdiFileDocumentCheckOutline,
  mdiMessageTextOutline,
  mdiVideoOutline,
} from '@mdi/js';
import { joinOpensAt } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@components/ui';
import { formatHour } from '@i18n/format';
import { useReadiness } from '@services/reminders/readiness';
import { useFallback } from './useFallback';

/** What will happen and when. It promises only what this phone, as it is set, can do. */
export default function WhatNext({ appointment }) {
  const { t } = useTranslation();
  const { notifications, alarms } = useReadiness();
  const fallback = useFallback();
  const { reminders = [], mode, startsAt } = appointment;
  const way = !notifications ? fallback : alarms ? 'exact' : 'inexact';

  const step = (icon, name, at, detail = `${name}Detail`) => (
    <ListRow
      compact
      icon={icon}
      title={t(`reminders.next.${name}`, { time: at && formatHour(at) })}
      detail={t(`reminders.next.${detail}`)}
    />
  );
  return (
    <RowGroup divided={false}>
      {reminders.length > 0 &&
        step(
          way === 'none' ? mdiBellOffOutline : mdiBellOutline,
          reminders.length > 1 ? 'reminders' : 'reminder',
          reminders.at(-1).sendAt,
          `way.${way}`,
        )}
      {step(
        mode === 'video' ? mdiVideoOutline : mdiMessageTextOutline,
        mode,
        joinOpensAt(appointment),
      )}
      {notifications && step(mdiAlarm, alarms ? 'ring' : 'lateRing', startsAt, 'ringDetail')}
      {step(mdiFileDocumentCheckOutline, 'after')}
    </RowGroup>
  );
}
