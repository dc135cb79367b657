import { bookingsIn, ok } from '@nogoya/dev/testing/bookings.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY } from '@nogoya/rules';
import { beforeAll, expect, it } from 'vitest';
import { importRoster } from './importRoster.js';

const world = serverUnderTest();
let patient;

const HOSPITALS = 'Nom;Ville;Région;Agréé\nCHU de Bouaké;Bouaké;Gbêkê;oui';
const doctorNamed = (name, licence) =>
  `Nom;N° ordre;Spécialité;Hôpital;Tarif\n${name};${licence};Pédiatrie;CHU de Bouaké;8000`;
const hours = (...rows) => ['N° ordre;Jour;Début;Fin;Durée', ...rows].join('\n');

const load = (texts, options) =>
  importRoster(
    world.newContext(),
    Object.entries(texts).map(([name, text]) => ({ name, text })),
    options,
  );
const find = async q => (await ok(patient.get(`/doctors?q=${q}`))).items;
const slotsOf = async q => (await ok(patient.get(`/doctors/${(await find(q))[0].id}/slots`))).items;
const timesOf = async q => (await slotsOf(q)).map(({ startsAt }) => startsAt.slice(5, 16));

beforeAll(async () => {
  patient = await world.patient();
  await load({ HOSPITALS });
});

it('reads files as a French spreadsheet saves them, in any order', async () => {
  const outcome = await load({
    hours:
      'JOUR\tN° D’ORDRE\tDEBUT\tFIN\tDurée (min)\r\nDu mar. au mercredi\t417\t8 h 30\t09:00:00\t30 min\r\n',
    doctors: [
      '\ufeffMédecins du CHU, janvier;;;;;;;',
      ';;;;;;;',
      'NOM;"N° Ordre";SPECIALITE;hopital;Tarif (FCFA);Langues;Bio;Bureau',
      '',
      ' Dr Yao  Kouassi ;00417;PEDIATRE;chu de bouake;10\u202f000 F CFA;FRANÇAIS et baoulé;"Asthme ; ""allergies""";B12',
      ';;;;;;;',
    ].join('\r\n'),
  });

  expect(outcome).toMatchObject({ problems: [], ignored: [expect.stringContaining('"Bureau"')] });
  expect(await find('kouassi')).toMatchObject([
    {
      fullName: 'Yao Kouassi',
      licenceNo: '00417',
      specialty: 'Pédiatrie',
      feeXof: 10_000,
      languages: ['Français', 'Baoulé'],
      bio: 'Asthme ; "allergies"',
    },
  ]);
  expect(await timesOf('kouassi')).toEqual([
    '03-02T08:30',
    '03-03T08:30',
    '03-09T08:30',
    '03-10T08:30',
  ]);
});

it('changes nothing in a dry run, and nothing more when repeated', async () => {
  const files = { HOSPITALS, doctors: doctorNamed('Soro', 2), hours: hours('2;jeudi;9h;10h;15') };
  const expected = { doctors: { added: 1 }, slots: { added: 8 } };
  expect(await load(files, { isDryRun: true })).toMatchObject(expected);
  expect(await find('soro')).toEqual([]);

  expect(await load(files)).toMatchObject(expected);
  const same = { added: 0, changed: 0, unchanged: 1 };
  expect(await load(files)).toMatchObject({
    hospitals: same,
    doctors: same,
    slots: { added: 0, withdrawn: 0 },
  });
});

it('names the row and the cause of every error, and imports nothing', async () => {
  const { problems } = await load({
    hospitals: 'Nom;Ville;Région\nCHR de Man;Man;Tonkpi',
    doctors: `${doctorNamed('Bamba', 3)}\n\nYéo;4;ORL;CHU de Bouaké;7,5\nAka;5;ORL;CHU de Lyon;5000\nTia;03;ORL;CHU de Bouaké;5000\n;1,2E+11;ORL;CHU de Bouaké;5000`,
    hours: hours(
      '3;lundi;8h;12h;15',
      '3;lun-mar;11h;13h;15',
      '3;demain;25h;9h;20',
      '9;lundi;8h;9h;15',
      '3;jeudi;14h;8h;15',
    ),
  });

  expect(problems).toEqual([
    'hospitals: the header lacks "Agréé"',
    'doctors, row 4: Tarif: "7,5" is not a fee in whole francs, such as 10 000',
    'doctors, row 5: no hospital is named "CHU de Lyon"',
    'doctors, row 6: it repeats doctors, row 2',
    expect.stringMatching(/^doctors, row 7: Nom: it is empty; N° ordre: .*as text$/),
    'hours, row 3: it overlaps hours, row 2',
    expect.stringMatching(/^hours, row 4: Jour: "demain".*Début: "25h".*Durée: "20"/),
    'hours, row 5: no doctor has the licence number "9"',
    'hours, row 6: it must end at least one slot after it starts',
  ]);
  expect(await find('bamba')).toEqual([]);
});

