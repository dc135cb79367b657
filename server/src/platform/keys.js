import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_ID_BYTES = 4;
const IV_END = KEY_ID_BYTES + 12;
const TAG_END = IV_END + 16;

/**
 * Signs and encrypts with one key per purpose, derived from the secrets. The first secret is used
 * for everything new, and the others still read what they made, which is how a key is rotated.
 */
export function createKeys(secrets) {
  const derived = new Map();

  function keysFor(purpose) {
    if (!derived.has(purpose)) {
      const keys = secrets.map(secret => {
        const bytes = Buffer.from(hkdfSync('sha256', secret, 'nogoya', purpose, 32 + KEY_ID_BYTES));
        return { key: bytes.subarray(0, 32), id: bytes.subarray(32) };
      });
      derived.set(purpose, keys);
    }
    return derived.get(purpose);
  }

  const signWith = ({ key }, text) => createHmac('sha256', key).update(text).digest('base64url');

  /** For sealing piece by piece: what `end` gives goes before what `update` gave. */
  function startSeal(purpose) {
    const [{ key, id }] = keysFor(purpose);
    const iv = randomBytes(IV_END - KEY_ID_BYTES);
    const cipher = createCipheriv(CIPHER, key, iv);
    return {
      update: piece => cipher.update(piece),
      end() {
        cipher.final();
        return Buffer.concat([id, iv, cipher.getAuthTag()]);
      },
    };
  }

  /** For opening piece by piece. Nothing that `update` gave is to be trusted until `end` has passed. */
  function startOpen(purpose) {
    let decipher;
    return {
      update(piece) {
        if (decipher) return decipher.update(piece);
        const found = keysFor(purpose).find(({ id }) => id.equals(piece.subarray(0, KEY_ID_BYTES)));
        if (!found) throw new RangeError(`No secret in SECRETS opens this ${purpose}`);
        decipher = createDecipheriv(CIPHER, found.key, piece.subarray(KEY_ID_BYTES, IV_END));
        decipher.setAuthTag(piece.subarray(IV_END, TAG_END));
        return decipher.update(piece.subarray(TAG_END));
      },
      end: () => void decipher.final(),
    };
  }

  return {
    startSeal,
    startOpen,

    sign: (purpose, text) => signWith(keysFor(purpose)[0], text),

    verify: (purpose, text, signature) =>
      keysFor(purpose).some(key => isSameSecret(signWith(key, text), signature)),

    /** Gives key id (4 bytes), IV (12), tag (16), then the encrypted bytes. */
    seal(purpose, plain) {
      const { update, end } = startSeal(purpose);
      const encrypted = update(plain);
      return Buffer.concat([end(), encrypted]);
    },

    open(purpose, sealed) {
      const { update, end } = startOpen(purpose);
      const plain = update(sealed);
      end();
      return plain;
    },
  };
}

/** Compares two strings in a time that does not depend on where they differ. */
export function isSameSecret(expected, given) {
  const [a, b] = [Buffer.from(expected), Buffer.from(given)];
  return a.length === b.length && timingSafeEqual(a, b);
}
