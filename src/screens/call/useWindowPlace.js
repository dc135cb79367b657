import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { measureKeptClear } from '@hooks/useKeepClear';
import { useKeyboardRoom } from '@hooks/useKeyboardRoom';
import { placeWindow, WINDOW } from './placeWindow';

const LOOK_EVERY_MS = 200;

const useDraggedTo = create(() => null);

/** What lies under the window. It is taken only at rest, so a scroll does not chase the window. */
function useScreenBelow() {
  const [below, setBelow] = useState('[]');
  useEffect(() => {
    let last = null;
    async function look() {
      const seen = JSON.stringify(await measureKeptClear());
      if (last === null || seen === last) setBelow(seen);
      last = seen;
    }
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return JSON.parse(below);
}

/** Gives the floating call's `{ x, y, height }` in a frame, and the function that moves it. */
export function useWindowPlace({ width, height }) {
  const insets = useSafeAreaInsets();
  const bottom = height - insets.bottom - useKeyboardRoom().paddingBottom;
  const keptClear = useScreenBelow();
  const wanted = useDraggedTo() ?? { isLeft: false, y: height };
  return [
    placeWindow({ width, top: insets.top, bottom }, keptClear, wanted),
    ({ x, y }) => useDraggedTo.setState({ isLeft: x < (width - WINDOW.width) / 2, y }, true),
  ];
}
