import { flash } from '../../phone/flash.js';

// Android's limits.
const CAPACITY = 6 * 1024 * 1024;
const MAX_READABLE = 2 * 1024 * 1024;

const database = flash('async-storage');

export default {
  async getItem(key) {
    const value = database.getItem(key);
    if (value?.length > MAX_READABLE) throw new Error('Row too big to fit into CursorWindow');
    return value;
  },
  async setItem(key, value) {
    if (typeof value !== 'string') throw new TypeError('The value must be a string');
    const others = database.keys().filter(other => other !== key);
    const used = others.reduce((sum, other) => sum + database.getItem(other).length, 0);
    if (used + value.length > CAPACITY) throw new Error('database or disk is full');
    database.setItem(key, value);
  },
  getAllKeys: async () => database.keys(),
  multiRemove: async keys => keys.forEach(database.removeItem),
};
