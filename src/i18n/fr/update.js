export default {
  title: 'Mettez Nogoya à jour',
  why: 'Cette version est trop ancienne pour consulter un médecin.',
  nothingLost: 'Cette version est trop ancienne. Vous garderez vos rendez-vous et votre dossier.',
  action: 'Mettre à jour',
  prescriptions: 'Mes ordonnances',
  prescriptionsDetail: 'Lisibles sans mise à jour',
};
