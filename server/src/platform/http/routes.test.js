import {
  addChild,
  ADVICE,
  conclude,
  consultationIn,
  DRUG,
  tasksOf,
} from '@nogoya/dev/testing/history.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { sql } from 'kysely';
import { beforeAll, expect, it, vi } from 'vitest';
import { toRefusal } from '../toRefusal.js';

const world = serverUnderTest();

const ROLES = ['patient', 'doctor', 'staff'];
const TYPED = {
  fullName: 'Yao Kouadio',
  birthDate: '1980-05-06',
  phone: '0102030405',
  code: 'SANTE20',
  pin: '2580',
  reason: 'Douleur au genou',
};
const ODD = [
  null,
  -1,
  1e30,
  '',
  '\u0000',
  'é'.repeat(9000),
  '0000-00-00T00:00:00Z',
  '2027-06-30T23:59:60Z',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '2027-04-01T10:00:00+23:59',
  '9999-12-31T23:59:59-12:00',
  '-'.repeat(36),
  [],
  {},
];
const THOUSANDS_OF_CALLS = { timeout: 240_000 };
let operations, callers, victim, ownedIds;

function example(shape, name) {
  if (shape.enum) return shape.enum[0];
  if (shape.properties)
    return Object.fromEntries(
      (shape.required ?? []).map(key => [key, example(shape.properties[key], key)]),
    );
  if (shape.items) return [example(shape.items)];
  const byFormat = { uuid: victim.slotId, date: '2027-04-01', 'date-time': '2027-04-01T10:00:00Z' };
  return (
    byFormat[shape.format] ??
    { integer: 1, number: 1, boolean: true }[shape.type] ??
    TYPED[name] ??
    'exemple'
  );
}

/** The id of the victim's own record of the kind that the path is about. */
const ownedIdIn = path => ownedIds[path.match(/(\w+)\/{id}/)?.[1]];

function call(caller, { method, path, shape }, body = shape && example(shape)) {
  const isRead = method === 'GET' && path.startsWith('/staff/patients');
  const id = isRead ? victim.patientId : (ownedIdIn(path) ?? victim.slotId);
  const address = path.replace(/{[^}]+}/g, id);
  return caller.call(method, address, body, { 'tus-resumable': '1.0.0' });
}

