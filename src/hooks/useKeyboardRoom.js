import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const useKeyboardHeight = create(() => 0);

function follow(event, height) {
  if (event.duration) Keyboard.scheduleLayoutAnimation(event);
  useKeyboardHeight.setState(height, true);
}

// Android tells of the keyboard only once it has moved.
const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${tense}Show`, event => follow(event, event.endCoordinates.height));
Keyboard.addListener(`keyboard${tense}Hide`, event => follow(event, 0));

/**
 * The style that lifts above the keyboard a view which reaches the foot of the window and already
 * clears the home bar. KeyboardAvoidingView misses a keyboard that the last screen left open.
 */
export function useKeyboardRoom() {
  const { bottom } = useSafeAreaInsets();
  // iOS counts the home bar in the keyboard's height, and Android does not.
  const height = useKeyboardHeight() - (Platform.OS === 'ios' ? bottom : 0);
  return { paddingBottom: Math.max(0, height) };
}
