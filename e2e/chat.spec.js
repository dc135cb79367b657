import { fillThread, say, storedBodies, storedMessages } from '@nogoya/dev/testing/chat.js';
import { DAY, HOUR } from '@nogoya/rules';
import { expect, test } from './support/fixtures.js';
import { pressBack, readSwitches, setSwitches, shown, tap } from './support/phone.js';
import {
  bubbles,
  composer,
  countRedrawnBubbles,
  hold,
  openThread,
  write,
} from './support/thread.js';

const inEnglish = ({ patient }) => ({ patient, language: 'en' });

test('patient and doctor write, and see each other type and read', async ({
  world,
  openApp,
  openDoctorPage,
}) => {
  const appointment = await world.appointment({ mode: 'chat' });
  const app = await openApp(inEnglish(appointment));
  await openThread(app);
  await expect(shown(app, /The doctor will answer/)).toBeVisible();
  await write(app, 'Bonjour <b>docteur</b>');
  await expect(bubbles(app)).toHaveText([/Bonjour <b>docteur<\/b>.*Sent/]);

  expect(await countRedrawnBubbles(app, () => composer(app).pressSequentially('Merci'))).toBe(0);

  let chat;
  const redrawnByReadMark = await countRedrawnBubbles(app, async () => {
    chat = (await openDoctorPage(appointment)).getByRole('region', { name: 'Chat' });
    await expect(bubbles(app)).toHaveText([/Read/]);
  });
  expect(redrawnByReadMark).toBe(1);
  await chat.getByRole('textbox', { name: 'Message' }).fill('Paracétamol 500 mg');
  await expect(shown(app, 'The doctor is typing…')).toBeVisible();
  await tap(chat, 'Send');
  await expect(chat.getByRole('listitem')).toHaveText([/500 mg.*Read/, /Bonjour/]);

  await hold(app, app.getByLabel('The doctor, Paracétamol'), 'Copy text');
  await expect(shown(app, 'Text copied')).toBeVisible();
  expect((await readSwitches(app)).copied).toBe('Paracétamol 500 mg');
});

test('acceptance check 9: Airplane mode in chat: send a text. It shows "queued", and after reconnecting it is delivered once, in order.', async ({
  world,
  openApp,
}) => {
  const appointment = await world.appointment();
  const app = await openApp(inEnglish(appointment));
  await openThread(app);
  await setSwitches(app, { online: false });
  for (const text of ['One', 'Two', 'Three']) await write(app, text);
  await expect(shown(app, 'offline – queued')).toHaveCount(3);
  expect(await storedBodies(world, appointment)).toEqual([]);

  await app.reload();
  await setSwitches(app, { online: true });
  await openThread(app);
  await expect(bubbles(app)).toHaveText([/Three.*Sent/, /Two.*Sent/, /One.*Sent/]);
  expect(await storedBodies(world, appointment)).toEqual(['One', 'Two', 'Three']);
});

test('a message that comes with the app in the background is not read until it is in front', async ({
  world,
  openApp,
}) => {
  const appointment = await world.appointment();
  const doctor = await appointment.doctor.socket();
  const app = await openApp(inEnglish(appointment));
  await openThread(app);
  const tab = name => app.getByRole('tab', { name, exact: true, includeHidden: true });

  await setSwitches(app, { inFront: false });
  await say(doctor, appointment, 'Vous dormez ?');
  await expect(bubbles(app)).toHaveCount(1);
  await expect(tab('Messages, 1 unread')).toBeAttached();
  expect(await storedMessages(world, appointment)).toMatchObject([{ readAt: null }]);

  await setSwitches(app, { inFront: true });
  await doctor.next('read');
  await expect(tab('Messages')).toBeAttached();
  expect(await doctor.settled()).toEqual([]);
});

test('a message elsewhere in the app shows a notice that opens its thread at the unread mark', async ({
  world,
  openApp,
}) => {
  const appointment = await world.appointment();
  const app = await openApp(inEnglish(appointment));
  await openThread(app);
  await write(app, 'Bonjour');
  await expect(bubbles(app)).toHaveText([/Sent/]);
  await composer(app).fill('Une autre question');
  await pressBack(app);
  await expect(shown(app, 'Draft: Une autre question')).toBeVisible();

  await say(await appointment.doctor.socket(), appointment, 'Je vous écoute');
  await shown(app, /Dr Aminata Koné wrote to you/).click();
  await expect(shown(app, 'Unread messages', { exact: true })).toBeVisible();
  await expect(composer(app)).toHaveValue('Une autre question');
});

