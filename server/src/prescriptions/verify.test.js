import { consultationIn, DRUG, prescribe } from '@nogoya/dev/testing/history.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, dayOf, MINUTE } from '@nogoya/rules';
import { beforeEach, expect, it } from 'vitest';

const world = serverUnderTest({ env: { LIMIT_ADDRESSES: 'true' } });

const open = code => world.anonymous.get(`/verify/${code}`);
const enter = ({ verifyCode }, birthDate) =>
  world.anonymous.post(`/verify/${verifyCode}`, new URLSearchParams({ birthDate }));

beforeEach(() => world.advance(MINUTE));

it('shows the minimum, uncached and unindexed, however the code is typed', async () => {
  const { doctor, prescription } = await consultationIn(world);
  const { verifyCode } = prescription;
  const { body, headers } = await world.anonymous.get(
    `/verify?code=${verifyCode.slice(0, 4).toLowerCase()}-${verifyCode.slice(4)}`,
  );

  for (const shown of [
    'Ordonnance valide',
    'Dr Aminata Koné',
    'A. T.',
    'n’enregistre pas la délivrance',
  ])
    expect(body).toContain(shown);
  const drawnAtRandom = new RegExp(`${new URL(world.url).host}|${doctor.licenceNo}`, 'g');
  expect(body.replace(drawnAtRandom, '')).not.toMatch(/Traoré|1990|Amoxicilline|<script/);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-robots-tag')).toContain('noindex');
});

it('says when a prescription has expired or was revoked', async () => {
  const consultation = await consultationIn(world);
  const { id, verifyCode } = await prescribe(consultation, [DRUG], {
    validUntil: dayOf(world.now()),
  });
  await world.advance(DAY);
  expect((await open(verifyCode)).body).toContain('Ordonnance expirée');
  await consultation.doctor.post(`/clinic/prescriptions/${id}/revoke`);
  expect((await open(verifyCode)).body).toContain('Ordonnance révoquée');
});

it('shows the drug lines, as text, given the date of birth', async () => {
  const prescription = await prescribe(await consultationIn(world), [
    { ...DRUG, drugName: '<b>Fer & zinc' },
  ]);
  expect((await enter(prescription, '3 avril 1990')).body).toContain('&lt;b&gt;Fer &amp; zinc');
});

it('hides the lines for a day after 5 wrong dates', async () => {
  const { prescription } = await consultationIn(world);
  await Promise.all([1, 2, 3, 4, 5].map(day => enter(prescription, `${day}/1/1990`)));
  const hidden = await enter(prescription, '03/04/1990');
  expect(hidden.status).toBe(429);
  expect(hidden.body).not.toContain(DRUG.drugName);

  await world.advance(DAY);
  expect((await enter(prescription, '03/04/1990')).body).toContain(DRUG.drugName);
});

it('allows 10 unknown codes and 60 requests a minute', async () => {
  const statusesOf = async (count, code) => {
    const statuses = [];
    while (statuses.length < count) statuses.push((await open(code)).status);
    return statuses.slice(-2);
  };
  const { prescription } = await consultationIn(world);
  expect(await statusesOf(11, 'ABCD2345')).toEqual([404, 429]);
  await world.advance(MINUTE);
  expect(await statusesOf(61, prescription.verifyCode)).toEqual([200, 429]);
});
