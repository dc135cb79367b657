import { mdiCheck, mdiVideoOffOutline } from '@mdi/js';
import { watchAppointments } from '@api/appointments';
import { useIsCameraInUse } from '@device/camera';
import { i18n } from '@i18n';
import { isCallShown, useCurrentCall } from '@store/call';
import { useLocked } from '@store/lock';
import { useSettings } from '@store/settings';
import { openings, openScreen } from '../navigation/navigator';
import { showToast } from '../navigation/toast';
import { closeCall, shrinkCall } from './current';
import { isAnswered } from './engine/phases';
import { tellRememberedChat } from './memory';
import { startRings } from './ring';

export { closeCall };

const { getState: get, setState: set } = useCurrentCall;

/** Tells the call what the rest of the app is doing. */
function describeSurroundings() {
  const isShown = isCallShown(get(), useLocked.getState());
  const { saveData, soundOnly } = useSettings.getState();
  get().call?.choose({
    elsewhere: !isShown || Boolean(get().ringingFor),
    behindLock: useLocked.getState() && !isShown,
    cameraLent: useIsCameraInUse.getState(),
    saveData,
    soundOnly,
  });
}

/** The lock closes the app under a consultation that fills the screen, and covers any other call. */
const followLock = isLocked => set({ isOverLock: isLocked && isAnswered(get().phase) });

/** A call that ends by itself while it floats takes its window with it, and says why. */
function tellOfEnd({ call, phase, isFull }, before) {
  if (phase !== 'ended' || phase === before.phase || isFull) return;
  const { appointmentId } = call;
  const { ending } = call.store.getState();
  if (['left', 'chat'].includes(ending)) return;
  showToast(i18n.t(`call.after.${ending}.title`), {
    tone: 'info',
    icon: ending === 'completed' ? mdiCheck : mdiVideoOffOutline,
    detail: i18n.t('call.after.seeNext'),
    onPress: () => openScreen('Appointment', { appointmentId }),
  });
}

export const startCalls = () => [
  useLocked.subscribe(followLock),
  ...[useCurrentCall, useIsCameraInUse, useSettings].map(store =>
    store.subscribe(describeSurroundings),
  ),
  useCurrentCall.subscribe(tellOfEnd),
  // A notification or a link has opened a screen, which must not stay hidden.
  openings.subscribe(() => get().isFull && shrinkCall()),
  watchAppointments(latest => latest.id === get().call?.appointmentId && get().call.follow(latest)),
  ...startRings(),
  tellRememberedChat(),
  closeCall,
];
