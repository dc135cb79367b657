import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** A value once it has stopped changing, so that a search is not sent at every letter. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, value);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
