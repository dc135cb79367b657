import { RECORD_WORDS } from '@nogoya/rules';

const { types, me, advice } = RECORD_WORDS.fr;

export default {
  title: 'Dossier',
  upload: 'Ajouter un document',
  search: 'Rechercher',
  kinds: {
    all: 'Tout',
    prescription: 'Ordonnances',
    lab: 'Analyses',
    imaging: 'Imagerie',
    report: 'Comptes rendus',
    photo: 'Photos',
    other: 'Autres',
    consultation: 'Consultations',
  },
  types,
  me,
  advice,
  everybody: 'Famille',
  myPrescriptions: 'Mes ordonnances',
  pages_one: 'Ma fiche santé',
  pages_other: 'Fiches santé',
  more: 'Voir les {{count}} autres',
  morePhotos: 'Voir les {{count}} autres photos',
  empty: 'Votre dossier est vide',
  emptyHint:
    'Vos consultations et ordonnances s’y rangeront. Ajoutez-y aussi vos analyses et vos radios.',
  nothingFound: 'Aucun résultat',
  showAll: 'Tout afficher',
  pending: {
    sending: 'Envoi en cours · {{percent}}\u00a0%',
    queued: 'En attente du réseau · {{percent}}\u00a0%',
    unfiled: 'Pour un proche. Il attend sur ce téléphone.',
    choosePerson: 'Choisir pour qui',
    cancel: 'Annuler l’envoi',
    pages_one: 'Une page non envoyée',
    pages_other: '{{count}} pages non envoyées',
    keepPages: 'Revoir, puis ajouter au dossier',
  },
};
