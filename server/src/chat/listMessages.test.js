import { fillThread, say } from '@nogoya/dev/testing/chat.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { expect, test } from 'vitest';

const world = serverUnderTest();

const list = async ({ id, patient }, query = '') =>
  (await patient.get(`/appointments/${id}/messages?${query}`)).body;
const ends = ({ items }) => [items[0].seq, items.at(-1).seq];

test('pages run newest first, and a message sent meanwhile shifts nothing', async () => {
  const appointment = await world.appointment();
  await fillThread(world, appointment, 30);
  const first = await list(appointment);
  await say(await appointment.doctor.socket(), appointment, 'Entre deux pages');
  const second = await list(appointment, `cursor=${first.nextCursor}`);

  expect([ends(first), ends(second), second.nextCursor]).toEqual([[30, 11], [10, 1], null]);
  expect(ends(await list(appointment, 'before=11'))).toEqual([10, 1]);
});

test('a catch-up gives only what was missed, oldest first, with both read marks', async () => {
  const appointment = await world.appointment();
  await fillThread(world, appointment, 30, seq => (seq > 26 ? { readAt: null } : {}));
  const missed = await list(appointment, 'after=25');
  expect(ends(missed)).toEqual([26, 30]);
  expect(missed.readUpTo).toEqual({ doctor: 26, patient: 27 });
});

test.each(['after=-1', 'before=soon', 'cursor=nonsense'])('%s is refused', async query => {
  const { id, patient } = await world.appointment();
  expect((await patient.get(`/appointments/${id}/messages?${query}`)).status).toBe(400);
});

test('a doctor’s read of a thread is logged', async () => {
  const { id, doctor } = await world.appointment();
  await doctor.get(`/appointments/${id}/messages`);
  const logged = world.db.selectFrom('accessLog').select('action').where('subjectId', '=', id);
  expect(await logged.execute()).toEqual([{ action: 'thread' }]);
});
