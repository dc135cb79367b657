import {
  mdiMagnifyScan,
  mdiMessageText,
  mdiMicrophone,
  mdiMicrophoneOff,
  mdiPhoneHangup,
  mdiVideo,
  mdiVideoOff,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListedThread } from '@api/threads';
import { Count, Icon, Text, Touchable } from '@components/ui';
import { requestPermission } from '@device/permissions';
import { openAppSettings } from '@device/system';
import { closeCall, leaveCallFor } from '@services/call/current';
import { cameraStateOf } from '@services/call/engine/capture';
import { showToast } from '@services/navigation/toast';
import { useSettings } from '@store/settings';
import { COLORS, CORNERS, GAPS, SIZES, TONES } from '@theme';
import { useCallState } from './useCallState';

const OFF = { ink: 'stage', ground: COLORS.card };

function Control({ icon, label, look = TONES.onDark, count = 0, ...props }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={count > 0 ? t('common.tabs.unread', { label, count }) : label}
      style={[styles.control, props.disabled && styles.disabled]}
      {...props}
    >
      <View style={[styles.disc, { backgroundColor: look.ground }]}>
        <Icon path={icon} size={24} color={look.ink} />
        {count > 0 && <Count count={count} style={styles.count} />}
      </View>
      <Text variant="tab" color="inverse" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const Switch = ({ isOn, icons: [on, off], ...props }) => (
  <Control
    role="switch"
    aria-checked={isOn}
    icon={isOn ? on : off}
    look={isOn ? undefined : OFF}
    {...props}
  />
);

export default function Controls({ call }) {
  const { t } = useTranslation();
  const { appointmentId } = call;
  const { choices } = useCallState(call, 'choices');
  const unread = useListedThread(appointmentId)?.unreadCount;
  const camera = cameraStateOf(choices);

  async function film(changes) {
    if (!(await requestPermission('camera'))) {
      const settings = { detail: t('common.openSettings'), onPress: openAppSettings };
      return showToast(t('call.permission.without.camera'), { tone: 'waiting', ...settings });
    }
    if (!choices.hasCamera) await call.addCamera();
    if (call.store.getState().choices.hasCamera) call.choose(changes);
    else showToast(t('call.check.failed'), { tone: 'waiting' });
  }

  function toggleCamera() {
    if (camera !== 'off') return call.choose({ cameraOff: true });
    useSettings.setState({ soundOnly: false });
    film({ cameraOff: false });
  }

  // With nothing said there is nothing to sum up.
  const leave = () => (call.store.getState().talkedMs === 0 ? closeCall() : call.hangUp());

  return (
    <View style={styles.controls}>
      <Switch
        label={t('call.control.microphone')}
        icons={[mdiMicrophone, mdiMicrophoneOff]}
        isOn={!choices.muted}
        onPress={() => call.choose({ muted: !choices.muted })}
      />
      <Switch
        label={t('call.device.camera')}
        icons={[mdiVideo, mdiVideoOff]}
        isOn={camera !== 'off'}
        onPress={toggleCamera}
      />
      <Control
        label={t('call.control.show')}
        icon={mdiMagnifyScan}
        disabled={choices.interrupted}
        onPress={() => film({ showing: true })}
      />
      <Control
        label={t('call.control.chat')}
        icon={mdiMessageText}
        count={unread}
        onPress={() => leaveCallFor('Thread', { appointmentId })}
      />
      <Control
        label={t('call.control.hangUp')}
        icon={mdiPhoneHangup}
        look={TONES.alarm}
        onPress={leave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  control: { flex: 1, alignItems: 'center', gap: GAPS.xs },
  disabled: { opacity: 0.45 },
  disc: {
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
  count: { position: 'absolute', top: -2, right: -2 },
});
