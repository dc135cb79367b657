import { mdiClockOutline, mdiCloudOffOutline, mdiVideoOffOutline } from '@mdi/js';
import { joinOpensAt, joinState, SECOND, threadState } from '@nogoya/rules';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Outcome, Screen } from '@components/ui';
import { useIsSeen } from '@hooks/useIsSeen';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';
import { leaveCallFor, requestJoin } from '@services/call/current';
import { useOnline } from '@store/connection';
import CallPage from './CallPage';
import PermissionPage from './PermissionPage';
import SwitchToChat from './SwitchToChat';
import { useCallPermissions } from './useCallPermissions';

const ICONS = { early: mdiClockOutline, offline: mdiCloudOffOutline };

function Entrance({ call }) {
  const { t } = useTranslation();
  const permissions = useCallPermissions();
  const isSeen = useIsSeen();
  const { camera, microphone, isAsking } = permissions;
  const isAllowed = microphone && (camera || call.store.getState().choices.cameraOff);

  const join = useCallback(() => {
    call.choose({ hasCamera: camera });
    call.join();
  }, [call, camera]);

  useEffect(() => {
    if (isAllowed && !isAsking && isSeen) join();
  }, [join, isAllowed, isAsking, isSeen]);

  useEffect(() => {
    // A report that cannot get through takes the app offline, and is made again on its return.
    if (!isAllowed) requestJoin(call.appointmentId).catch(() => {});
  }, [call, isAllowed]);

  return isAllowed ? (
    <Screen dark />
  ) : (
    <PermissionPage permissions={permissions}>
      <SwitchToChat call={call} />
      {microphone && (
        <Button label={t('call.permission.soundOnly')} variant="link" onPress={join} />
      )}
    </PermissionPage>
  );
}

/** Joins the call as soon as nothing stands in the way, and otherwise says what does. */
export default function Doorstep({ call, appointment }) {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  const isOnline = useOnline();
  const window = joinState(appointment, now);
  const obstacle = window === 'open' ? !isOnline && 'offline' : window;
  if (!obstacle) return <Entrance call={call} />;

  const footer = threadState(appointment, now) === 'open' && (
    <>
      {obstacle === 'early' && (
        <Button
          label={t('call.check.open')}
          onPress={() => leaveCallFor('DeviceCheck', { appointmentId: appointment.id })}
        />
      )}
      <SwitchToChat call={call} />
    </>
  );
  return (
    <CallPage footer={footer}>
      <Outcome
        icon={ICONS[obstacle] ?? mdiVideoOffOutline}
        tone="waiting"
        title={t(`call.obstacle.${obstacle}.title`)}
        hint={t(`call.obstacle.${obstacle}.hint`, {
          when: formatWhen(joinOpensAt(appointment), now),
        })}
      />
    </CallPage>
  );
}
