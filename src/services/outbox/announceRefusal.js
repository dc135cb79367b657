import { isInFront } from '@device/appState';
import { buzz } from '@device/haptics';
import { showNotification } from '@device/notifications';
import { i18n } from '@i18n';
import { useLocked } from '@store/lock';
import { currentScreen, openScreen } from '../navigation/navigator';
import { showToast } from '../navigation/toast';

/** Tells of a refused item, wherever she is. It quotes no text and no title. */
export function announceRefusal({ appointmentId, withdraws, file }, refusal) {
  const title = i18n.t(`chat.refused.${withdraws ? 'withdrawal' : file ? 'file' : 'message'}`);
  if (!isInFront() || useLocked.getState()) {
    const body = i18n.t('chat.refused.open');
    // The inbox and the record also say so, at her return.
    return showNotification({ id: 'refused', channel: 'messages', title, body }).catch(() => {});
  }

  const screen = currentScreen();
  const isBeforeHer = appointmentId
    ? screen?.name === 'Thread' && screen.params.appointmentId === appointmentId
    : screen?.name === 'Record';
  buzz.failure();
  // The message that stays may be far up the thread.
  if (isBeforeHer && !withdraws) return;
  showToast(title, {
    tone: 'danger',
    detail: withdraws ? i18n.t('chat.withdraw.refused') : refusal.message,
    onPress: () =>
      appointmentId
        ? openScreen('Thread', { appointmentId })
        : openScreen('Tabs', { screen: 'Record' }),
  });
}
