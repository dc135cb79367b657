import { mdiBatteryCharging, mdiDoorClosed, mdiWhiteBalanceSunny } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useAppointment } from '@api/appointments';
import { Button, Icon, Notice, Row, Screen, Text, TopBar } from '@components/ui';
import { rtc } from '@device/webrtc';
import { useIsSeen } from '@hooks/useIsSeen';
import { openCapture } from '@services/call/engine/capture';
import { useCurrentCall } from '@store/call';
import { useSettings } from '@store/settings';
import Checklist from './Checklist';
import DataChoices from './DataChoices';
import OwnPicture from './OwnPicture';
import PermissionPage from './PermissionPage';
import { useCallPermissions } from './useCallPermissions';

const USUAL_MINUTES = 15;
const TIPS = { light: mdiWhiteBalanceSunny, quiet: mdiDoorClosed, battery: mdiBatteryCharging };

/** Holds the camera and the microphone for as long as `isWanted`. */
function useCapture(isWanted) {
  const [capture, setCapture] = useState({});

  useEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    const opening = openCapture(rtc, { hasCamera: true, facing: 'user' }).catch(() => null);
    opening.then(stream => isCurrent && setCapture({ stream, hasFailed: !stream }));
    return () => {
      isCurrent = false;
      setCapture({});
      opening.then(stream => stream && rtc.releaseMedia(stream));
    };
  }, [isWanted]);

  return capture;
}

/** Lets a patient try picture, microphone and network on any day. Nothing leaves the phone. */
export default function DeviceCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const permissions = useCallPermissions();
  const isSeen = useIsSeen();
  const isInCall = useCurrentCall(state => state.isUnderWay);
  const saveData = useSettings(settings => settings.saveData);
  const appointment = useAppointment(route.params?.appointmentId).data;
  const { stream, hasFailed } = useCapture(permissions.hasBoth && isSeen && !isInCall);
  const title = t('call.check.title');
  if (!permissions.hasBoth) return <PermissionPage title={title} permissions={permissions} />;

  const problem = isInCall
    ? t('call.check.inCall')
    : (hasFailed || stream?.getVideoTracks().length === 0) && t('call.check.failed');
  return (
    <Screen
      dark
      head={<TopBar dark title={title} />}
      footer={<Button label={t('call.check.done')} onPress={() => navigation.goBack()} />}
    >
      {isSeen && <StatusBar barStyle="light-content" />}
      <OwnPicture stream={!problem && stream} facing="user" />
      {problem && <Notice tone="waiting" text={problem} />}
      <Checklist stream={stream} isMuted={isInCall || hasFailed} isFilming={!problem}>
        <DataChoices
          dark
          choices={{ saveData }}
          minutes={appointment?.durationMin ?? USUAL_MINUTES}
          onChange={changes => useSettings.setState(changes)}
        />
      </Checklist>
      {Object.entries(TIPS).map(([tip, icon]) => (
        <Row key={tip}>
          <Icon path={icon} size={18} color="accent" />
          <Text variant="note" color="stageSoft" grow>
            {t(`call.check.tips.${tip}`)}
          </Text>
        </Row>
      ))}
    </Screen>
  );
}
