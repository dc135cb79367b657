import { expect } from './fixtures.js';

/** The latest SMS or e-mail to an address, once there is one. */
export async function messageTo(world, to) {
  await expect.poll(() => world.inbox(to)).not.toEqual([]);
  return (await world.inbox(to))[0].text;
}

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** On a screen that asks for a number or an e-mail address, gives it and then the code that comes. */
export async function enterCode(world, page, to) {
  const count = (await world.inbox(to)).length;
  await page.getByRole('textbox').fill(to);
  await page.getByRole('button', { name: /(le|the) code$/ }).click();
  await expect.poll(() => world.inbox(to)).toHaveLength(count + 1);
  await page.getByRole('textbox', { name: /6/ }).fill(await messageTo(world, to));
}
