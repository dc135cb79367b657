import { bookingsIn, ok } from '@nogoya/dev/testing/bookings.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, HOUR, MINUTE } from '@nogoya/rules';
import { beforeAll, describe, expect, it } from 'vitest';

const world = serverUnderTest();
const { slot, hold } = bookingsIn(world);
let patient;

const search = query => ok(patient.get(`/doctors?${new URLSearchParams(query)}`));
const namesFor = async query => (await search(query)).items.map(doctor => doctor.fullName);

async function allNamesFor(query) {
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await search({ ...query, cursor });
    names.push(...page.items.map(doctor => doctor.fullName));
    cursor = page.nextCursor;
  }
  return names;
}

describe('the search', () => {
  let bouake;

  beforeAll(async () => {
    patient = await world.patient();
    await world.doctor({ fullName: 'Aminata Koné', sex: 'F', languages: ['Français', 'Sénoufo'] });
    await world.doctor({ fullName: 'Jean-Marc Yao', specialty: 'Médecine générale' });
    bouake = await world.doctor({
      fullName: "Paul N'Guessan",
      sex: 'M',
      specialty: 'Cardiologie',
      hospital: { name: 'Clinique du Sacré-Cœur', city: 'Bouaké' },
    });
    await world.doctor({ fullName: 'Koné Inactif', active: false });
    await world.doctor({ fullName: 'Koné Sans Agrément', hospital: { accredited: false } });
  });

  it.each([
    ['Aminata Koné', ['pediatre', 'Paediatrician', 'Dr kone', 'dr.KONÉ aminata', 'Kone\u0301']],
    ['Jean-Marc Yao', ['generaliste', 'general practice', 'jean marc', 'Jean–Marc']],
    ["Paul N'Guessan", ['CARDIO ', 'nguessan', 'n’guessan', 'n guessan', 'bouake', 'sacre coeur']],
  ])('finds %s as people type', async (name, searches) => {
    for (const q of searches) expect(await namesFor({ q }), q).toEqual([name]);
  });

  it.each(['%', '_', '\\', '医生', 'kone cardio'])('finds nobody for %s', async q => {
    expect(await namesFor({ q })).toEqual([]);
  });

  it('filters by specialty, hospital and city, and ignores an empty filter', async () => {
    const found = ["Paul N'Guessan"];
    expect(await namesFor({ specialty: 'Cardiologie' })).toEqual(found);
    expect(await namesFor({ specialty: 'cardiology', city: 'BOUAKE' })).toEqual(found);
    expect(await namesFor({ hospitalId: bouake.hospitalId })).toEqual(found);
    expect(await namesFor({ specialty: 'Cardiologie', city: 'Abidjan' })).toEqual([]);
    expect(await namesFor({ q: '', specialty: '', hospitalId: '', city: '' })).toHaveLength(3);
  });

  it('filters by language, whatever its case and accents, and by sex', async () => {
    expect(await namesFor({ language: 'SENOUFO' })).toEqual(['Aminata Koné']);
    expect(await namesFor({ language: 'dioula', sex: 'M' })).toEqual(["Paul N'Guessan"]);
    expect(await namesFor({ language: 'dioula', sex: 'F' })).toEqual([]);
    expect(await namesFor({ language: '', sex: '' })).toHaveLength(3);
    const { languages } = await ok(patient.get('/doctors/filters'));
    expect(languages).toEqual(['Dioula', 'Français', 'Sénoufo']);
  });

  it('pages soonest slot first, with the fully booked last', async () => {
    const hospital = { city: 'Daloa' };
    for (let rank = 45; rank > 0; rank--) {
      const doctor = await world.doctor({ fullName: `Rang ${rank}`, hospital });
      if (rank <= 25) await slot(doctor, rank * HOUR);
    }
    const names = await allNamesFor(hospital);
    expect(await allNamesFor({ q: 'rang daloa' })).toEqual(names);
    expect(names.slice(0, 25)).toEqual(
      Array.from({ length: 25 }, (_, index) => `Rang ${index + 1}`),
    );
    expect([names.length, new Set(names).size]).toEqual([45, 45]);
  });

  it('keeps each doctor’s next slot true as slots are held, freed and passed', async () => {
    const doctor = await world.doctor({ fullName: 'Fatou Diallo' });
    const [first, second] = [await slot(doctor, HOUR), await slot(doctor, DAY)];
    const next = async () => new Date((await search({ q: 'diallo' })).items[0].nextSlotAt);

    await hold({ slot: first });
    expect(await next()).toEqual(second.startsAt);
    await world.advance(10 * MINUTE);
    expect(await next()).toEqual(first.startsAt);
    await world.advance(41 * MINUTE);
    expect(await next()).toEqual(second.startsAt);
  });
});

it('offers the slots from 10 minutes ahead to the end of the 14th day', async () => {
  const doctor = await world.doctor();
  const untilEnd = 14 * DAY - (world.now() % DAY);
  const offered = [await slot(doctor, 10 * MINUTE), await slot(doctor, untilEnd - 15 * MINUTE)];
  await slot(doctor, untilEnd);
  const free = async () => (await ok(doctor.get(`/doctors/${doctor.id}/slots`))).items;

  expect(await free()).toEqual(
    offered.map(({ id, startsAt }) => ({
      id,
      doctorId: doctor.id,
      startsAt: startsAt.toISOString(),
      durationMin: 15,
      status: 'free',
    })),
  );
  await world.advance(1);
  expect(await free()).toHaveLength(1);
});
