import { mdiCameraOutline, mdiFitToScreenOutline, mdiTuneVariant } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row, Sheet, ToggleRow } from '@components/ui';
import { isAndroid } from '@device/notifications';
import { leaveCallFor } from '@services/call/current';
import { cameraStateOf } from '@services/call/engine/capture';
import { reclaimSound } from '@services/call/phone';
import { COLORS, GAPS } from '@theme';
import Controls from './Controls';
import DataChoice from './DataChoice';
import DoctorWrites from './DoctorWrites';
import FarPicture, { useWhyNoPicture } from './FarPicture';
import SelfView, { INSET } from './SelfView';
import StageFrame, { Tray } from './StageFrame';
import StageHead from './StageHead';
import StageMessage from './StageMessage';
import StageTags from './StageTags';
import SwitchToChat from './SwitchToChat';
import { useCallState } from './useCallState';

function Remedy({ call, phase, reason }) {
  const { t } = useTranslation();
  if (phase !== 'live') return <SwitchToChat call={call} variant="onDark" />;
  if (reason === 'interrupted' && isAndroid)
    return <Button variant="onDark" label={t('call.resume')} onPress={() => reclaimSound(call)} />;
  return (
    <Button
      variant="onDark"
      icon={mdiCameraOutline}
      label={t('call.sendPhoto')}
      onPress={() =>
        leaveCallFor('Thread', { appointmentId: call.appointmentId, attach: 'camera' })
      }
    />
  );
}

export default function Stage({ call, appointment }) {
  const { t } = useTranslation();
  const { phase, choices, stream } = useCallState(call, 'phase', 'choices', 'stream');
  const reason = useWhyNoPicture(call);
  const [areOptionsOpen, setOptionsOpen] = useState(false);
  const [isWhole, setWhole] = useState(false);
  const isFilming = cameraStateOf(choices) === 'on';

  return (
    <StageFrame
      head={<StageHead call={call} doctor={appointment.doctor} />}
      picture={<FarPicture call={call} isWhole={isWhole} />}
      foot={
        <>
          <DoctorWrites appointment={appointment} />
          <Tray style={styles.controls}>
            <Controls call={call} />
          </Tray>
        </>
      }
    >
      <Row gap="sm" style={[styles.tools, isFilming && styles.besideSelfView]}>
        <IconButton
          label={t('call.options.title')}
          icon={mdiTuneVariant}
          variant="onDark"
          style={!reason && styles.overPicture}
          onPress={() => setOptionsOpen(true)}
        />
        <StageTags call={call} />
      </Row>
      {reason && (
        <StageMessage reason={reason} doctor={appointment.doctor}>
          <Remedy call={call} phase={phase} reason={reason} />
        </StageMessage>
      )}
      {isFilming && <SelfView call={call} stream={stream} facing={choices.facing} />}

      <Sheet
        open={areOptionsOpen}
        title={t('call.options.title')}
        onClose={() => setOptionsOpen(false)}
      >
        <DataChoice minutes={appointment.durationMin} />
        <ToggleRow
          icon={mdiFitToScreenOutline}
          title={t('call.options.whole.title')}
          detail={t('call.options.whole.detail')}
          value={isWhole}
          onChange={setWhole}
        />
      </Sheet>
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  tools: { alignItems: 'flex-start' },
  besideSelfView: { minHeight: INSET.height, marginRight: INSET.width + GAPS.sm },
  overPicture: { backgroundColor: COLORS.tray },
  controls: { paddingHorizontal: GAPS.xs },
});
