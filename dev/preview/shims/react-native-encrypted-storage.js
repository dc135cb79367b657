import { flash } from '../phone/flash.js';
import { phone } from '../phone/phone.js';

// On Android both are one file. The library chooses once, as it starts, and says nothing.
const parts = [flash('keystore'), flash('clear-text')];
const keystore = parts[phone.getState().keystore ? 0 : 1];

export default {
  getItem: async key => keystore.getItem(key),
  async setItem(key, value) {
    if (typeof value !== 'string') throw new TypeError('The value must be a string');
    keystore.setItem(key, value);
  },
  async removeItem(key) {
    // As on iOS, the stricter of the two.
    if (keystore.getItem(key) === null)
      throw Object.assign(new Error('An error occured while removing value'), { code: '-25300' });
    keystore.removeItem(key);
  },
  clear: async () => parts.forEach(part => part.keys().forEach(part.removeItem)),
};
