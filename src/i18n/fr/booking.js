export default {
  title: 'Réservation',
  held: 'Gardé {{timer}}',
  heldUntil: 'Créneau gardé jusqu’à {{time}}',
  finish: 'Terminer la réservation',
  offline: 'Il faut du réseau pour réserver et payer.',
  person: {
    label: 'Pour qui ?',
    me: 'Moi',
    add: 'Un proche',
    missing: 'Indiquez pour qui est la consultation.',
    beside: 'Ce proche devra être à côté de ce téléphone pendant la consultation.',
  },
  reason: {
    label: 'Motif de la consultation',
    example: 'Symptômes et durée',
    hint: '{{length}} / {{max}} · Seul le médecin le lira.',
  },
  promo: {
    label: 'Code promo',
    optional: 'Facultatif',
    apply: 'Appliquer',
    remove: 'Retirer',
    saving: 'Vous économisez {{amount}}.',
  },
  provider: 'Moyen de paiement',
  orange: {
    dial: 'Composez le {{ussd}}',
    why: 'Vous recevrez votre code de paiement.',
  },
  price: { fee: 'Consultation', code: 'Code {{code}}', due: 'À payer' },
  pay: 'Payer {{amount}}',
  confirmFree: 'Confirmer',
  retry: 'Réessayer',
  reopen: 'Rouvrir le paiement',
  payAnotherWay: 'Payer autrement',
  share: {
    action: 'Quelqu’un d’autre paie',
    message:
      'Pouvez-vous payer {{amount}} pour moi par {{provider}}, avant {{time}} (heure d’Abidjan) ? {{url}}',
  },
  release: {
    action: 'Libérer le créneau',
    title: 'Libérer ce créneau ?',
    text: 'Un autre patient pourra le réserver.',
    ifPaid: 'Si vous avez déjà payé, vous serez remboursé.',
    confirm: 'Oui, le libérer',
    keep: 'Le garder',
  },
  checkout: {
    inBrowser: 'Ouvrir dans le navigateur',
    noWave:
      'L’application Wave n’est pas sur ce téléphone. Installez-la, ou revenez en arrière pour payer autrement ou envoyer le lien à un proche.',
    notLoaded: 'La page de paiement ne s’est pas chargée',
  },
  pending: {
    title: 'Nous vérifions votre paiement. Ne\u00a0payez pas une seconde fois.',
    hint: 'Cette page se mettra à jour quand {{provider}} aura répondu. Pas encore payé ? Rouvrez le paiement.',
  },
  mismatch: {
    title: 'Votre paiement est à l’étude',
    hint: 'Le paiement reçu ne correspond pas à cette réservation. Notre équipe le vérifie et vous le remboursera.',
  },
  failed: {
    title: 'Le paiement a échoué',
    hint: 'Vérifiez votre solde {{provider}}, puis réessayez. Votre créneau reste gardé jusqu’à {{time}}.',
  },
  closed: {
    expired:
      'Le créneau n’est gardé que 10 minutes. Choisissez-en un à nouveau : ce que vous avez écrit est conservé.',
    chooseAgain: 'Choisir un créneau',
  },
  confirmed: {
    title: 'Rendez-vous confirmé',
    received: '{{amount}} reçus par {{provider}}',
    open: 'Voir le rendez-vous',
  },
};
