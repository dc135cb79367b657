import { mdiClose, mdiMessageTextOutline } from '@mdi/js';
import { dayOf, toMs } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { itemsOf } from '@api/queryClient';
import { useThreads, useUnreadCount } from '@api/threads';
import {
  ConfirmSheet,
  Count,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Stack,
  Text,
} from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatAgo, formatComingDay, formatDoctor, formatLongDate } from '@i18n/format';
import { dismissTask } from '@services/reminders/tasks';
import { GAPS } from '@theme';
import { TASK_LOOKS, useTasks } from '../appointments/useTasks';

// A long list of tests must not push the rest off the screen. The next shows as one leaves.
const MOST_RESULTS = 3;

function pickShown(tasks, now) {
  const ofKind = kind =>
    tasks.filter(
      task =>
        task.kind === kind &&
        task.state === 'open' &&
        toMs(task.showsAt) <= now &&
        now < toMs(task.lapsesAt),
    );
  return [...ofKind('result').slice(0, MOST_RESULTS), ...ofKind('renewal'), ...ofKind('follow_up')];
}

function wordTask({ kind, test, dueOn, dependantId, personName, ...task }, t, now) {
  const doctor = formatDoctor(task.doctor);
  const person = dependantId && t('home.next.for', { name: personName });
  const seeAgain = t('home.toDo.seeAgain', { doctor });
  const lines = (title, ...parts) => ({ title, detail: parts.filter(Boolean).join(' · ') });

  if (kind === 'result') return lines(t('home.toDo.result'), test, person || doctor);
  if (kind === 'follow_up')
    return lines(
      seeAgain,
      t('conclusion.follow_up.around', { date: formatLongDate(dueOn, now) }),
      person,
    );
  const ending = t(dueOn < dayOf(now) ? 'home.toDo.ended' : 'home.toDo.ends', {
    context: dependantId && 'dependant',
    day: formatComingDay(dueOn, now),
  });
  return lines(ending, person, seeAgain);
}

function UnreadMessages({ count, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const thread = itemsOf(useThreads().data).find(({ unreadCount }) => unreadCount > 0);
  return (
    <ListRow
      square
      icon={mdiMessageTextOutline}
      tone="teal"
      title={t('home.unread', { count })}
      detail={
        thread && `${formatDoctor(thread.doctor)} · ${formatAgo(thread.lastMessage.sentAt, now)}`
      }
      end={<Count count={count} />}
      onPress={() =>
        thread?.unreadCount === count
          ? navigation.navigate('Thread', { appointmentId: thread.id })
          : navigation.navigate('Inbox')
      }
    />
  );
}

export default function ToDo() {
  const { t } = useTranslation();
  const now = useNow();
  const unreadCount = useUnreadCount();
  const { tasks, start, sheet } = useTasks();
  const [asked, setAsked] = useState({ open: false });
  const shown = pickShown(tasks, now);
  if (shown.length + unreadCount === 0) return null;

  const close = () => setAsked({ ...asked, open: false });
  function dismiss() {
    close();
    dismissTask(asked.id);
  }

  return (
    <Stack gap="sm">
      <Text variant="strong" role="heading">
        {t('conclusion.toDo')}
      </Text>
      <RowGroup>
        {shown.map(task => {
          const { title, detail } = wordTask(task, t, now);
          const text = `${title} · ${detail}`;
          return (
            <Row key={task.id} gap={null}>
              <Stack grow>
                <ListRow
                  {...TASK_LOOKS[task.kind]}
                  title={title}
                  detail={detail}
                  end={null}
                  onPress={() => start(task)}
                />
              </Stack>
              <IconButton
                icon={mdiClose}
                variant="soft"
                label={`${t('home.toDo.dismiss')}, ${text}`}
                style={styles.dismiss}
                onPress={() => setAsked({ open: true, id: task.id, text })}
              />
            </Row>
          );
        })}
        {unreadCount > 0 && <UnreadMessages count={unreadCount} now={now} />}
      </RowGroup>
      {sheet}
      <ConfirmSheet
        open={asked.open}
        variant="main"
        title={t('home.toDo.dismissTitle')}
        text={asked.text}
        confirmLabel={t('home.toDo.dismiss')}
        keepLabel={t('home.toDo.keep')}
        onConfirm={dismiss}
        onClose={close}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  dismiss: { marginRight: -GAPS.md },
});
