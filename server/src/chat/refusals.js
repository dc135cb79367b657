import { refusal, WITHDRAW_MINUTES } from '@nogoya/rules';

export const tooLateToWithdraw = refusal(409, 'too_late_to_withdraw', {
  fr: `Ce message a été lu et date de plus de ${WITHDRAW_MINUTES} minutes. Son destinataire l’a toujours.`,
  en: `This message was read and is over ${WITHDRAW_MINUTES} minutes old. The other side still has it.`,
});

export const outOfTurn = refusal(409, 'out_of_turn', {
  fr: 'Un message précédent n’a pas été enregistré. Renvoyez-le d’abord.',
  en: 'An earlier message was not stored. Send that one again first.',
});
