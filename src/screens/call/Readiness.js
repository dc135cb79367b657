import { mdiAlertCircle, mdiCheckCircle, mdiDotsHorizontalCircle, mdiMicrophone } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '@components/ui';
import { useIsSeen } from '@hooks/useIsSeen';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';
import { useChecks } from './useChecks';

const WARNING = { path: mdiAlertCircle, color: 'sun' };
const READY = { path: mdiCheckCircle, color: 'ready' };

function sumUp({ microphone, camera, network }) {
  if (network === 'offline') return ['offline', WARNING];
  if (microphone === 'off') return ['muted', WARNING];
  if (camera === 'dark') return ['dark', WARNING];
  if (microphone === 'speak') return ['speak', { path: mdiMicrophone, color: 'accent' }];
  if (network === 'weak') return ['weak', WARNING];
  if (camera === 'opening' || network === 'checking')
    return ['checking', { path: mdiDotsHorizontalCircle, color: 'stageSoft' }];
  return [camera === 'off' ? 'readyToTalk' : 'ready', READY];
}

/** The waiting room's one line on microphone, camera and network: the first thing to mend. */
export default function Readiness({ stream, isMuted, isFilming, isMirrorOn, onMirror }) {
  const { t } = useTranslation();
  // Nothing is captured while nobody is looking, so there would be nothing to measure.
  const [summary, icon] = sumUp(useChecks(useIsSeen() ? stream : null, { isMuted, isFilming }));
  return (
    <Row gap="sm" style={styles.line}>
      <Icon {...icon} size={20} />
      <Text variant="note" color="inverse" grow aria-live="polite" style={styles.words}>
        {t(`call.check.summary.${summary}`)}
      </Text>
      {isFilming && (
        <Touchable onPress={() => onMirror(!isMirrorOn)} style={styles.mirror}>
          <Text variant="label" color="inverse" maxFontSizeMultiplier={1.3}>
            {t(isMirrorOn ? 'call.check.hideMe' : 'call.check.seeMe')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: SIZES.target,
    paddingHorizontal: GAPS.md,
    borderRadius: CORNERS.md,
    backgroundColor: COLORS.glass,
  },
  words: { paddingVertical: GAPS.xs },
  mirror: { minWidth: SIZES.target, minHeight: SIZES.target, justifyContent: 'center' },
});
