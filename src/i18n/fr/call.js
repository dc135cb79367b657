export default {
  join: {
    open: 'Rejoindre',
    early: 'Rejoindre dès {{time}}',
    closed: 'L’appel est fermé',
    offline: 'Pas de vidéo hors ligne',
  },
};
