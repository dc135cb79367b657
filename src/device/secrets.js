import EncryptedStorage from 'react-native-encrypted-storage';

/** JSON values in the Keystore or the Keychain. */
export const secrets = {
  get: async name => JSON.parse((await EncryptedStorage.getItem(name)) ?? 'null'),
  set: (name, value) => EncryptedStorage.setItem(name, JSON.stringify(value)),
  async remove(name) {
    // iOS rejects the removal of a name that is not there.
    if (await EncryptedStorage.getItem(name)) await EncryptedStorage.removeItem(name);
  },
  clear: () => EncryptedStorage.clear(),
};
