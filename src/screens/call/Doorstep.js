import { mdiClockOutline, mdiCloudOffOutline, mdiVideoOffOutline } from '@mdi/js';
import { joinOpensAt, joinState, SECOND, threadState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Outcome } from '@components/ui';
import { useIsSeen } from '@hooks/useIsSeen';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';
import { requestJoin } from '@services/call';
import { useOnline } from '@store/connection';
import CallPage from './CallPage';
import PermissionPage from './PermissionPage';
import SwitchToChat from './SwitchToChat';
import { useCallPermissions } from './useCallPermissions';

const ICONS = { early: mdiClockOutline, offline: mdiCloudOffOutline };

function Entrance({ call, onSwitchToChat }) {
  const { t } = useTranslation();
  const permissions = useCallPermissions();
  const isSeen = useIsSeen();
  const { hasBoth, microphone, isAsking } = permissions;

  useEffect(() => {
    if (hasBoth && !isAsking && isSeen) call.join();
  }, [call, hasBoth, isAsking, isSeen]);

  useEffect(() => {
    // A report that cannot get through takes the app offline, and is made again on its return.
    if (!hasBoth) requestJoin(call.appointmentId).catch(() => {});
  }, [call, hasBoth]);

  function joinWithoutCamera() {
    call.choose({ hasCamera: false });
    call.join();
  }

  return hasBoth ? null : (
    <PermissionPage permissions={permissions}>
      <SwitchToChat onPress={onSwitchToChat} />
      {microphone && (
        <Button label={t('call.permission.soundOnly')} variant="link" onPress={joinWithoutCamera} />
      )}
    </PermissionPage>
  );
}

/** Joins the call as soon as nothing stands in the way, and otherwise says what does. */
export default function Doorstep({ call, appointment, onSwitchToChat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(SECOND);
  const isOnline = useOnline();
  const window = joinState(appointment, now);
  const obstacle = window === 'open' ? !isOnline && 'offline' : window;
  if (!obstacle) return <Entrance call={call} onSwitchToChat={onSwitchToChat} />;

  const footer = threadState(appointment, now) === 'open' && (
    <>
      {obstacle === 'early' && (
        <Button
          label={t('call.check.open')}
          onPress={() => navigation.replace('DeviceCheck', { appointmentId: appointment.id })}
        />
      )}
      <SwitchToChat onPress={onSwitchToChat} />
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