beforeAll(async () => {
  const patient = await world.patient({ fullName: 'Zélie Gbagbeu', notes: 'Pénicilline' });
  const child = await addChild(patient);
  victim = await consultationIn(world, { patient });
  await conclude(victim);
  ownedIds = {
    tasks: (await tasksOf(patient))[0].id,
    appointments: victim.id,
    threads: victim.id,
    documents: victim.document.id,
    prescriptions: victim.prescription.id,
    dependants: child.id,
    slots: victim.slotId,
    leave: (await victim.doctor.post('/clinic/leave', { firstDay: '2027-08-01' })).body.id,
  };

  const { paths } = (await world.anonymous.get('/openapi.json')).body;
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method} ${path}`,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
      queried:
        operation.parameters?.filter(one => one.in === 'query').map(({ name }) => name) ?? [],
      shape: operation.requestBody?.content['application/json']?.schema,
    })),
  );
  // Made anew for each call, because one of the calls deletes the caller's account.
  callers = {
    nobody: () => world.anonymous,
    patient: world.patient,
    doctor: world.doctor,
    staff: world.staff,
  };
});

it('states an access rule for every route', () => {
  const isStated = ({ access }) =>
    String(access) === 'public' ||
    (access?.length > 0 && access.every(role => ROLES.includes(role)));
  expect(operations.length).toBeGreaterThan(60);
  expect(operations.filter(operation => !isStated(operation))).toEqual([]);
});

it('documents each success, each refusal by its code, and the bodies of uploads', async () => {
  const { paths, components } = (await world.anonymous.get('/openapi.json')).body;
  const all = Object.values(paths).flatMap(Object.values);
  const hasSuccess = ({ responses }) => Object.keys(responses).some(status => status < 300);
  expect(all.filter(operation => !hasSuccess(operation))).toEqual([]);
  const named = new Set(JSON.stringify(paths).match(/(?<=#\/components\/responses\/)\d+/g));
  expect(Object.keys(components.responses)).toEqual(expect.arrayContaining([...named, '429']));

  const { schema } = components.responses[409].content['application/json'];
  expect(schema.properties.code.enum).toContain('slot_taken');
  const form = paths['/documents'].post.requestBody.content['multipart/form-data'].schema;
  expect(form.required).toEqual(['title', 'type', 'file']);
  expect(paths['/uploads'].post.responses[201].headers).toHaveProperty('Location');
  expect(paths['/uploads'].post.responses).not.toHaveProperty('204');
});

it.each(['nobody', ...ROLES])(
  'holds every route to its rule, and shows no stranger’s record, for %s',
  async role => {
    const secrets = new RegExp(
      [
        'Gbagbeu',
        'Pénicilline',
        'Arachide',
        'Sérologie',
        DRUG.drugName,
        ...Object.values(ADVICE),
        victim.reason,
        victim.message.body,
      ].join('|'),
    );
    const faults = [];

    for (const operation of operations) {
      const { status, body } = await call(await callers[role](), operation);
      const { name, access, path } = operation;
      const isPublic = access.includes('public');
      const refusal =
        role === 'nobody'
          ? 401
          : !access.includes(role)
            ? 403
            : role !== 'staff' && ownedIdIn(path) && 404;
      if (status >= 500 || (!isPublic && refusal && status !== refusal))
        faults.push(`${name} answered ${status}`);
      if (secrets.test(JSON.stringify(body))) faults.push(`${name} showed the record`);
    }
    expect(faults).toEqual([]);
  },
);

it('answers odd values in any field without a server fault', THOUSANDS_OF_CALLS, async () => {
  const faults = [];

  for (const operation of operations.filter(({ shape }) => shape?.properties)) {
    const role = operation.access[0];
    const caller = victim[role] ?? (await (callers[role] ?? callers.nobody)());
    for (const field of Object.keys(operation.shape.properties)) {
      for (const odd of ODD) {
        const { status } = await call(caller, operation, {
          ...example(operation.shape),
          [field]: odd,
        });
        if (status >= 500)
          faults.push(`${operation.name} with ${field} = ${JSON.stringify(odd).slice(0, 30)}`);
      }
    }
  }
  expect(faults).toEqual([]);
});

it(
  'answers odd values in any address or cursor without a server fault',
  THOUSANDS_OF_CALLS,
  async () => {
    const cursors = ODD.flatMap(odd => [[odd], [odd, victim.id], [victim.startsAt, odd]]).map(key =>
      Buffer.from(JSON.stringify(key)).toString('base64url'),
    );
    const faults = [];

    for (const operation of operations.filter(({ queried }) => queried.length > 0)) {
      const role = operation.access[0];
      const caller = victim[role] ?? (await (callers[role] ?? callers.nobody)());
      for (const name of operation.queried) {
        for (const odd of name === 'cursor' ? cursors : ODD) {
          const path = `${operation.path}?${new URLSearchParams({ [name]: odd })}`.slice(0, 2000);
          if ((await call(caller, { ...operation, path })).status >= 500) faults.push(path);
        }
      }
    }
    expect(faults).toEqual([]);
  },
);

it('logs a value that the database refuses as a fault of the server’s own', async () => {
  const log = { error: vi.fn() };
  const err = await sql`select 1 / 0`.execute(world.db).catch(error => error);
  expect([err.code, toRefusal(err, log).status]).toEqual(['22012', 500]);
  expect(log.error).toHaveBeenCalledExactlyOnceWith({ err }, 'unexpected error');
});

it('refuses a body that is broken, too deep, too large or not JSON', async () => {
  const codeFor = async (body, type = 'application/json') =>
    (await world.anonymous.post('/auth/code', body, { 'content-type': type })).body.code;
  expect(await codeFor('{"to":')).toBe('not_json');
  expect(await codeFor(`${'['.repeat(5000)}${']'.repeat(5000)}`)).toBe('too_deep');
  expect(await codeFor(JSON.stringify({ to: 'a'.repeat(300_000) }))).toBe('too_large');
  expect(await codeFor('to', 'text/plain')).toBe('wrong_content_type');
  expect(await codeFor('')).toBe('field_missing');
});
