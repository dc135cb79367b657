import EncryptedStorage from 'react-native-encrypted-storage';
import { watchAppState } from './appState';

const KEYCHAIN_LOCKED = '-25308';

// What changed while an iPhone was locked, as the tokens do during a call.
const unwritten = new Map();

async function write(name, text) {
  unwritten.set(name, text);
  try {
    // A write first deletes the old value, which is all that a locked Keychain lets it do.
    await EncryptedStorage.getItem(name);
  } catch (error) {
    if (error.code === KEYCHAIN_LOCKED) return writeOnReturn(name);
  }
  if (unwritten.get(name) !== text) return;
  unwritten.delete(name);
  await EncryptedStorage.setItem(name, text);
}

function writeOnReturn(name) {
  const stop = watchAppState(state => {
    if (state !== 'active') return;
    stop();
    if (unwritten.has(name)) write(name, unwritten.get(name));
  });
}

/** JSON values in the Keystore or the Keychain. */
export const secrets = {
  get: async name =>
    JSON.parse(unwritten.get(name) ?? (await EncryptedStorage.getItem(name)) ?? 'null'),
  set: (name, value) => write(name, JSON.stringify(value)),
  async remove(name) {
    unwritten.delete(name);
    // iOS rejects the removal of a name that is not there.
    if (await EncryptedStorage.getItem(name)) await EncryptedStorage.removeItem(name);
  },
  clear: () => EncryptedStorage.clear(),
};
