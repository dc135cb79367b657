import { mdiMessageTextOutline, mdiVideoOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Stack, Text, Touchable } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { COLORS, CORNERS, GAPS } from '@theme';

const ICONS = { video: mdiVideoOutline, chat: mdiMessageTextOutline };

export default function ModeChoice({ modes, value, onChange }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('doctors.mode')} style={!isLarge && styles.row}>
      {modes.map(mode => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={[styles.mode, !isLarge && styles.half, mode === value && styles.chosen]}
        >
          <Icon path={ICONS[mode]} color={mode === value ? 'action' : 'text'} />
          <Text variant="smallStrong" center>
            {t(modes.length > 1 ? `common.mode.${mode}` : `doctors.only.${mode}`)}
          </Text>
          <Text variant="caption" color="soft" center>
            {t(`doctors.modeHint.${mode}`)}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  mode: {
    alignItems: 'center',
    padding: GAPS.sm + 1,
    borderRadius: CORNERS.md,
    borderWidth: 1,
    borderColor: COLORS.edge,
    backgroundColor: COLORS.card,
  },
  chosen: {
    padding: GAPS.sm,
    borderWidth: 2,
    borderColor: COLORS.action,
    backgroundColor: COLORS.tint,
  },
});
