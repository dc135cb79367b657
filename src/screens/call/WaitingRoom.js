import { mdiCameraOutline, mdiChevronDown, mdiLockOutline } from '@mdi/js';
import { joinClosesAt, MINUTE, toMs } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Badge, Button, Screen, Stack, Text, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatHour } from '@i18n/format';
import { leaveCallFor, shrinkCall } from '@services/call/current';
import { cameraStateOf } from '@services/call/engine/capture';
import { useOnline } from '@store/connection';
import { GAPS } from '@theme';
import { DoctorFace, useDoctorName } from './CallDoctor';
import CallStatusBar from './CallStatusBar';
import Controls from './Controls';
import DataChoice from './DataChoice';
import FlipButton from './FlipButton';
import OwnPicture from './OwnPicture';
import Readiness from './Readiness';
import { HeadWords } from './StageHead';
import SwitchToChat from './SwitchToChat';
import { useCallState } from './useCallState';
import { useIsCramped } from './useIsCramped';

const LATE_AFTER_MS = 5 * MINUTE;

function newsOf({ status, startsAt, expectedAt }, { isOnline, presence, now }) {
  if (!isOnline) return 'offline';
  if (['left', 'chat', 'dropped'].includes(presence)) return presence;
  if (status !== 'confirmed') return 'away';
  if (now - toMs(expectedAt ?? startsAt) > LATE_AFTER_MS) return 'late';
  return expectedAt ? 'expected' : 'due';
}

function Words({ appointment, news, isCramped }) {
  const { t } = useTranslation();
  const { status, startsAt, expectedAt, totalXof } = appointment;
  const details = {
    doctor: useDoctorName(appointment.doctor),
    time: formatHour(expectedAt ?? startsAt),
    deadline: formatHour(joinClosesAt(appointment)),
  };
  // The promise is for a doctor who never came.
  const isRefundDue = status === 'confirmed' && ['due', 'expected', 'late'].includes(news);
  return (
    <Stack gap="xs" aria-live="polite">
      <Text variant={isCramped ? 'figure' : 'title'} color="inverse" center role="heading">
        {t(`call.waiting.${news}.title`, details)}
      </Text>
      <Text variant={isCramped ? 'note' : 'small'} color="stageSoft" center>
        {t(`call.waiting.${news}.hint`, details)}
        {isRefundDue &&
          `\n${t(totalXof > 0 ? 'call.waiting.refund' : 'call.waiting.free', details)}`}
      </Text>
    </Stack>
  );
}

export default function WaitingRoom({ call, appointment }) {
  const { t } = useTranslation();
  const { stream, choices, presence } = useCallState(call, 'stream', 'choices', 'presence');
  const isCramped = useIsCramped();
  const [isMirrorOn, setMirrorOn] = useState(false);
  const news = newsOf(appointment, { isOnline: useOnline(), presence, now: useNow() });
  const isFilming = cameraStateOf(choices) !== 'off';

  const head = (
    <TopBar
      dark
      title={t('call.waiting.room')}
      back={{ icon: mdiChevronDown, label: t('call.shrink'), onPress: shrinkCall }}
      end={<Badge tone="onDark" icon={mdiLockOutline} label={t('call.notRecorded')} />}
    >
      {isCramped ? (
        <HeadWords title={t('call.waiting.room')} detail={t('call.notRecorded')} />
      ) : null}
    </TopBar>
  );
  return (
    <Screen dark scroll={false} head={head} footer={<Controls call={call} />}>
      <CallStatusBar />
      <ScrollView contentContainerStyle={[styles.page, isCramped && styles.tight]}>
        <Stack center gap="md" style={styles.middle}>
          {isMirrorOn && isFilming ? (
            <View style={styles.mirror}>
              <OwnPicture stream={stream} facing={choices.facing} />
              <FlipButton call={call} />
            </View>
          ) : (
            !isCramped && <DoctorFace doctor={appointment.doctor} size={96} />
          )}
          <Words appointment={appointment} news={news} isCramped={isCramped} />
        </Stack>
        <Readiness
          stream={stream}
          isMuted={choices.muted}
          isFilming={isFilming}
          isMirrorOn={isMirrorOn}
          onMirror={setMirrorOn}
        />
        <DataChoice dark minutes={appointment.durationMin} />
        {['due', 'expected'].includes(news) ? (
          <Button
            variant="onDark"
            icon={mdiCameraOutline}
            label={t(isCramped ? 'call.waiting.sendPhotos' : 'call.waiting.sendPhotosMeanwhile')}
            onPress={() =>
              leaveCallFor('Thread', { appointmentId: appointment.id, attach: 'camera' })
            }
          />
        ) : (
          <SwitchToChat call={call} variant="onDark" />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: GAPS.md, paddingHorizontal: GAPS.lg, paddingBottom: GAPS.sm },
  tight: { gap: GAPS.sm, paddingBottom: 0 },
  middle: { flexGrow: 1, justifyContent: 'center' },
  mirror: { flexGrow: 1, alignSelf: 'stretch' },
});
