import { mdiAutorenew, mdiCalendarRefreshOutline, mdiFlaskOutline } from '@mdi/js';
import { threadState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useTaskList } from '@api/tasks';
import { inbox } from '@api/threads';
import AddDocumentSheet from '@components/AddDocumentSheet';
import { useOutbox } from '@services/outbox/state';
import { slotsFor } from '@services/reminders/openNotice';
import { selectDismissed } from '@services/reminders/tasks';
import { usePreferences } from '@store/preferences';
import { serverNow } from '@store/settings';

export const TASK_LOOKS = {
  result: { square: true, icon: mdiFlaskOutline, tone: 'sky' },
  renewal: { square: true, icon: mdiAutorenew, tone: 'rose' },
  follow_up: { square: true, icon: mdiCalendarRefreshOutline, tone: 'plum' },
};

const selectSending = ({ items }) =>
  items.filter(({ refusal }) => !refusal).map(({ details }) => details?.taskId);

/** A result goes into the thread while it is open, and else into that person's record. */
function presetFor({ id, test, appointmentId, dependantId }) {
  const isOpen = threadState(inbox.findThread(appointmentId) ?? {}, serverNow()) === 'open';
  const where = isOpen ? { appointmentId } : { person: dependantId ?? 'self' };
  return { ...where, title: test, type: 'lab', taskId: id };
}

/** The tasks as this phone knows them. `start(task)` leads to where one is done, maybe by `sheet`. */
export function useTasks() {
  const navigation = useNavigation();
  const dismissed = usePreferences(selectDismissed);
  const sending = useOutbox(useShallow(selectSending));
  const [result, setResult] = useState({ open: false });

  function stateOf({ id, state }) {
    if (state === 'done') return state;
    return sending.includes(id) ? 'sending' : dismissed.includes(id) ? 'dismissed' : state;
  }

  return {
    tasks: (useTaskList().data ?? []).map(task => ({ ...task, state: stateOf(task) })),
    start: task =>
      task.kind === 'result'
        ? setResult({ open: true, title: task.test, preset: presetFor(task) })
        : navigation.navigate(...slotsFor(task)),
    sheet: <AddDocumentSheet {...result} onClose={() => setResult({ ...result, open: false })} />,
  };
}
