import AsyncStorage from '@react-native-async-storage/async-storage';

/** Plain strings on the phone. Anything personal goes through the vault. */
export const disk = {
  get: key => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  keys: async prefix => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix)),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
