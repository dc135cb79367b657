import { mdiClose } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Row, Stack, Text, TopBar, Touchable } from '@components/ui';
import { stepOutFor } from '@services/call/current';
import { COLORS, CORNERS, GAPS } from '@theme';
import { DoctorFace } from './CallDoctor';
import DoctorWrites from './DoctorWrites';
import FarPicture from './FarPicture';
import OwnPicture from './OwnPicture';
import { INSET } from './SelfView';
import SharpPhoto from './SharpPhoto';
import StageFrame, { Tray } from './StageFrame';
import { HeadWords } from './StageHead';
import SwitchToChat from './SwitchToChat';
import { useCallState } from './useCallState';

/** The back camera in detail, for a rash or a medicine box, with a button for a full photo. */
export default function Show({ call, appointment }) {
  const { t } = useTranslation();
  const { phase, stream, isVideoHeld } = useCallState(call, 'phase', 'stream', 'isVideoHeld');
  const [step, setStep] = useState('aiming');
  const isShooting = step === 'shooting';
  const audience = phase !== 'live' ? 'alone' : isVideoHeld || isShooting ? 'heard' : 'seen';
  const detail = phase === 'reconnecting' ? 'call.phase.reconnecting' : `call.show.${audience}`;
  const hint = step === 'aiming' && isVideoHeld ? 'weak' : step;

  function preview(photo) {
    stepOutFor('SendFiles', { appointmentId: appointment.id, files: [photo], source: 'camera' });
  }

  const close = {
    icon: mdiClose,
    label: t('call.show.close'),
    onPress: () => call.choose({ showing: false }),
  };
  return (
    <StageFrame
      head={
        <TopBar dark back={close}>
          <HeadWords title={t('call.show.title')} detail={t(detail)} />
        </TopBar>
      }
      picture={
        isShooting ? (
          <SharpPhoto onPhoto={preview} onFailure={() => setStep('failed')} />
        ) : (
          <OwnPicture stream={stream} layer={0} style={[StyleSheet.absoluteFill, styles.picture]} />
        )
      }
      foot={
        <Tray center gap="sm">
          <Text
            variant="small"
            color="inverse"
            center
            aria-live="polite"
            maxFontSizeMultiplier={1.4}
          >
            {t(`call.show.hint.${hint}`)}
          </Text>
          <Touchable
            disabled={isShooting}
            onPress={() => setStep('shooting')}
            style={styles.button}
          >
            <View style={styles.ring}>
              <View style={styles.shutter}>
                {isShooting && <ActivityIndicator aria-hidden color={COLORS.action} />}
              </View>
            </View>
            <Text variant="smallStrong" color="inverse" center maxFontSizeMultiplier={1.4}>
              {t('call.show.shoot')}
            </Text>
          </Touchable>
        </Tray>
      }
    >
      <Row gap="sm" style={styles.top}>
        <Stack grow gap="sm">
          {phase === 'reconnecting' && <SwitchToChat call={call} variant="light" />}
          <DoctorWrites appointment={appointment} />
        </Stack>
        {phase === 'live' && (
          <Stack center style={[INSET, styles.doctor]}>
            <DoctorFace doctor={appointment.doctor} size={56} />
            <FarPicture call={call} layer={1} />
          </Stack>
        )}
      </Row>
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: 0 },
  top: { alignItems: 'flex-start' },
  doctor: { justifyContent: 'center', backgroundColor: COLORS.stage },
  button: { alignItems: 'center', gap: GAPS.sm },
  ring: { padding: 3, borderRadius: CORNERS.pill, borderWidth: 3, borderColor: COLORS.inverse },
  shutter: {
    width: 56,
    height: 56,
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.inverse,
  },
});
