// What Expo's modules get in place of the expo package: see metro.config.js.
export * from 'expo-modules-core';

export const isRunningInExpoGo = () => false;
