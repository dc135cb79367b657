import { mdiHospitalBuilding } from '@mdi/js';
import { toMs } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Badge, Chip, ListRow, RowGroup } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatLongDate } from '@i18n/format';
import { TASK_LOOKS, useTasks } from './useTasks';

/** A task that has lapsed, or that the calendar does not reach yet, is only named. */
function TaskRow({ kind, task, title, detail, onStart }) {
  const { t } = useTranslation();
  const now = useNow();
  const words = `conclusion.${kind}`;
  const action = t(`${words}.action`);
  let end = null;
  if (task?.state === 'done') end = <Badge tone="good" label={t(`${words}.done`)} />;
  else if (task?.state === 'sending') end = <Badge tone="waiting" label={t(`${words}.sending`)} />;
  else if (task && toMs(task.showsAt) <= now)
    end = <Chip label={action} aria-label={`${action}, ${title}`} onPress={() => onStart(task)} />;
  return <ListRow {...TASK_LOOKS[kind]} title={title} detail={detail} end={end} />;
}

export default function ConclusionTasks({ appointment: { id, conclusion } }) {
  const { t } = useTranslation();
  const now = useNow();
  const { tasks, start, sheet } = useTasks();
  const { tests, referral, followUpOn } = conclusion;
  if (tests.length === 0 && !referral && !followUpOn) return null;

  const own = tasks.filter(task => task.appointmentId === id);
  return (
    <>
      <RowGroup title={t('conclusion.toDo')}>
        {referral && (
          <ListRow
            square
            icon={mdiHospitalBuilding}
            tone="sun"
            title={referral}
            detail={t('conclusion.referral')}
          />
        )}
        {tests.map(test => (
          <TaskRow
            key={test}
            kind="result"
            task={own.find(task => task.test === test)}
            title={test}
            detail={t('conclusion.result.detail')}
            onStart={start}
          />
        ))}
        {followUpOn && (
          <TaskRow
            kind="follow_up"
            task={own.find(task => task.kind === 'follow_up')}
            title={t('conclusion.follow_up.title')}
            detail={t('conclusion.follow_up.around', { date: formatLongDate(followUpOn, now) })}
            onStart={start}
          />
        )}
      </RowGroup>
      {sheet}
    </>
  );
}
