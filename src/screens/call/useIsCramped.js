import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

/** True on a short screen or with large text, where pictures must leave the room to words. */
export function useIsCramped() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
