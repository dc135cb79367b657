import { badInput, refusal } from '@nogoya/rules';

export const hospitalUnknown = badInput('hospital_unknown', {
  fr: 'Aucun hôpital ne porte cet identifiant (hospitalId).',
  en: 'No hospital has this id (hospitalId).',
});
export const licenceTaken = refusal(409, 'licence_taken', {
  fr: 'Un autre médecin a déjà ce numéro d’inscription (licenceNo).',
  en: 'Another doctor already has this licence number (licenceNo).',
});
export const slotInPast = badInput('slot_in_past', {
  fr: 'Un créneau doit commencer dans le futur (startsAt).',
  en: 'A slot must start in the future (startsAt).',
});
export const slotClashes = refusal(409, 'slot_clashes', {
  fr: 'Ce créneau en chevauche un autre du même médecin.',
  en: 'This slot overlaps another of the same doctor.',
});
export const slotSpent = refusal(409, 'slot_spent', {
  fr: 'Ce créneau a déjà servi et ne peut pas être retiré.',
  en: 'This slot has been used and cannot be withdrawn.',
});
