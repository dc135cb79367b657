import { SECOND } from '@nogoya/rules';
import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';
import { whenCacheRestored } from '@services/session/savedCache';

const HOME_FIRST_MS = SECOND / 2;

/**
 * Draws a tab from its saved copy before it is first opened. React does so in its spare time and
 * runs no effect, so nothing is fetched for a tab that she never opens.
 */
export default function PreparedTab({ children }) {
  const [mode, setMode] = useState(null);
  if (useIsFocused() && mode !== 'visible') setMode('visible');

  useEffect(() => {
    const prepare = () => whenCacheRestored().then(() => setMode(now => now ?? 'hidden'));
    const timer = setTimeout(prepare, HOME_FIRST_MS);
    return () => clearTimeout(timer);
  }, []);

  return mode && <Activity mode={mode}>{children}</Activity>;
}
