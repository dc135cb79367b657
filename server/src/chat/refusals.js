import { refusal } from '@nogoya/rules';

export const outOfTurn = refusal(409, 'out_of_turn', {
  fr: 'Un message précédent n’a pas été enregistré. Renvoyez-le d’abord.',
  en: 'An earlier message was not stored. Send that one again first.',
});
