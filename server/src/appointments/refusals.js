import { CALENDAR_DAYS, refusal } from '@nogoya/rules';

export const slotTaken = refusal(409, 'slot_taken', {
  fr: 'Cette place vient d’être prise',
  en: 'This slot was just taken',
});
export const slotNotOffered = refusal(409, 'slot_not_offered', {
  fr: 'Cette heure n’est plus proposée',
  en: 'This slot is no longer offered',
});
export const slotTooSoon = refusal(409, 'slot_too_soon', {
  fr: 'Un rendez-vous se réserve au plus tard 10 minutes avant son début.',
  en: 'A slot can be chosen until 10 minutes before it starts.',
});
export const slotTooFar = refusal(409, 'slot_too_far', {
  fr: `Un rendez-vous se réserve dans les ${CALENDAR_DAYS} jours à venir.`,
  en: `A slot can be chosen only within the next ${CALENDAR_DAYS} days.`,
});
export const slotOverlaps = refusal(409, 'slot_overlaps', {
  fr: 'Vous avez déjà un rendez-vous à cette heure.',
  en: 'You already have an appointment at that time.',
});
export const holdExpired = refusal(409, 'hold_expired', {
  fr: 'Les 10 minutes sont écoulées. Choisissez à nouveau une heure.',
  en: 'The 10 minutes are over. Choose a slot again.',
});
export const threadNotOpen = refusal(409, 'thread_not_open', {
  fr: 'Les messages s’ouvrent quand le rendez-vous est confirmé.',
  en: 'The chat opens once the appointment is confirmed.',
});
export const threadClosed = refusal(409, 'thread_closed', {
  fr: 'Les messages de cette consultation sont fermés.',
  en: 'This chat is closed.',
});