it('replaces free slots when the hours change, and leaves a booking alone', async () => {
  await load({ doctors: doctorNamed('Zadi', 6), hours: hours('6;vendredi;9h;10h;30') });
  const booking = await bookingsIn(world).paid({ slot: (await slotsOf('zadi'))[0] });
  await load({ hours: hours('6;vendredi;9h15;9h45;15') });

  expect(await timesOf('zadi')).toEqual(['03-05T09:30', '03-12T09:15', '03-12T09:30']);
  expect((await booking.read()).status).toBe('confirmed');
});

it('offers a cancelled slot again only within the hours that the doctor has now', async () => {
  await load({ doctors: doctorNamed('Gnahoré', 8), hours: hours('8;vendredi;9h;10h;30') });
  const bookings = [];
  for (const slot of (await slotsOf('gnahore')).slice(0, 2))
    bookings.push(await bookingsIn(world).paid({ slot }));
  await load({ hours: hours('8;vendredi;9h30;10h;30') });
  for (const booking of bookings) await ok(booking.act('cancel'));
  expect(await timesOf('gnahore')).toEqual(['03-05T09:30', '03-12T09:30']);

  await load({ hours: hours('8;vendredi;9h;10h;30') });
  expect(await timesOf('gnahore')).toContain('03-05T09:00');
});

it('keeps the next 14 days filled, without offering a withdrawn slot again', async () => {
  await load({ doctors: doctorNamed('Ehui', 7), hours: hours('7;samedi;9h;9h30;30') });
  await ok((await world.staff()).post(`/staff/slots/${(await slotsOf('ehui'))[1].id}/withdraw`));
  await world.advance(8 * DAY);
  expect(await timesOf('ehui')).toEqual(['03-20T09:00']);
});

const doctors = (...rows) => ['Nom;N° ordre;Spécialité;Hôpital;Tarif;Langues', ...rows].join('\n');

it('tells licence numbers apart by their groups of digits, however they are separated', async () => {
  await load({ doctors: doctorNamed('Diomandé', '12/345') });
  await load({ doctors: doctorNamed('Meïté', '123/45') });
  expect(await load({ doctors: doctorNamed('Diomandé', '012 - 345') })).toMatchObject({
    doctors: { unchanged: 1 },
  });
  expect([...(await find('diomande')), ...(await find('meite'))]).toMatchObject([
    { licenceNo: '12/345' },
    { licenceNo: '123/45' },
  ]);
  expect((await load({ doctors: doctorNamed('DIOMANDE', '12345') })).problems).toEqual([
    expect.stringContaining('Diomandé already has the licence number "12/345"'),
  ]);
});

it('takes a space in a licence number as a separator, except before thousands', async () => {
  await load({ doctors: doctorNamed('Lath', '67890') });
  const outcomeOf = async (...doctor) => (await load({ doctors: doctorNamed(...doctor) })).doctors;
  expect(await outcomeOf('Essis', '678 90')).toMatchObject({ added: 1, changed: 0 });
  expect(await outcomeOf('Lath', '67 890')).toMatchObject({ unchanged: 1 });
});

it.each(['CHU Bouaké', 'C.H.U. de Bouake', 'Centre hospitalier et universitaire de Bouaké'])(
  'knows a hospital written as %s',
  async name => {
    const renamed = text => text.replace('CHU de Bouaké', name);
    const files = { hospitals: renamed(HOSPITALS), doctors: renamed(doctorNamed('Assi', 20)) };
    expect(await load(files, { isDryRun: true })).toMatchObject({
      problems: [],
      hospitals: { added: 0, unchanged: 1 },
    });
  },
);

