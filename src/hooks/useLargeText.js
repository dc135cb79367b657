import { useWindowDimensions } from 'react-native';

const NARROWEST_ROW = 270;

/** True when the text is so large for the screen that things side by side must be stacked. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_ROW;
}
