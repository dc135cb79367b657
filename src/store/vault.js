import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { decode as bytesToUtf8, encode as utf8ToBytes } from '@stablelib/utf8';
import { fromByteArray as toBase64, toByteArray as fromBase64 } from 'base64-js';
import { disk } from '@device/disk';
import { secrets } from '@device/secrets';

/** Names with this prefix hold copies of server data, and give way when the disk is full. */
export const CACHE = 'cache:';
/** Names with this prefix hold what the patient has not sent, and outlive a session that is cut off. */
export const UNSENT = 'unsent:';

async function loadKey(keyName) {
  const stored = await secrets.get(keyName);
  if (stored) return fromBase64(stored);
  const key = randomBytes(32);
  await secrets.set(keyName, toBase64(key));
  return key;
}

/** One account's JSON values, encrypted in AsyncStorage with a key kept in encrypted storage. */
export async function openVault(patientId) {
  const keyName = `vault-key:${patientId}`;
  const root = `vault1:${patientId}:`;
  const cipher = managedNonce(xchacha20poly1305)(await loadKey(keyName));
  let isClosed = false;

  const names = async prefix => (await disk.keys(root + prefix)).map(key => key.slice(root.length));
  const remove = (...removed) => disk.remove(removed.map(name => root + name));

  return {
    names,
    remove,

    /** Gives null for a value that is missing or damaged. */
    async get(name) {
      const stored = await disk.get(root + name);
      try {
        return JSON.parse(bytesToUtf8(cipher.decrypt(fromBase64(stored))));
      } catch {
        return null;
      }
    },

    async set(name, value) {
      const sealed = toBase64(cipher.encrypt(utf8ToBytes(JSON.stringify(value))));
      const write = async () => isClosed || disk.set(root + name, sealed);
      await write().catch(async error => {
        if (name.startsWith(CACHE)) throw error;
        await remove(...(await names(CACHE)));
        await write();
      });
    },

    /** Empties the vault and drops any later write. */
    async close({ keepUnsent }) {
      isClosed = true;
      const kept = keepUnsent ? await names(UNSENT) : [];
      if (kept.length === 0) await secrets.remove(keyName);
      await remove(...(await names('')).filter(name => !kept.includes(name)));
    },
  };
}
