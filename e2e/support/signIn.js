import { expect } from './fixtures.js';

/** The latest SMS or e-mail to an address, once there is one. */
export async function messageTo(world, to) {
  await expect.poll(() => world.inbox(to)).not.toEqual([]);
  return (await world.inbox(to))[0].text;
}

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
