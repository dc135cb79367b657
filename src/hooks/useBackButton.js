import { use, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { IsCovered } from './useIsSeen';

/** Takes Android's Back button from the navigator, for as long as nothing covers the caller. */
export function useBackButton(onBack) {
  const isCovered = use(IsCovered);
  useEffect(() => {
    if (isCovered) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true));
    return () => subscription.remove();
  }, [isCovered, onBack]);
}
