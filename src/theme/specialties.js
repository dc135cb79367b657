const TONE_NAMES = {
  Pédiatrie: 'sun',
  'Gastro-entérologie': 'sun',
  Rhumatologie: 'sun',
  Gynécologie: 'plum',
  Neurologie: 'plum',
  Psychiatrie: 'plum',
  Cardiologie: 'rose',
  ORL: 'rose',
  Dermatologie: 'leaf',
  Infectiologie: 'leaf',
  Diabétologie: 'sky',
  Ophtalmologie: 'sky',
  Pneumologie: 'sky',
};

/** A specialty's key of TONES, from the name that it is stored under. */
export const toneOfSpecialty = specialty => TONE_NAMES[specialty] ?? 'teal';
