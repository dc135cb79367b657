export default {
  unsafePhone:
    'Ce téléphone ne peut pas protéger vos données. Il faudra vous reconnecter à chaque ouverture de Nogoya.',
  welcome: {
    promise: 'Un médecin agréé, où que vous soyez en Côte\u00a0d’Ivoire',
    consult: 'Vidéo jamais enregistrée, ou messages',
    prescription: 'Ordonnance lisible même sans réseau',
    emergency: 'Urgence ? Appelez le 185 (SAMU).',
    disclaimer: 'Nogoya ne remplace pas une visite en personne.',
    cutOff: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
  },
  sendCode: 'Recevoir le code',
  offline: 'Il faut du réseau pour se connecter.',
  phone: {
    start: 'Continuer avec mon numéro',
    instead: 'Utiliser plutôt mon numéro',
    title: 'Quel est votre numéro ?',
    why: 'Nous vous envoyons un code à 6 chiffres par SMS. Pas de mot de passe à retenir.',
    sentTo: 'Envoyé par SMS au {{to}}. Il est valable 10 minutes.',
    change: 'Modifier le numéro',
  },
  email: {
    start: 'Continuer avec mon e-mail',
    instead: 'Utiliser plutôt mon e-mail',
    title: 'Quel est votre e-mail ?',
    why: 'Nous vous envoyons un code à 6 chiffres par e-mail. Pas de mot de passe à retenir.',
    sentTo: 'Envoyé à {{to}}. Il est valable 10 minutes.',
    change: 'Modifier l’adresse',
    label: 'Adresse e-mail',
    example: 'nom@exemple.ci',
  },
  code: {
    title: 'Entrez votre code',
    label: 'Code à 6 chiffres',
    submit: 'Valider',
    resend: 'Renvoyer le code',
    resendIn: 'Renvoyer le code dans {{timer}}',
    resent: 'Code renvoyé',
    secret: 'Personne ne vous demandera jamais ce code.',
  },
  birthDate: {
    title: 'Est-ce bien vous ?',
    why: 'Un téléphone peut changer de mains. Votre date de naissance protège votre dossier.',
    submit: 'Ouvrir mon dossier',
    newCode: 'Demander un nouveau code',
    notMine:
      'Vous n’avez jamais utilisé Nogoya ? Ce numéro a peut-être servi à quelqu’un d’autre. L’assistance peut le libérer.',
  },
  pin: {
    why: 'Ce sont les 4 chiffres que vous avez choisis pour Nogoya.',
    codeLapsed: 'Le code à 6 chiffres a expiré. Demandez-en un nouveau.',
  },
  twin: {
    title: 'Avez-vous déjà un compte Nogoya par e\u2011mail\u00a0?',
    why: 'Si oui, ouvrez-le : vos consultations et vos ordonnances resteront dans un seul dossier.',
    no: 'Non, créer mon dossier',
    yes: 'Oui, ouvrir ce compte',
    notFound: 'Cet e-mail n’a pas encore de dossier. Revenez en arrière pour en essayer un autre.',
  },
  prove: {
    why: 'Vous pourrez alors vous connecter avec ce numéro, et recevoir vos rappels par SMS.',
    skip: 'Plus tard',
  },
};