test('a queued message and a draft keep their text when the thread closes', async ({
  world,
  openApp,
}) => {
  const appointment = await world.appointment();
  const app = await openApp(inEnglish(appointment));
  await openThread(app);
  await write(app, 'é'.repeat(4001));
  await expect(shown(app, /cannot be over 4000/)).toBeVisible();
  await expect(composer(app)).toHaveValue('é'.repeat(4001));

  await setSwitches(app, { online: false });
  await write(app, 'Trop tard');
  await composer(app).fill('Et aussi');
  await appointment.doctor.post(`/clinic/appointments/${appointment.id}/cancel`);
  await setSwitches(app, { online: true });
  await expect(bubbles(app)).toHaveText([
    /Draft, not sent.*Et aussi/,
    /Trop tard.*Not sent.*This chat is closed/,
  ]);
  await expect(shown(app, 'The appointment was cancelled.')).toBeVisible();
  await expect(composer(app)).toBeHidden();

  await expect(shown(app, 'Retry')).toHaveCount(0);
  await tap(app, 'Copy text');
  expect((await readSwitches(app)).copied).toBe('Et aussi');
  await tap(bubbles(app).first(), 'Delete');
  await tap(app, 'Delete');
  await expect(bubbles(app)).toHaveCount(0);
});

test('order and times follow the server, whatever the phone’s clock says', async ({
  world,
  openApp,
}) => {
  const appointment = await world.appointment({ startsInMs: 0 });
  const doctor = await appointment.doctor.socket();
  const app = await openApp(inEnglish(appointment));

  for (const [round, errorMs] of [2 * HOUR, -3 * DAY].entries()) {
    await app.clock.setSystemTime(world.now().getTime() + errorMs);
    await app.reload();
    await openThread(app);
    await say(doctor, appointment, `Question ${round}`);
    await write(app, `Answer ${round}`);
    await expect(bubbles(app).first()).toHaveText(new RegExp(`Answer ${round}09:0. · Sent`));
    await expect(app.getByRole('button', { name: 'Join the video call' })).toBeVisible();
  }
  await expect(bubbles(app)).toHaveText([/Answer 1/, /Question 1/, /Answer 0/, /Question 0/]);
});

test('a long thread loads older pages without moving, and jumps back to the latest', async ({
  world,
  openApp,
}) => {
  const appointment = await world.appointment();
  await fillThread(world, appointment, 200);
  const app = await openApp(inEnglish(appointment));
  let release;
  const isReleased = new Promise(resolve => (release = resolve));
  await app.route('**/messages?before=*', route => isReleased.then(() => route.continue()));
  await openThread(app);

  const oldest = shown(app, 'Message 181', { exact: true });
  await oldest.scrollIntoViewIfNeeded();
  const before = await oldest.boundingBox();
  release();
  await expect(shown(app, 'Message 175', { exact: true })).toBeAttached();
  expect(await oldest.boundingBox()).toEqual(before);

  await tap(app, 'Jump to the latest message');
  await expect(bubbles(app).filter({ hasText: 'Message 200' })).toBeInViewport();
});

test('a thread opens at its first unread message, however far back that is', async ({
  world,
  openApp,
}) => {
  const appointment = await world.appointment();
  await fillThread(
    world,
    appointment,
    90,
    seq => seq > 40 && { senderRole: 'doctor', readAt: null },
  );
  const app = await openApp(inEnglish(appointment));
  await openThread(app);
  await expect(shown(app, 'Unread messages', { exact: true })).toBeInViewport();
  await expect(bubbles(app).filter({ hasText: 'Message 41' })).toBeInViewport();

  const countUnread = async () => (await appointment.patient.get('/threads')).body.unreadCount;
  await expect.poll(countUnread).toBeLessThan(50);
  expect(await countUnread()).toBeGreaterThan(0);
  await tap(app, 'Jump to the latest message');
  await expect.poll(countUnread).toBe(0);
});
