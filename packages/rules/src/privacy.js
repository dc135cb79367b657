/** What the app and the server's public pages both say about a patient's data. */
export const PRIVACY = {
  fr: {
    notice: {
      title: 'Vos données',
      remoteCare: {
        title: 'Les soins à distance',
        text: 'À distance, le médecin ne peut pas vous examiner. Il peut vous demander de vous rendre dans un centre de santé. En cas d’urgence, appelez le 185.',
      },
      kept: {
        title: 'Ce que Nogoya conserve',
        text: 'Votre profil, vos proches, vos rendez-vous, paiements, messages, documents, conseils des médecins et ordonnances. Ces données servent à vos soins, pour le compte du ministère de la Santé.',
      },
      seenBy: {
        title: 'Qui les voit',
        text: 'Le médecin que vous réservez voit l’identité, les allergies et les ordonnances de la personne qui consulte, jusqu’à la fermeture des messages. Il ne voit que les documents que vous lui envoyez. L’assistance ne voit aucune donnée médicale, Wave et Orange Money non plus.',
      },
      calls: {
        title: 'Les appels',
        text: 'Ils sont chiffrés et ne sont jamais enregistrés. Seules les heures de début et de fin sont conservées.',
      },
      phone: {
        title: 'Sur ce téléphone',
        text: 'Une copie de votre dossier reste lisible sans réseau, dans Nogoya seulement. Elle est effacée quand vous vous déconnectez.',
      },
      crashes: {
        title: 'Les rapports de panne',
        text: 'Si vous les activez, ils vont à Google avec le modèle du téléphone et un identifiant de l’installation, sans nom ni donnée médicale.',
      },
      rights: {
        title: 'Vos droits',
        text: 'Depuis votre profil, vous pouvez voir qui a ouvert votre dossier, le corriger, l’exporter ou supprimer votre compte. L’hôpital conserve les ordonnances, comme la loi l’exige.',
      },
    },
    deletion: {
      title: 'Supprimer mon compte',
      removed: {
        title: 'Ce qui est effacé',
        text: 'Votre profil, vos proches, vos documents, vos messages, les conseils des médecins et les motifs de vos consultations.',
      },
      cancelled: {
        title: 'Vos rendez-vous à venir',
        text: 'Ils sont annulés et remboursés. Un rendez-vous en cours ou dans moins de 2 heures doit d’abord se terminer.',
      },
      kept: {
        title: 'Ce qui est conservé',
        text: 'L’hôpital conserve vos ordonnances, comme la loi l’exige. Les dates de rendez-vous, les paiements et la liste des accès restent aussi, sans vos coordonnées.',
      },
    },
  },
  en: {
    notice: {
      title: 'Your data',
      remoteCare: {
        title: 'Remote care',
        text: 'From a distance, the doctor cannot examine you, and may ask you to go to a health centre. In an emergency, call 185.',
      },
      kept: {
        title: 'What Nogoya keeps',
        text: 'Your profile, dependants, appointments, payments, messages, documents, doctors’ advice and prescriptions. They are used for your care, on behalf of the Ministry of Health.',
      },
      seenBy: {
        title: 'Who sees it',
        text: 'The doctor you book sees the identity, allergies and prescriptions of the person seen, until the conversation closes. They see only the documents that you send them. Support sees nothing medical, and neither do Wave and Orange Money.',
      },
      calls: {
        title: 'Calls',
        text: 'They are encrypted and never recorded. Only their start and end times are kept.',
      },
      phone: {
        title: 'On this phone',
        text: 'A copy of your record stays readable offline, inside Nogoya only. It is erased when you sign out.',
      },
      crashes: {
        title: 'Crash reports',
        text: 'If you turn them on, they go to Google with the phone’s model and an identifier of the installation, and with no name or medical data.',
      },
      rights: {
        title: 'Your rights',
        text: 'From your profile you can see who opened your record, correct it, export it or delete your account. The hospital keeps prescriptions, as the law requires.',
      },
    },
    deletion: {
      title: 'Delete my account',
      removed: {
        title: 'What is erased',
        text: 'Your profile, dependants, documents, messages, the doctors’ advice and the reasons for your visits.',
      },
      cancelled: {
        title: 'Your upcoming appointments',
        text: 'They are cancelled and refunded. One that is in progress or under 2 hours away must end first.',
      },
      kept: {
        title: 'What is kept',
        text: 'Your prescriptions are kept by the hospital, as the law requires. Appointment dates, payments and the access log stay too, without your contact details.',
      },
    },
  },
};
