import { tap } from './phone.js';

export async function enterPin(app, digits) {
  for (const digit of digits) await tap(app, digit);
}