it('chooses between two stored hospitals of a like name only by the exact one', async () => {
  const staff = await world.staff();
  for (const name of ['CHR de Daloa', 'CHR Daloa'])
    await ok(
      staff.post('/staff/hospitals', {
        name,
        city: 'Daloa',
        region: 'Haut-Sassandra',
        accredited: true,
      }),
    );

  await load({ doctors: doctors('Séry;21;ORL;chr de daloa;5000') });
  expect(await find('sery')).toMatchObject([{ hospitalName: 'CHR de Daloa' }]);
  expect((await load({ doctors: doctors('Séry;21;ORL;CHR du Daloa;5000') })).problems).toEqual([
    expect.stringMatching(/could be .*CHR de Daloa/),
  ]);
});

it('lists each change, in a dry run too', async () => {
  await load({ doctors: doctorNamed('Tanoh', 22), hours: hours('22;lundi;8h;9h;15') });
  const files = {
    hospitals: `${HOSPITALS}\nCHR de Man;Man;Tonkpi;oui`,
    doctors: doctors('Tanoh;22;Pédiatrie;CHR de Man;9000', 'Gueu;23;ORL;CHR de Man;5000'),
    hours: hours('22;lun, mar;8h;9h30;30'),
  };
  const changes = [
    'Added CHR de Man (Man)',
    'Changed Tanoh (22): feeXof from 8000 to 9000; hospital from "CHU de Bouaké (Bouaké)" to "CHR de Man (Man)"',
    'Added Gueu (23)',
    'Changed Tanoh (22): hours from "lundi 08:00-09:00 by 15" to "lundi 08:00-09:30 by 30, mardi 08:00-09:30 by 30"',
  ];
  expect(await load(files, { isDryRun: true })).toMatchObject({ changes });
  expect(await load(files)).toMatchObject({ changes });
  expect(await load(files)).toMatchObject({ changes: [] });
});

it('joins first names to a surname, drops a title, and reads the sex', async () => {
  await load({
    doctors: [
      'Nom;Prénom(s);Sexe;N° ordre;Spécialité;Hôpital;Tarif;Langues',
      'Pr Adjoua;Marie Laure;Femme;24;ORL;CHU de Bouaké;5000;N/A',
      "Konan;Prof. Konan;H;'025;« ORL »;CHU de Bouaké;5000;dioula, n/a",
    ].join('\n'),
  });
  expect([...(await find('adjoua')), ...(await find('konan'))]).toMatchObject([
    { fullName: 'Marie Laure Adjoua', sex: 'F', languages: ['Français'] },
    {
      fullName: 'Konan Konan',
      sex: 'M',
      licenceNo: '025',
      specialty: 'ORL',
      languages: ['Dioula'],
    },
  ]);
});

it.each([
  ['Pr Agrégé Aguié Léa', 'Attié, N/D'],
  ['Pr. Ag. Aguié Léa', 'Attié / N/A / -'],
  ['Pr Aguié Léa”', 'N/A, N/A'],
])('reads "%s", speaking "%s", as the clean row', async (name, languages) => {
  const row = (who, what) => doctors(`${who};26;ORL;CHU de Bouaké;5000;${what}`);
  await load({ doctors: row('Aguié Léa', 'Attié') });
  expect(await load({ doctors: row(name, languages) })).toMatchObject({
    problems: [],
    changes: [],
  });
});

it.each([
  ['midnight to midnight', hours('2;lundi;00:00;00:00;15'), /row 2: .*0h to 24h/],
  [
    'a formula’s error',
    doctors('Kra;#N/A;#REF!;CHU de Bouaké;5000;#N/A'),
    /N° ordre.*Spécialité.*Langues/,
  ],
  [
    'N/A where a value is needed',
    doctors('Kra;N/A;n.d.;CHU de Bouaké;5000'),
    /N° ordre: it is empty; Spécialité: it is empty/,
  ],
  ['a formula’s error in a list', doctors('Kra;30;ORL;CHU de Bouaké;5000;Bété, #REF!'), /Langues/],
  ['"non renseigné"', doctors('Kra;Non renseigné;ORL;CHU de Bouaké;5000'), /ordre: it is empty/],
  ['a lone quote', doctors('Kra";30;ORL;CHU de Bouaké;5000'), /row 2 has a stray quote/],
  [
    'quotes that join two rows',
    doctors('"Kra;30;ORL;CHU de Bouaké;5000;', 'Oulaï";31;ORL;CHU de Bouaké;5000;'),
    /row 2: .*quote/,
  ],
])('refuses %s', async (name, file, problem) => {
  expect((await load({ file }, { isDryRun: true })).problems).toEqual([
    expect.stringMatching(problem),
  ]);
});
