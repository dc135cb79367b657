import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack, Text } from '@components/ui';
import { GAPS } from '@theme';
import { HaloedFace } from './CallDoctor';
import { useIsCramped } from './useIsCramped';

/** What takes the place of the doctor's picture: the `reason`, and in `children` what to do. */
export default function StageMessage({ reason, doctor, children }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Stack center gap="sm" aria-live="polite" style={styles.message}>
        {!useIsCramped() && <HaloedFace doctor={doctor} size={88} />}
        <Text variant="heading" color="inverse" center role="heading" maxFontSizeMultiplier={1.4}>
          {t(`call.stage.${reason}.title`)}
        </Text>
        <Text variant="small" color="stageSoft" center>
          {t(`call.stage.${reason}.hint`)}
        </Text>
      </Stack>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAPS.sm },
  message: { flexGrow: 1, justifyContent: 'center' },
});
