import { Platform, Vibration } from 'react-native';

// iOS has one long buzz whatever the pattern, which is too much for feedback.
const pulse = pattern => () => Platform.OS === 'android' && Vibration.vibrate(pattern);

export const buzz = {
  tap: pulse(12),
  success: pulse([0, 12, 60, 12]),
  failure: pulse([0, 50, 40, 50]),
};
