import { Platform } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import { watchAppState } from './appState';
import { isSecretInClear } from './native';

const KEYCHAIN_LOCKED = '-25308';
const PROBE = 'probe';

// What changed while an iPhone was locked, as the tokens do during a call, or what Android cannot encrypt.
const unwritten = new Map();
let probing = null;

async function probe() {
  if (Platform.OS !== 'android') return true;
  // A write that fails on a full phone still shows in the store's memory.
  await EncryptedStorage.setItem(PROBE, 'yes').catch(() => {});
  const isInClear = await isSecretInClear(PROBE);
  await EncryptedStorage.removeItem(PROBE).catch(() => {});
  return !isInClear;
}

/** False when the library has fallen back to clear text, as it does when the Keystore fails. */
export const canKeepSecrets = () => (probing ??= probe());

async function read(name) {
  if (unwritten.has(name)) return unwritten.get(name);
  const text = await EncryptedStorage.getItem(name);
  if (text && !(await canKeepSecrets())) {
    unwritten.set(name, text);
    await EncryptedStorage.removeItem(name);
  }
  return text;
}

async function write(name, text) {
  unwritten.set(name, text);
  // What was encrypted before is now out of date, and would come back if the Keystore did.
  if (!(await canKeepSecrets())) return EncryptedStorage.clear();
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
  get: async name => JSON.parse((await read(name)) ?? 'null'),
  set: (name, value) => write(name, JSON.stringify(value)),
  async remove(name) {
    unwritten.delete(name);
    // iOS rejects the removal of a name that is not there.
    if (await EncryptedStorage.getItem(name)) await EncryptedStorage.removeItem(name);
  },
  clear: () => EncryptedStorage.clear(),
};
