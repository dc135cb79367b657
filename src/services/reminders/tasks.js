import { socket } from '@api/socket';
import { refreshTasks, sendDismissal } from '@api/tasks';
import { savePreferences, usePreferences } from '@store/preferences';

const NONE = [];

/** The tasks that she has dismissed on this phone, until the server has been told. */
export const selectDismissed = preferences => preferences.dismissedTaskIds ?? NONE;

const dismissed = () => selectDismissed(usePreferences.getState());

// A full phone can still tell the server from memory.
const save = dismissedTaskIds => savePreferences({ dismissedTaskIds }).catch(() => {});

export const dismissTask = id => save([...dismissed(), id]);

/** Keeps what is left to do the same on every phone of the account. */
export function startTasks({ onCatchUp }) {
  const sync = onCatchUp(async () => {
    for (const id of dismissed()) {
      await sendDismissal(id);
      await save(dismissed().filter(other => other !== id));
    }
    await refreshTasks();
  });
  return [
    socket.on('tasks', sync),
    usePreferences.subscribe(
      (now, before) => selectDismissed(now).length > selectDismissed(before).length && sync(),
    ),
  ];
}
