export default {
  hello: 'Bonjour',
  welcome: 'Bienvenue',
  empty: {
    first: 'Aucun rendez-vous pour l’instant',
    again: 'Aucun rendez-vous à venir',
    hint: 'Consultez un médecin en vidéo ou par messages, sans vous déplacer.',
  },
  next: {
    title: 'Prochain rendez-vous',
    now: 'Maintenant',
    underWay: 'En cours',
    for: 'Pour {{name}}',
    Appointment: 'Voir le rendez-vous',
    DeviceCheck: 'Tester caméra et micro',
    Thread: 'Ouvrir le chat',
  },
  hold: { left: 'Créneau gardé encore {{timer}}', finish: 'Terminer la réservation' },
  reminder: {
    title: 'Rappel de rendez-vous · {{when}}',
    off: 'Touchez pour activer les notifications.',
  },
  unread_one: '{{count}} message non lu',
  unread_other: '{{count}} messages non lus',
  latestPrescription: 'Dernière ordonnance',
  specialties: {
    title: 'Spécialités',
    general: 'Généraliste',
    children: 'Pédiatrie',
    women: 'Gynécologie',
  },
  lock: {
    title: 'Vous partagez ce téléphone ?',
    why: 'Protégez votre dossier par un code.',
    accept: 'Choisir un code',
    decline: 'Non merci',
  },
};
