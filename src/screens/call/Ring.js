import {
  mdiClose,
  mdiMessageTextOutline,
  mdiPhoneHangup,
  mdiPhoneOutline,
  mdiVideo,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppointment } from '@api/appointments';
import { Button, IconButton, Screen, Stack, Text, TopBar } from '@components/ui';
import { useBackButton } from '@hooks/useBackButton';
import { useLargeText } from '@hooks/useLargeText';
import { callUnderWay, closeCall } from '@services/call/current';
import { answerInWriting, answerRing } from '@services/call/ring';
import { GAPS, SIZES } from '@theme';
import { HaloedFace, useDoctorName } from './CallDoctor';
import CallStatusBar from './CallStatusBar';
import { useIsCramped } from './useIsCramped';

export default function Ring({ appointmentId, onIgnore }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const isCramped = useIsCramped();
  const doctor = useAppointment(appointmentId).data?.doctor;
  const name = useDoctorName(doctor);
  useBackButton(onIgnore);

  const footer = (
    <>
      <Button
        variant="answer"
        icon={mdiVideo}
        label={t('call.ring.answer')}
        style={styles.answer}
        onPress={() => answerRing(appointmentId)}
      />
      <Button
        variant="onDark"
        icon={mdiPhoneOutline}
        label={t('call.ring.withoutPicture')}
        onPress={() => answerRing(appointmentId, { cameraOff: true })}
      />
      <Button
        variant="onDark"
        icon={mdiMessageTextOutline}
        label={t('call.write')}
        onPress={() => answerInWriting(appointmentId)}
      />
    </>
  );
  const ignore = { icon: mdiClose, label: t('call.ring.ignore'), onPress: onIgnore };
  const leave = callUnderWay(appointmentId) && (
    <IconButton
      icon={mdiPhoneHangup}
      variant="danger"
      label={t('call.ring.leave')}
      onPress={closeCall}
    />
  );
  return (
    <Screen dark head={<TopBar dark back={ignore} end={leave} />} footer={footer}>
      <CallStatusBar />
      <Stack center gap="sm" role="alert" style={styles.middle}>
        {!isLarge && <HaloedFace doctor={doctor} size={isCramped ? 88 : 124} />}
        <Text variant="display" color="inverse" center role="heading">
          {t('call.ring.title')}
        </Text>
        <Text color="stageSoft" center>
          {t('call.ring.waiting', { doctor: name })}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  answer: { minHeight: SIZES.control + GAPS.sm },
});
