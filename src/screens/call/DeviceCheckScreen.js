import { mdiMicrophone, mdiSignalCellular2, mdiVideo, mdiWhiteBalanceSunny } from '@mdi/js';
import { HOUR, toMs } from '@nogoya/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useAppointment } from '@api/appointments';
import JoinButton from '@components/JoinButton';
import { Button, Icon, Notice, Row, Screen, Stack, Text, TopBar } from '@components/ui';
import { rtc } from '@device/webrtc';
import { useIsSeen } from '@hooks/useIsSeen';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';
import { openCapture } from '@services/call/engine/capture';
import { useCurrentCall } from '@store/call';
import { COLORS, CORNERS, GAPS } from '@theme';
import DataChoice from './DataChoice';
import OwnPicture from './OwnPicture';
import PermissionPage from './PermissionPage';
import { HeadWords } from './StageHead';
import { useCallPermissions } from './useCallPermissions';
import { useChecks } from './useChecks';

const USUAL_MINUTES = 15;
const ICONS = { microphone: mdiMicrophone, camera: mdiVideo, network: mdiSignalCellular2 };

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

function Checklist({ checks }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={styles.list}>
      {Object.entries(checks).map(([device, result]) => (
        <Row key={device} accessible>
          <Icon path={ICONS[device]} size={20} color="inverse" />
          <Row spread grow>
            <Text variant="small" color="inverse">
              {t(`call.device.${device}`)}
            </Text>
            <Text variant="small" color="stageSoft">
              {t(`call.check.${device}.${result}`)}
            </Text>
          </Row>
        </Row>
      ))}
    </Stack>
  );
}

/** Lets a patient try picture, microphone and network on any day. Nothing leaves the phone. */
export default function DeviceCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const permissions = useCallPermissions();
  const isSeen = useIsSeen();
  const isInCall = useCurrentCall(state => state.isUnderWay);
  const now = useNow();
  const appointment = useAppointment(route.params?.appointmentId).data;
  const { stream, hasFailed } = useCapture(permissions.hasBoth && isSeen && !isInCall);
  const problem = isInCall
    ? t('call.check.inCall')
    : (hasFailed || stream?.getVideoTracks().length === 0) && t('call.check.failed');
  const checks = useChecks(stream, { isMuted: isInCall || hasFailed, isFilming: !problem });
  const title = t('call.check.title');
  const isNear = appointment && toMs(appointment.startsAt) - now <= HOUR;

  // Left under the call, the test would open the camera again after it.
  useEffect(
    () =>
      useCurrentCall.subscribe(({ isUnderWay }, before) => {
        if (isUnderWay && !before.isUnderWay && navigation.isFocused()) navigation.goBack();
      }),
    [navigation],
  );

  if (!permissions.hasBoth) {
    return (
      <PermissionPage head={<TopBar title={title} />} permissions={permissions}>
        {isNear && <JoinButton appointment={appointment} variant="tinted" />}
      </PermissionPage>
    );
  }

  const head = (
    <TopBar dark title={title}>
      {appointment && <HeadWords title={title} detail={formatWhen(appointment.startsAt, now)} />}
    </TopBar>
  );
  const footer = isNear ? (
    <JoinButton appointment={appointment} />
  ) : (
    <Button label={t('call.check.done')} onPress={() => navigation.goBack()} />
  );
  const warning = problem || (checks.camera === 'dark' && t('call.check.noFrames'));
  return (
    <Screen dark head={head} footer={footer}>
      {isSeen && <StatusBar barStyle="light-content" />}
      {warning ? (
        <Notice tone="waiting" text={warning} />
      ) : (
        <OwnPicture stream={stream} facing="user" style={styles.picture} />
      )}
      <Row gap="sm">
        <Icon path={mdiWhiteBalanceSunny} size={18} color="accent" />
        <Text variant="note" color="stageSoft" grow>
          {t('call.check.tip')}
        </Text>
      </Row>
      <Checklist checks={checks} />
      <DataChoice dark minutes={appointment?.durationMin ?? USUAL_MINUTES} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 96 },
  list: { padding: GAPS.md, borderRadius: CORNERS.lg, backgroundColor: COLORS.glass },
});
