import { DAY, isEmail, readAddress, readBirthDate, readPhone } from '@nogoya/rules';
import {
  byId,
  fields,
  flag,
  instant,
  listOf,
  nullable,
  record,
  text,
  uuid,
} from '../platform/input/shapes.js';
import { limit } from '../platform/limits.js';
import { notFound } from '../platform/refusals.js';
import { logAccess } from './accessLog.js';
import { wrongBirthDates } from './birthDateCheck.js';
import { wrongCodes } from './codes.js';
import { moveToNumber, tellFormerContact, updatePatient } from './contactChanges.js';
import { selectAccount, toPatient } from './patient.js';
import { announceFamily } from './person.js';
import { resetPin } from './pin/reset.js';
import { liftPinBlock } from './pin/tries.js';
import { tooManyChecks } from './refusals.js';
import { endSessions } from './sessions.js';
import { checkTwoPeople } from './twoPeople.js';

/** Nothing medical, and nothing that signs in. */
const IDENTITY = record({
  id: uuid,
  fullName: text,
  phone: text,
  phoneProven: flag,
  email: nullable(text),
  hasPin: flag,
  createdAt: instant,
});

const birthDateChecks = limit({
  name: 'birth date checks',
  max: 5,
  windowMs: DAY,
  refuse: tooManyChecks,
});

const findAccounts = {
  method: 'POST',
  url: '/staff/patients/search',
  summary: 'Finds the accounts that have, or last had, a phone number or an e-mail address',
  access: ['staff'],
  body: fields({ to: text }, { birthDate: nullable(text) }),
  response: listOf(record({ ...IDENTITY.properties, birthDateMatches: nullable(flag) })),

  async handle(ctx, { body }) {
    const address = readAddress(body.to);
    const said = body.birthDate ? readBirthDate(body.birthDate, ctx.now) : null;
    const rows = await ctx.db
      .selectFrom('patients')
      .selectAll()
      .where(isEmail(address) ? 'signInEmail' : 'phone', '=', address)
      .where('fullName', 'is not', null)
      .orderBy('createdAt')
      .execute();
    for (const { id } of rows) {
      if (said) await birthDateChecks.spend(ctx, id);
      await logAccess(ctx, { action: 'account_found', patientId: id });
    }
    const judged = row => ({ ...toPatient(row), birthDateMatches: said && said === row.birthDate });
    return { items: rows.map(judged), nextCursor: null };
  },
};

const recoveryStep = ({ path, action, change, ...described }) => ({
  ...described,
  method: 'POST',
  url: `/staff/patients/:id/${path}`,
  access: ['staff'],
  params: byId,
  response: IDENTITY,
  handle: (ctx, { params, body }) =>
    ctx.transaction(async tx => {
      const patient = await selectAccount(tx, params.id)
        .where('fullName', 'is not', null)
        .forUpdate()
        .executeTakeFirstOrThrow(() => notFound());
      await checkTwoPeople(tx, patient.id, action);
      await logAccess(tx, { action, patientId: patient.id });
      return toPatient(await change(tx, patient, body));
    }),
});

export const recoveryRoutes = [
  findAccounts,

  recoveryStep({
    path: 'move-number',
    action: 'number_moved',
    summary: 'Moves an account to a new number after a lost SIM, and ends its sessions',
    body: fields({ phone: text }),
    async change(ctx, patient, body) {
      await endSessions(ctx, patient.id);
      return moveToNumber(ctx, patient, readPhone(body.phone));
    },
  }),

  recoveryStep({
    path: 'detach-number',
    action: 'number_detached',
    summary: 'Frees a recycled number, so that its new owner starts empty, and ends the sessions',
    async change(ctx, patient) {
      await endSessions(ctx, patient.id);
      return updatePatient(ctx, patient.id, { signInPhone: null });
    },
  }),

  recoveryStep({
    path: 'correct-birth-date',
    action: 'birth_date_corrected',
    summary: 'Corrects a date of birth',
    body: fields({ birthDate: text }),
    async change(ctx, patient, body) {
      const birthDate = readBirthDate(body.birthDate, ctx.now);
      if (birthDate !== patient.birthDate)
        await tellFormerContact(ctx, 'birth_date_changed', patient);
      announceFamily(ctx, patient.id);
      return updatePatient(ctx, patient.id, { birthDate });
    },
  }),

  recoveryStep({
    path: 'reset-pin',
    action: 'pin_reset',
    summary: 'Erases a forgotten PIN, and ends the sessions',
    change: resetPin,
  }),

  recoveryStep({
    path: 'lift-block',
    action: 'block_lifted',
    summary: 'Lifts the block that follows wrong codes, dates of birth or PINs',
    async change(ctx, patient) {
      await liftPinBlock(ctx, patient);
      await wrongBirthDates.reset(ctx, patient.id);
      await wrongCodes.reset(ctx, patient.signInPhone);
      await wrongCodes.reset(ctx, patient.signInEmail);
      return patient;
    },
  }),
];
