import { badInput, refusal } from '@nogoya/rules';

export const outsideStartWindow = refusal(409, 'outside_start_window', {
  fr: 'Une consultation commence entre 5 minutes avant et 30 minutes après l’heure prévue.',
  en: 'A consultation starts between 5 minutes before and 30 minutes after its time.',
});
export const problemNotReportable = refusal(409, 'problem_not_reportable', {
  fr: 'Un problème se signale dans les 7 jours qui suivent la consultation.',
  en: 'A problem can be reported in the 7 days after the consultation.',
});
export const problemAlreadyDecided = refusal(409, 'problem_already_decided', {
  fr: 'Une autre décision a déjà été prise sur ce signalement.',
  en: 'This report has already been decided otherwise.',
});

export const attemptOutsideWindow = refusal(409, 'attempt_outside_window', {
  fr: 'Cet essai n’a pas eu lieu à l’heure du rendez-vous.',
  en: 'This attempt was not made at the time of the appointment.',
});
export const attemptTooLate = refusal(409, 'attempt_too_late', {
  fr: 'Plus de 24 heures ont passé depuis ce rendez-vous. Utilisez « Signaler un problème ».',
  en: 'This appointment was over 24 hours ago. Use "Report a problem".',
});

export const cannotConclude = refusal(409, 'cannot_conclude', {
  fr: 'Une conclusion se rédige entre le début de la consultation et la fermeture de la conversation.',
  en: 'A conclusion is written between the start of the consultation and the closing of its thread.',
});
export const followUpPast = badInput('follow_up_past', {
  fr: 'La date de suivi (followUpOn) est déjà passée.',
  en: 'The follow-up date (followUpOn) has already passed.',
});
export const followUpTooFar = badInput('follow_up_too_far', {
  fr: ({ years }) => `La date de suivi (followUpOn) est à plus de ${years} ans.`,
  en: ({ years }) => `The follow-up date (followUpOn) is over ${years} years away.`,
});

export const delayOutOfRange = refusal(400, 'delay_out_of_range', {
  fr: ({ least, most }) =>
    `Un retard va de ${least} à ${most} minutes. Au-delà, annulez le rendez-vous.`,
  en: ({ least, most }) =>
    `A delay is ${least} to ${most} minutes. Beyond that, cancel the appointment.`,
});
export const delayTooEarly = refusal(409, 'delay_too_early', {
  fr: 'Un retard s’annonce au plus tôt 2 heures avant le rendez-vous.',
  en: 'A delay can be announced from 2 hours before the appointment.',
});
export const delayAlreadyPassed = refusal(409, 'delay_already_passed', {
  fr: 'Cette heure est déjà passée. Le retard se compte depuis l’heure du rendez-vous.',
  en: 'That time has already passed. A delay counts from the time of the appointment.',
});
