import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';

const kept = new Map();

/** Gives the `ref` of a view that a floating call must not hide. */
export function useKeepClear() {
  const navigation = use(NavigationContext);
  const ref = useRef(null);
  useEffect(() => {
    kept.set(ref, navigation);
    return () => void kept.delete(ref);
  }, [navigation]);
  return ref;
}

const measure = view =>
  new Promise(resolve =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );

/** Where those views are, on the screen in front. */
export const measureKeptClear = () =>
  Promise.all(
    [...kept]
      .filter(([ref, navigation]) => ref.current && navigation?.isFocused())
      .map(([ref]) => measure(ref.current)),
  );
