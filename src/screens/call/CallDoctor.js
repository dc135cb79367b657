import { mdiDoctor } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Portrait from '@components/Portrait';
import { IconDisc } from '@components/ui';
import { formatDoctor } from '@i18n/format';
import { useLocked } from '@store/lock';
import { COLORS, GAPS } from '@theme';

// A call can show over the app lock, to whoever holds the phone. It then names nobody.

export function useDoctorName(doctor) {
  const { t } = useTranslation();
  return !useLocked() && doctor ? formatDoctor(doctor) : t('call.yourDoctor');
}

export function DoctorFace({ doctor, size }) {
  return !useLocked() && doctor ? (
    <Portrait doctor={doctor} size={size} />
  ) : (
    <IconDisc square icon={mdiDoctor} tone="teal" size={size} />
  );
}

const Glow = ({ borderRadius, children }) => (
  <View style={styles.halo}>
    <View style={[StyleSheet.absoluteFill, styles.glow, { borderRadius }]} />
    {children}
  </View>
);

export const HaloedFace = ({ doctor, size }) => (
  <Glow borderRadius={size * 0.3 + 2 * GAPS.md}>
    <Glow borderRadius={size * 0.3 + GAPS.md}>
      <DoctorFace doctor={doctor} size={size} />
    </Glow>
  </Glow>
);

const styles = StyleSheet.create({
  halo: { padding: GAPS.md },
  glow: { backgroundColor: COLORS.accent, opacity: 0.18 },
});
