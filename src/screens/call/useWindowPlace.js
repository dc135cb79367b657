import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { measureKeptClear } from '@hooks/useKeepClear';
import { useKeyboardRoom } from '@hooks/useKeyboardRoom';
import { currentScreen } from '@services/navigation/navigator';
import { placeWindow, WINDOW } from './placeWindow';

const LOOK_EVERY_MS = 200;

const useDraggedTo = create(() => null);

/** What lies under the window. It is taken only at rest, so a scroll does not chase the window. */
function useScreenBelow() {
  const [below, setBelow] = useState(null);
  useEffect(() => {
    let last = null;
    async function look() {
      const seen = JSON.stringify([currentScreen()?.name, await measureKeptClear()]);
      if (last === null || seen === last) setBelow(seen);
      last = seen;
    }
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return JSON.parse(below) ?? [null, []];
}

/** Gives the floating call's `{ x, y, height }` in a frame, and the function that moves it. */
export function useWindowPlace({ width, height }) {
  const insets = useSafeAreaInsets();
  const bottom = height - insets.bottom - useKeyboardRoom().paddingBottom;
  const [screen, keptClear] = useScreenBelow();
  // A thread is read from its foot, and any other page from its head.
  const wanted = useDraggedTo() ?? { isLeft: false, y: screen === 'Thread' ? 0 : height };
  return [
    placeWindow({ width, top: insets.top, bottom }, keptClear, wanted),
    ({ x, y }) => useDraggedTo.setState({ isLeft: x < (width - WINDOW.width) / 2, y }, true),
  ];
}
