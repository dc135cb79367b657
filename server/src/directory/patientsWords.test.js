import { ok } from '@nogoya/dev/testing/bookings.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { SPECIALTIES } from '@nogoya/rules';
import { beforeAll, expect, it } from 'vitest';

const world = serverUnderTest();
let patient;

const find = async q => (await ok(patient.get(`/doctors?${new URLSearchParams({ q })}`))).items;
const namesFor = async q => (await find(q)).map(({ fullName }) => fullName).sort();
const specialtiesFor = async q => [...new Set((await find(q)).map(one => one.specialty))].sort();

beforeAll(async () => {
  patient = await world.patient();
  for (const { fr } of SPECIALTIES) await world.doctor({ fullName: 'Pascal Yao', specialty: fr });
  await world.doctor({ fullName: 'Estelle Touré', hospital: { name: 'CHR de Man', city: 'Man' } });
  await world.doctor({ fullName: 'Ali Dosso Ndri', specialty: 'ORL' });
});

it.each([
  ['Pédiatrie', 'enfant', 'BÉBÉS', 'médecin pédiatre', 'pédiatres', 'enfan', 'babies', 'l’enfant'],
  ['Pédiatrie', 'médecin pour mon enfant', 'mon fils est chaud, il ne mange pas', 'nouveaux-nés'],
  ['Pédiatrie', 'my child has a fever', 'my son has a fever', 'mon bébé tousse depuis 2 jours 😢'],
  ['Gynécologie', 'je suis enceinte', 'sage femme', 'règles douloureuses', 'gynéco', 'bas-ventre'],
  ['Dermatologie', 'peau', 'des boutons', 'maladie de la peau', 'skin rash', 'cheveux'],
  ['Ophtalmologie', 'mal aux yeux', 'oeil rouge', 'son œil', 'eye doctor'],
  ['Cardiologie', 'cœur', 'cardiologue pour ma tension', 'heart'],
  ['Cardiologie, Médecine générale', 'tension', 'high blood pressure'],
  ['Infectiologie, Médecine générale', 'palu', 'j’ai de la fièvre', 'malaria'],
  ['Médecine générale', 'généralistes', 'fièvre et toux', 'je ne sais pas', 'GP'],
  ['Médecine générale, Neurologie', 'maux de tête', 'headaches'],
  ['Gastro-entérologie', 'brûlures d’estomac', 'gastro-entérologue', 'gastro entero'],
  ['Diabétologie', 'diabète', 'sucre', 'blood sugar'],
  ['ORL', 'oreilles', 'ent', 'ear, nose and throat'],
  ['Pneumologie', 'asthme', 'lungs'],
  ['Psychiatrie', 'psy', 'insomnies', 'I cannot sleep'],
  ['Rhumatologie', 'genoux', 'joint pain'],
  ['Urologie', 'urologue', 'urology', 'mal à la vessie', 'kidneys'],
  ['Dermatologie, Ophtalmologie', 'peau et yeux'],
  ['Urologie', 'brûlure en urinant', 'urinating a lot'],
  ['Médecine générale', 'mon corps chauffe', 'mal partout', 'je saigne', 'I feel weak'],
  ['Gastro-entérologie, Médecine générale', 'diarhée', 'throwing up'],
  ['Rhumatologie', 'mal à la main', 'swollen fingers'],
])('leads to %s from “%s” and its like', async (specialties, ...searches) => {
  for (const q of searches) expect.soft((await specialtiesFor(q)).join(', '), q).toBe(specialties);
});

it('finds each specialty by each of its names', async () => {
  for (const { fr, en, titles } of SPECIALTIES) {
    for (const q of [fr, en, ...titles]) expect.soft(await specialtiesFor(q), q).toEqual([fr]);
  }
});

it('narrows a need by a name or a place', async () => {
  for (const q of ['enfant à Man', 'Dr Touré pour mon bébé', 'pédiatre tou'])
    expect(await namesFor(q), q).toEqual(['Estelle Touré']);
  expect(await namesFor('pédiatre Paris')).toEqual([]);
});

it('matches a name from its start, even one that starts as a patient’s word does', async () => {
  expect(await namesFor('dos')).toContain('Ali Dosso Ndri');
  for (const q of ['dosso', 'n’dri', 'N Dri'])
    expect(await namesFor(q), q).toEqual(['Ali Dosso Ndri']);
  expect(await namesFor('osso')).toEqual([]);
});

it('lists everybody for filler words alone, and nobody for a need that it does not know', async () => {
  expect(await find('un médecin')).toHaveLength(SPECIALTIES.length + 2);
  expect(await find('dentiste')).toEqual([]);
});

it('does not take the words of a complaint for a name or a place', async () => {
  const hospital = { name: 'Centre de santé Mère-Enfant', city: 'Grand-Bassam' };
  await world.doctor({ fullName: 'Awa Bamba', specialty: 'ORL', hospital });
  for (const [q, specialties] of [
    ['mon enfant', 'Pédiatrie'],
    ['la santé de mon bébé', 'Pédiatrie'],
    ['mal de dos', 'Médecine générale, Rhumatologie'],
    ['ma grand-mère est diabétique', 'Diabétologie'],
  ])
    expect.soft((await specialtiesFor(q)).join(', '), q).toBe(specialties);
  expect(await namesFor('centre de santé mère-enfant')).toEqual(['Awa Bamba']);
});
