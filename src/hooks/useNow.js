import { SECOND } from '@nogoya/rules';
import { useEffect, useReducer } from 'react';
import { serverNow, useSettings } from '@store/settings';

/** The server's time in milliseconds, drawn again every `everyMs` and when the offset changes. */
export function useNow(everyMs = 10 * SECOND) {
  const [, tick] = useReducer(count => count + 1, 0);
  useSettings(settings => settings.clockOffsetMs);

  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  return serverNow();
}
