import { afterEach } from 'vitest';
import { headlessPhone } from './headlessPhone.js';

/** Gives the maker of a phone signed in as `patient`, which is switched off after the test. */
export function phonesUnderTest(world) {
  const phones = [];
  afterEach(() => phones.splice(0).forEach(phone => phone.kill()));

  return async (patient, { switches, ...options } = {}) => {
    const phone = headlessPhone(world, {
      ...options,
      switches: { asked: { notifications: true }, ...switches },
    });
    phones.push(phone);
    await phone.signIn(patient);
    return phone;
  };
}
