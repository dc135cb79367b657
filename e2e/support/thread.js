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
