import { mdiMicrophone, mdiSignalCellular2, mdiVideo } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { socket } from '@api/socket';
import { Icon, Row, Text } from '@components/ui';
import { rtc } from '@device/webrtc';
import { watchMicrophone, watchRoundTrips } from '@services/call/checks';
import { useOnline } from '@store/connection';
import { COLORS, CORNERS, GAPS } from '@theme';

const SPEECH_LEVEL = 0.02;

function useIsHeard(stream) {
  const [isHeard, setHeard] = useState(false);
  useEffect(() => {
    if (!stream || isHeard) return;
    return watchMicrophone(rtc, stream, level => level > SPEECH_LEVEL && setHeard(true));
  }, [stream, isHeard]);
  return isHeard;
}

function useNetworkGrade() {
  const [grade, setGrade] = useState('checking');
  useEffect(() => watchRoundTrips(socket, setGrade), []);
  return useOnline() ? grade : 'offline';
}

function Check({ icon, device, result }) {
  const { t } = useTranslation();
  return (
    <Row accessible style={styles.check}>
      <Icon path={icon} size={20} color="inverse" />
      <Row spread grow>
        <Text variant="small" color="inverse">
          {t(`call.device.${device}`)}
        </Text>
        <Text variant="small" color="stageSoft">
          {t(`call.check.${device}.${result}`)}
        </Text>
      </Row>
    </Row>
  );
}

/** Whether the microphone, the camera and the network work, each as measured. */
export default function Checklist({ stream, isMuted, isFilming, children }) {
  const heard = useIsHeard(stream) ? 'heard' : 'speak';
  const camera = stream ? 'ready' : 'opening';
  return (
    <View style={styles.list}>
      <View style={styles.checks}>
        <Check icon={mdiMicrophone} device="microphone" result={isMuted ? 'off' : heard} />
        <Check icon={mdiVideo} device="camera" result={isFilming ? camera : 'off'} />
        <Check icon={mdiSignalCellular2} device="network" result={useNetworkGrade()} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GAPS.lg, borderRadius: CORNERS.lg, backgroundColor: COLORS.glass },
  checks: {
    marginBottom: GAPS.md,
    paddingVertical: GAPS.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.glass,
  },
  check: { paddingVertical: 6 },
});
