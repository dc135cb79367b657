import { cleanLine, readAddress } from '@nogoya/rules';
import { issueCredential } from '@nogoya/server/accounts/credentials.js';
import { notFound } from '@nogoya/server/platform/refusals.js';
import { fields, oneOf, text, uuid } from '@nogoya/server/platform/input/shapes.js';

const TEN_YEARS_MS = 3.2e11;
/** Long enough to outlive the jumps of the clock. */
export const DEV_CREDENTIAL_DAYS = 36_500;

/** A route that only the dev composition has. */
export const devRoute = operation => ({ access: ['public'], hidden: true, ...operation });

const inbox = store =>
  devRoute({
    method: 'GET',
    url: '/dev/inbox',
    query: fields({}, { to: text }),
    handle: async (ctx, { query }) => ({
      items: await store.list('inbox', query.to ? { to: readAddress(query.to) } : {}),
      nextCursor: null,
    }),
  });

const token = devRoute({
  method: 'POST',
  url: '/dev/token',
  body: fields({ role: oneOf(['staff', 'doctor']) }, { doctorId: uuid, name: text }),
  async handle(ctx, { body: { role, doctorId = null, name } }) {
    const doctor =
      role === 'doctor'
        ? await ctx.db
            .selectFrom('doctors')
            .selectAll()
            .where('id', '=', doctorId)
            .executeTakeFirstOrThrow(() => notFound())
        : null;
    const credential = await issueCredential(ctx, {
      role,
      doctorId: doctor?.id,
      holder: doctor?.fullName ?? (cleanLine(name) || 'Agent Nogoya'),
      days: DEV_CREDENTIAL_DAYS,
    });
    return { accessToken: credential.token };
  },
});

const clock = devRoute({
  method: 'POST',
  url: '/dev/clock',
  body: fields({ advanceMs: { type: 'number', minimum: 0, maximum: TEN_YEARS_MS } }),
  async handle(ctx, { body }) {
    await ctx.clock.advance(Math.round(body.advanceMs));
    return { now: ctx.clock.now() };
  },
});

/** Every doctor's confirmed appointments, latest booking first, for the doctor's page to choose from. */
const appointments = devRoute({
  method: 'GET',
  url: '/dev/appointments',
  handle: async ({ db, now }) => ({
    now,
    items: await db
      .selectFrom('appointments')
      .innerJoin('doctors', 'doctors.id', 'appointments.doctorId')
      .innerJoin('patients', 'patients.id', 'appointments.patientId')
      .leftJoin('dependants', 'dependants.id', 'appointments.dependantId')
      .select([
        'appointments.id',
        'appointments.patientId',
        'doctorId',
        'startsAt',
        'mode',
        'status',
        'doctors.fullName as doctorName',
      ])
      .select(eb => eb.fn.coalesce('dependants.fullName', 'patients.fullName').as('personName'))
      .where('confirmedAt', 'is not', null)
      .where('patients.deletedAt', 'is', null)
      .orderBy('confirmedAt', 'desc')
      .limit(50)
      .execute(),
  }),
});

export const devRoutes = store => [inbox(store), token, clock, appointments];
