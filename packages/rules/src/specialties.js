export const GENERAL_PRACTICE = 'Médecine générale';

/**
 * A doctor's specialty is stored under its French name. `titles` are the other words that
 * patients search it by. A specialty that is not listed is shown and found as it is written.
 */
// prettier-ignore
export const SPECIALTIES = [
  { fr: GENERAL_PRACTICE, en: 'General practice', titles: ['médecin généraliste', 'general practitioner', 'family medicine', 'GP'] },
  { fr: 'Pédiatrie', en: 'Paediatrics', titles: ['pédiatre', 'paediatrician', 'pediatrician', 'pediatrics'] },
  { fr: 'Gynécologie', en: 'Gynaecology', titles: ['gynécologue', 'obstétricienne', 'gynaecologist', 'gynecologist', 'gynecology'] },
  { fr: 'Cardiologie', en: 'Cardiology', titles: ['cardiologue', 'cardiologist'] },
  { fr: 'Dermatologie', en: 'Dermatology', titles: ['dermatologue', 'dermatologiste'] },
  { fr: 'Diabétologie', en: 'Diabetes care', titles: ['diabétologue', 'diabetologist'] },
  { fr: 'Gastro-entérologie', en: 'Gastroenterology', titles: ['gastro-entérologue', 'gastroenterologist'] },
  { fr: 'Infectiologie', en: 'Infectious diseases', titles: ['infectiologue', 'maladies infectieuses'] },
  { fr: 'Neurologie', en: 'Neurology', titles: ['neurologue', 'neurologist'] },
  { fr: 'Ophtalmologie', en: 'Ophthalmology', titles: ['ophtalmologue', 'ophtalmologiste', 'oculiste', 'ophthalmologist'] },
  { fr: 'ORL', en: 'Ear, nose and throat', titles: ['oto-rhino-laryngologiste', 'oto-rhino-laryngologie', 'ENT'] },
  { fr: 'Pneumologie', en: 'Respiratory medicine', titles: ['pneumologue', 'pulmonologist', 'pulmonology'] },
  { fr: 'Psychiatrie', en: 'Psychiatry', titles: ['psychiatre', 'psychiatrist'] },
  { fr: 'Rhumatologie', en: 'Rheumatology', titles: ['rhumatologue', 'rheumatologist'] },
  { fr: 'Urologie', en: 'Urology', titles: ['urologue', 'urologist'] },
];

const findSpecialty = specialty => SPECIALTIES.find(({ fr }) => fr === specialty);

export const specialtyName = (specialty, language) =>
  findSpecialty(specialty)?.[language] ?? specialty;
