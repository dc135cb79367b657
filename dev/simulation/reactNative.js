// All that the engines need of React Native.
export const Platform = { OS: 'android' };
