import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the patient has asked the phone for less motion. */
export const useReducedMotion = create(() => false);

const follow = isReduced => useReducedMotion.setState(isReduced, true);
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
