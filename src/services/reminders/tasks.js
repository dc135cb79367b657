import { socket } from '@api/socket';
import { refreshTasks, sendDismissal } from '@api/tasks';
import { savePreferences, usePreferences } from '@store/preferences';

const NONE = [];

/** The tasks that she has dismissed on this phone, until the server's list says so too. */
export const selectDismissed = preferences => preferences.dismissedTaskIds ?? NONE;

const dismissed = () => selectDismissed(usePreferences.getState());

export const dismissTask = id => savePreferences({ dismissedTaskIds: [...dismissed(), id] });

/** Keeps what is left to do the same on every phone of the account. */
export function startTasks({ onCatchUp }) {
  const sync = onCatchUp(async () => {
    const ids = dismissed();
    await Promise.all(ids.map(sendDismissal));
    await refreshTasks();
    if (ids.length > 0)
      await savePreferences({ dismissedTaskIds: dismissed().filter(id => !ids.includes(id)) });
  });
  return [
    socket.on('tasks', sync),
    usePreferences.subscribe(
      (now, before) => selectDismissed(now).length > selectDismissed(before).length && sync(),
    ),
  ];
}
