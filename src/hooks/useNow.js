import { SECOND } from '@nogoya/rules';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { serverNow, useSettings } from '@store/settings';

/** The server's time in milliseconds, drawn again every `everyMs` and when the offset changes. */
export function useNow(everyMs = 10 * SECOND) {
  const [, tick] = useReducer(count => count + 1, 0);
  useSettings(settings => settings.clockOffsetMs);
  const now = serverNow();
  // A tab may have been drawn long before it is opened.
  const catchUp = useEffectEvent(() => serverNow() - now >= everyMs && tick());

  useEffect(() => {
    catchUp();
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  return now;
}
