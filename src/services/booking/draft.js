import { DAY, toMs } from '@nogoya/rules';
import { savePreferences, usePreferences } from '@store/preferences';
import { serverNow } from '@store/settings';

const LIFE_MS = DAY;

const selectDraft = ({ bookingDraft: draft }) =>
  serverNow() - toMs(draft?.createdAt) > LIFE_MS ? null : draft;

/** The booking that was last filled in and has been neither confirmed nor given up. */
export const useBookingDraft = () => usePreferences(selectDraft);

/** The reason and the code outlive a hold that expires, and the choice of person does not. */
export function draftFor({ id, doctorId, mode, createdAt, reason, dependantId, payments }) {
  const draft = selectDraft(usePreferences.getState());
  const hold = { appointmentId: id, doctorId, mode, createdAt, tries: payments.length };
  // What was sent with a later Pay, maybe on another phone, is newer than the draft.
  if (draft?.appointmentId === id && !(draft.tries < hold.tries)) return { ...draft, ...hold };
  if (payments.length > 0) return { ...hold, reason, dependantId };
  return { ...hold, reason: reason ?? draft?.reason ?? '', code: draft?.code };
}

// A full phone must not stop a booking.
export const saveDraft = bookingDraft => savePreferences({ bookingDraft }).catch(() => {});

export const forgetDraft = () => saveDraft(null);

/** Keeps what she typed for a hold that another has replaced, which its release would erase. */
export const carryDraftOver = draft => saveDraft(draft && { ...draft, appointmentId: null });

export function forgetSettledDraft({ id, confirmedAt, replacedById, statusEvent }) {
  const isDrafted = usePreferences.getState().bookingDraft?.appointmentId === id;
  if (isDrafted && (confirmedAt || replacedById || statusEvent === 'released')) forgetDraft();
}
