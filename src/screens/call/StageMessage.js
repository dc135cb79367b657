import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Portrait from '@components/Portrait';
import { Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { COLORS, CORNERS, GAPS } from '@theme';
import { SELF_VIEW } from './SelfView';

const SHORT_SCREEN = 720;

const Halo = ({ children }) => (
  <View style={styles.halo}>
    <View style={[StyleSheet.absoluteFill, styles.glow]} />
    {children}
  </View>
);

/** What takes the place of the doctor's picture: the `reason`, and in `children` what to do. */
export default function StageMessage({ reason, doctor, children }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  return (
    <ScrollView style={!isLarge && styles.belowSelfView} contentContainerStyle={styles.content}>
      <Stack center gap="sm" aria-live="polite" style={styles.message}>
        {!isLarge && (
          <Halo>
            <Halo>
              <Portrait doctor={doctor} size={isShort ? 48 : 104} />
            </Halo>
          </Halo>
        )}
        <Text variant="heading" color="inverse" center role="heading">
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
  belowSelfView: { marginTop: SELF_VIEW.height + GAPS.sm },
  content: { flexGrow: 1, gap: GAPS.md },
  message: { flexGrow: 1 },
  halo: { padding: GAPS.md },
  glow: { borderRadius: CORNERS.pill, backgroundColor: COLORS.accent, opacity: 0.18 },
});
