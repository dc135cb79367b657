import { refusal } from '@nogoya/rules';

export const threadNotOpen = refusal(409, 'thread_not_open', {
  fr: 'La conversation s’ouvre quand le rendez-vous est confirmé.',
  en: 'The chat opens once the appointment is confirmed.',
});
export const threadClosed = refusal(409, 'thread_closed', {
  fr: 'Cette conversation est fermée.',
  en: 'This chat is closed.',
});
export const outOfTurn = refusal(409, 'out_of_turn', {
  fr: 'Un message précédent n’a pas été enregistré. Renvoyez-le d’abord.',
  en: 'An earlier message was not stored. Send that one again first.',
});
