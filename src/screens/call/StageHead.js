import { mdiChevronDown } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack, Text, TopBar } from '@components/ui';
import { shrinkCall } from '@services/call/current';
import { useDoctorName } from './CallDoctor';
import SpeakerButton from './SpeakerButton';
import { useTalkTime } from './useCallState';

export const HeadWords = ({ title, detail }) => (
  <Stack grow>
    <Text variant="strong" color="inverse" role="heading" maxFontSizeMultiplier={1.3}>
      {title}
    </Text>
    <Text variant="caption" color="stageSoft" maxFontSizeMultiplier={1.3} style={styles.detail}>
      {detail}
    </Text>
  </Stack>
);

/** Who is speaking, and for how long. */
export default function StageHead({ call, doctor }) {
  const { t } = useTranslation();
  return (
    <TopBar dark back={{ icon: mdiChevronDown, label: t('call.shrink'), onPress: shrinkCall }}>
      <HeadWords
        title={useDoctorName(doctor)}
        detail={`${useTalkTime(call)} · ${t('call.notRecorded')}`}
      />
      <SpeakerButton />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  detail: { fontVariant: ['tabular-nums'] },
});
