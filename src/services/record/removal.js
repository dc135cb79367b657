import { deleteDependant } from '@api/dependants';
import { keepToDependants } from '@api/family';
import { messageCache } from '@api/messages';
import { cachePath, removeFile } from '@device/files';
import { usePreferences } from '@store/preferences';
import { forgetDraft } from '../booking/draft';
import { setDraft } from '../chat/drafts';
import { eraseGoneFiles } from '../files/downloads';
import { discardPages } from '../files/scans';
import { discardUnsent } from '../outbox';
import { useOutbox } from '../outbox/state';

// Copies made to be handed to another app, which may hold anybody's details.
const HANDED_OVER = ['pdf', 'export'];

const discardWhere = isTheirs =>
  Promise.all(
    useOutbox
      .getState()
      .items.filter(isTheirs)
      .map(({ id }) => discardUnsent(id)),
  );

/** Takes off the phone what it holds of anybody who is not among `dependants`. */
export async function forgetRemovedPeople(dependants) {
  const ids = new Set(keepToDependants(dependants));
  if (ids.size === 0) return;
  for (const id of ids) {
    messageCache.remove(id);
    setDraft(id, '');
    await discardPages({ appointmentId: id });
  }
  await discardWhere(({ appointmentId }) => ids.has(appointmentId));
  await Promise.all(HANDED_OVER.map(folder => removeFile(cachePath(folder))));
}

export async function removeDependant(id) {
  const left = await deleteDependant(id);
  // The person is removed whatever fails here, and the next catch-up tries again.
  await Promise.allSettled([
    forgetRemovedPeople(left),
    discardWhere(({ details }) => details?.dependantId === id),
    discardPages({ scanKey: id }),
    usePreferences.getState().bookingDraft?.dependantId === id && forgetDraft(),
    eraseGoneFiles(),
  ]);
}
