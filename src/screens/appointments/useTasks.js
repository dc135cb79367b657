import { mdiAutorenew, mdiCalendarRefreshOutline, mdiFlaskOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTaskList } from '@api/tasks';
import { slotsFor } from '@services/reminders/openNotice';
import { selectDismissed } from '@services/reminders/tasks';
import { usePreferences } from '@store/preferences';

export const TASK_LOOKS = {
  result: { square: true, icon: mdiFlaskOutline, tone: 'sky' },
  renewal: { square: true, icon: mdiAutorenew, tone: 'rose' },
  follow_up: { square: true, icon: mdiCalendarRefreshOutline, tone: 'plum' },
};

/** The tasks as this phone knows them, and `start(task)`, which leads to where one is done. */
export function useTasks() {
  const navigation = useNavigation();
  const dismissed = usePreferences(selectDismissed);
  const tasks = (useTaskList().data ?? []).map(task =>
    task.state === 'open' && dismissed.includes(task.id) ? { ...task, state: 'dismissed' } : task,
  );
  const start = task =>
    task.kind === 'result'
      ? navigation.navigate('Thread', { appointmentId: task.appointmentId })
      : navigation.navigate(...slotsFor(task));
  return { tasks, start };
}
