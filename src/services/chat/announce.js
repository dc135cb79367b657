import { mdiMessageTextOutline } from '@mdi/js';
import { inbox } from '@api/threads';
import { isInFront } from '@device/appState';
import { buzz } from '@device/haptics';
import { i18n } from '@i18n';
import { formatDoctor } from '@i18n/format';
import { useCurrentCall } from '@store/call';
import { useLocked } from '@store/lock';
import { currentScreen, openScreen } from '../navigation/navigator';
import { showToast } from '../navigation/toast';

/** Tells of a doctor's message that came while another screen is in front. It quotes no text. A call shows its own. */
export function announce({ appointmentId, senderRole }) {
  const screen = currentScreen();
  const isInThread = screen?.name === 'Thread' && screen.params.appointmentId === appointmentId;
  if (senderRole !== 'doctor' || isInThread || !isInFront() || useLocked.getState()) return;

  const doctor = inbox.findThread(appointmentId)?.doctor;
  buzz.tap();
  const { call, isFull, phase } = useCurrentCall.getState();
  if (isFull && phase === 'live' && call.appointmentId === appointmentId) return;
  showToast(i18n.t('chat.notice.title'), {
    tone: 'info',
    icon: mdiMessageTextOutline,
    detail: i18n.t('chat.notice.detail', {
      doctor: doctor ? formatDoctor(doctor) : i18n.t('chat.yourDoctor'),
    }),
    onPress: () => openScreen('Thread', { appointmentId }),
  });
}
