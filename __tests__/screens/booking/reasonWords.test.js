import { readReason, SPECIALTIES } from '@nogoya/rules';
import { i18n } from '@i18n';
import { complaintsFor, DURATIONS, readChips, writeReason } from '@screens/booking/reasonWords';

const afterTaps = (reason, changes) =>
  writeReason({ ...readChips(reason, complaintsFor('Pédiatrie')), ...changes });

beforeEach(() => i18n.changeLanguage('fr'));

it('writes a sentence from the chips', () => {
  expect(afterTaps('', { complaints: ['fever', 'cough', 'rash'], duration: 'days' })).toBe(
    'Fièvre, toux et boutons depuis 2 jours',
  );
});

it.each(['fr', 'en'])('reads back any choice in %s, each a reason long enough', async language => {
  await i18n.changeLanguage(language);
  for (const offered of SPECIALTIES.map(({ fr }) => complaintsFor(fr))) {
    for (const complaints of [offered, ...offered.map(one => [one])]) {
      for (const duration of [undefined, ...DURATIONS]) {
        const chips = { complaints, duration, rest: '' };
        expect(readChips(readReason(writeReason(chips)), offered)).toEqual(chips);
      }
    }
  }
});

it.each([
  ['Il ne mange plus', { complaints: ['fever'] }, 'Consultation pour fièvre. Il ne mange plus'],
  ['Consultation pour fièvre. Il ne mange plus', { complaints: [] }, 'Il ne mange plus'],
  [
    'Fièvre depuis 2 jours, sans toux',
    { duration: 'week' },
    'Fièvre depuis une semaine, sans toux',
  ],
  ['Pas de fièvre', { complaints: ['cough'] }, 'Consultation pour toux. Pas de fièvre'],
])('keeps her own words in “%s”', (reason, changes, written) => {
  expect(afterTaps(reason, changes)).toBe(written);
});
