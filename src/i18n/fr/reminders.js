export default {
  title: 'Notifications',
  offline: 'Les rappels déjà réglés sonneront quand même.',
  channels: {
    reminders: 'Rappels de rendez-vous',
    messages: 'Messages et suivi',
    call: 'Appel en cours',
    sending: 'Envoi en cours',
  },
  toFix_one: 'Un réglage à faire',
  toFix_other: '{{count}} réglages à faire',
  toFixWhy: 'Pour ne manquer aucun rappel',
  allSet: 'Tout est prêt',
  allSetWhy: 'Ce téléphone peut sonner, même sans réseau',
  fix: 'Régler',
  needs: {
    notifications: {
      name: 'Notifications',
      met: 'Autorisées',
      risk: 'Désactivées : rien ne s’affiche',
    },
    alarms: {
      name: 'Alarmes à l’heure',
      met: 'Autorisées',
      risk: 'Refusées : un rappel peut tarder',
    },
    battery: { name: 'Économie de batterie', met: 'Désactivée', risk: 'Peut bloquer vos rappels' },
  },
  fallback: {
    sms: 'SMS de secours',
    email: 'E-mail de secours',
    when: 'Si ce téléphone ne peut pas sonner',
  },
  messages: 'Messages du médecin',
  messagesHidden: 'Le texte reste masqué',
  discreet: 'Les notifications et les SMS ne citent jamais le médecin, le motif ni un médicament.',
  test: {
    action: 'Tester un rappel',
    set: 'Il sonnera dans {{seconds}} secondes',
    hint: 'Fermez Nogoya pour un essai complet.',
    title: 'Essai de rappel',
    body: 'Vos rappels s’afficheront ainsi sur ce téléphone.',
  },
  battery: {
    title: 'Laisser sonner Nogoya',
    why: 'Pour économiser la batterie, certains téléphones font taire les applications fermées. Les noms des menus varient un peu selon le modèle.',
    brand: 'Marque du téléphone',
    other: 'Autre',
    steps: {
      system:
        'Touchez « Ouvrir les réglages », affichez toutes les applications, choisissez Nogoya, puis « Ne pas optimiser ».',
      phoneMaster:
        'Dans Phone Master, ouvrez « Boîte à outils », puis « Gestion du démarrage automatique », et activez Nogoya.',
      tecno:
        'Dans les réglages, ouvrez « Battery Lab » et désactivez la gestion d’économie d’énergie des applications.',
      infinix: 'Dans les réglages, ouvrez « Power Marathon » et désactivez « Power Boost ».',
      pin: 'Dans les applications récentes, mettez le cadenas sur Nogoya.',
      autoStart:
        'Si votre téléphone a un réglage « Démarrage automatique », activez-le pour Nogoya.',
    },
  },
  setup: {
    askTitle: 'Ne manquez pas votre rendez-vous',
    askReason:
      'Nogoya vous prévient avant l’heure, même sans réseau, et quand le médecin vous attend.',
    allow: 'Activer les rappels',
    ready_one: 'Rappel réglé 15 min avant, même sans réseau.',
    ready_other: 'Rappels réglés 24 h et 15 min avant, même sans réseau.',
    denied: {
      sms: 'Les notifications sont désactivées. Vos rappels arriveront par SMS.',
      email: 'Les notifications sont désactivées. Vos rappels arriveront par e-mail.',
      none: 'Les notifications et les rappels de secours sont désactivés. Vous ne recevrez aucun rappel.',
    },
    tipTitle: 'Pour que le rappel sonne à l’heure',
    tip: 'L’économie de batterie peut le faire taire, surtout sur Tecno, Infinix et itel.',
  },
  list: {
    title: 'Rappels',
    h24: '24 heures avant',
    min15: '15 minutes avant',
    shown: 'Affiché',
    sent: 'Envoyé',
    past: 'Heure passée',
    planned: 'Prévu',
    sentBy: { sms: 'SMS envoyé', email: 'E-mail envoyé' },
    plannedBy: { sms: 'Par SMS', email: 'Par e-mail', none: 'Désactivé' },
  },
  calendar: {
    add: 'Ajouter à mon agenda',
    title: 'Rendez-vous Nogoya',
    description: 'Ouvrez l’application Nogoya quelques minutes avant, dans un endroit calme.',
  },
};
