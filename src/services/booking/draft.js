import { savePreferences, usePreferences } from '@store/preferences';

const savedDraft = () => usePreferences.getState().bookingDraft;

/** What was filled in before. The reason outlives an unpaid hold, and the choice of person does not. */
export function draftFor({ id, reason, dependantId, payments }) {
  const draft = savedDraft();
  if (draft?.appointmentId === id) return draft;
  return {
    appointmentId: id,
    reason: reason ?? draft?.reason ?? '',
    dependantId: payments.length > 0 ? dependantId : undefined,
  };
}

// A full phone must not stop a booking.
export const saveDraft = bookingDraft => savePreferences({ bookingDraft }).catch(() => {});

export function forgetConfirmedDraft({ id, confirmedAt }) {
  if (confirmedAt && savedDraft()?.appointmentId === id) saveDraft(null);
}
