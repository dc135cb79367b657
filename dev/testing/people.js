import { randomInt, randomUUID } from 'node:crypto';
import { DAY, shift } from '@nogoya/rules';
import { issueCredential } from '@nogoya/server/accounts/credentials.js';
import { openSession, tokensFor } from '@nogoya/server/accounts/sessions.js';
import { DEV_CREDENTIAL_DAYS } from '../server/devRoutes.js';
import { createClient } from './client.js';

export const randomPhone = () => `+22505${String(randomInt(1e8)).padStart(8, '0')}`;

/**
 * Puts people and appointments straight into a dev server's database, for tests that are about
 * something else. Each person is their row plus a signed-in client.
 */
export function createPeople(server) {
  const { db } = server.newContext();
  const insert = (table, values) =>
    db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

  async function credentialClient(holder) {
    const { id, token } = await issueCredential(server.newContext(), {
      ...holder,
      days: DEV_CREDENTIAL_DAYS,
    });
    return { credentialId: id, ...createClient(server.url, () => token) };
  }

  async function patient(fields) {
    const phone = fields?.phone ?? randomPhone();
    const row = await insert('patients', {
      fullName: 'Awa Traoré',
      birthDate: '1990-04-03',
      sex: 'F',
      phone,
      signInPhone: phone,
      language: 'fr',
      consentVersion: 'test',
      consentedAt: server.clock.now(),
      createdAt: server.clock.now(),
      ...fields,
    });
    const session = await openSession(server.newContext(), row.id);
    // A token is made for each call, so that the client outlives any jump of the clock.
    const tokens = () => tokensFor(server.newContext(), session);
    return {
      ...row,
      sessionId: session.id,
      tokens,
      ...createClient(server.url, async () => (await tokens()).accessToken),
    };
  }

  async function doctor({ hospital: hospitalFields, ...fields } = {}) {
    const hospital = await insert('hospitals', {
      name: 'CHU de Cocody',
      city: 'Abidjan',
      region: 'Abidjan',
      accredited: true,
      ...hospitalFields,
    });
    const row = await insert('doctors', {
      hospitalId: hospital.id,
      fullName: 'Aminata Koné',
      specialty: 'Pédiatrie',
      licenceNo: randomUUID().slice(0, 8),
      languages: ['Français', 'Dioula'],
      modes: ['video', 'chat'],
      feeXof: 10_000,
      ...fields,
    });
    return {
      ...row,
      ...(await credentialClient({ role: 'doctor', doctorId: row.id, holder: row.fullName })),
    };
  }

  /** A confirmed video appointment with no payment, unless `fields` say otherwise. */
  async function appointment({
    patient: seen,
    doctor: seeing,
    startsInMs = 2 * DAY,
    ...fields
  } = {}) {
    const both = { patient: seen ?? (await patient()), doctor: seeing ?? (await doctor()) };
    const now = server.clock.now();
    const when = { doctorId: both.doctor.id, startsAt: shift(now, startsInMs), durationMin: 15 };
    const slot = await insert('slots', { ...when, status: 'booked' });
    const row = await insert('appointments', {
      ...when,
      patientId: both.patient.id,
      slotId: slot.id,
      mode: 'video',
      reason: 'Fièvre depuis deux jours',
      status: 'confirmed',
      priceXof: both.doctor.feeXof,
      totalXof: both.doctor.feeXof,
      createdAt: now,
      heldUntil: now,
      confirmedAt: now,
      ...fields,
    });
    return { ...row, ...both };
  }

  return {
    patient,
    doctor,
    appointment,
    staff: (holder = 'Agent de test') => credentialClient({ role: 'staff', holder }),
  };
}
