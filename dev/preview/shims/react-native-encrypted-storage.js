import { flash } from '../phone/flash.js';
import { phone } from '../phone/phone.js';

// On Android the library chooses once, as it starts, and says nothing.
const keystore = flash(phone.getState().keystore ? 'keystore' : 'clear-text');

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
  clear: async () => keystore.keys().forEach(keystore.removeItem),
};
