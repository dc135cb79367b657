import { create } from 'zustand';
import { watchAppState } from '@device/appState';
import { UNSENT } from '@store/vault';

const NAME = `${UNSENT}drafts`;
const SAVE_DELAY_MS = 400;

const useDrafts = create(() => ({}));

export const useDraft = appointmentId => useDrafts(drafts => drafts[appointmentId] ?? '');
export const draftOf = appointmentId => useDrafts.getState()[appointmentId] ?? '';

export function setDraft(appointmentId, text) {
  const { [appointmentId]: replaced, ...others } = useDrafts.getState();
  useDrafts.setState(text ? { ...others, [appointmentId]: text } : others, true);
}

/** Keeps what was typed in each thread and not sent. */
export async function startDrafts({ vault }) {
  let timer = null;
  useDrafts.setState((await vault.get(NAME)) ?? {}, true);

  function save() {
    clearTimeout(timer);
    timer = null;
    const drafts = useDrafts.getState();
    // The text is still in its field, and the next keystroke tries again.
    (Object.keys(drafts).length > 0 ? vault.set(NAME, drafts) : vault.remove(NAME)).catch(() => {});
  }

  return [
    watchAppState(() => timer && save()),
    useDrafts.subscribe((drafts, before) => {
      // A draft that was just sent must not come back if the app is killed now.
      if (Object.keys(drafts).length < Object.keys(before).length) save();
      else timer ??= setTimeout(save, SAVE_DELAY_MS);
    }),
    () => timer && save(),
    () => useDrafts.setState({}, true),
  ];
}
