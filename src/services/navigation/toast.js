import Toast from 'react-native-toast-message';
import { explain } from '@api/ApiError';
import { buzz } from '@device/haptics';

/** A short message over any screen. `icon`, `detail` and `onPress` are optional. */
export function showToast(text, { tone = 'good', icon, detail, onPress } = {}) {
  Toast.show({ type: 'nogoya', text1: text, text2: detail, props: { tone, icon, onPress } });
}

export function showFailure(error) {
  buzz.failure();
  showToast(explain(error), { tone: 'danger' });
}
