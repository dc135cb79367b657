import { choose } from './files.js';
import { expect } from './fixtures.js';
import { tap } from './phone.js';

export async function openThread(app, doctorName = 'Aminata Koné') {
  await app.getByRole('tab', { name: /^Messages/ }).click();
  await app.getByRole('button', { name: new RegExp(`^Dr ${doctorName},`) }).click();
  await expect(app.getByTestId('messages')).toBeVisible();
}

export const composer = app => app.getByRole('textbox', { name: /^(Your|Votre) message$/ });

export async function write(app, text, sendLabel = 'Send') {
  await composer(app).fill(text);
  await tap(app, sendLabel);
}

/** The bubbles, newest first. */
export const bubbles = app => app.getByTestId('message');

/** Counts the bubbles that React draws again during `act`, by the props that it keeps on each node. */
export async function countRedrawnBubbles(app, act) {
  const readProps = () =>
    [...document.querySelectorAll('[data-testid=message]')].map(node => {
      const key = Object.keys(node).find(name => name.startsWith('__reactProps'));
      return { node, key, props: node[key] };
    });
  const before = await app.evaluateHandle(readProps);
  await act();
  return before.evaluate(all => all.filter(({ node, key, props }) => node[key] !== props).length);
}

/** A long press, then one of the actions that it offers. */
export async function hold(app, target, action) {
  await target.hover();
  await app.mouse.down();
  await expect(app.getByRole('dialog')).toBeVisible();
  await app.mouse.up();
  if (action) await tap(app, action);
}

/** An English phone in the thread of a new appointment, and the doctor's socket. */
export async function inThread({ world, openApp }, { visit, ...options } = {}) {
  const appointment = await world.appointment(visit);
  const doctor = await appointment.doctor.socket();
  const app = await openApp({ patient: appointment.patient, language: 'en', ...options });
  await openThread(app);
  return { appointment, doctor, app, received: async () => (await doctor.next('message')).message };
}

export async function attach(app, source, files) {
  await tap(app, 'Attach a file');
  await choose(app, source, files);
}

export const caption = app => app.getByRole('textbox', { name: 'Add a caption' });

export async function sendPreviewed(app, text = '') {
  await caption(app).fill(text);
  await tap(app, 'Send');
  await expect(caption(app)).toBeHidden();
}
