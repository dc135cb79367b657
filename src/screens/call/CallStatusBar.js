import { useDeferredValue } from 'react';
import { StatusBar } from 'react-native';
import { useLocked } from '@store/lock';

/** The last StatusBar to mount wins, so this one mounts again after the lock's own. */
export default function CallStatusBar({ barStyle = 'light-content' }) {
  return <StatusBar key={useDeferredValue(useLocked(), false)} barStyle={barStyle} />;
}
