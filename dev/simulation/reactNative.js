// All that the engines need of React Native.
export const Platform = { OS: 'android' };
export const NativeModules = { NogoyaDevice: { isSecretInClear: async () => false } };
