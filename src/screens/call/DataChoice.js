import { mdiLeaf, mdiPhoneOutline, mdiVideoOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { expectedBytes } from '@services/call/engine/plan';
import { useSettings } from '@store/settings';
import { COLORS, CORNERS, GAPS } from '@theme';

const OPTIONS = {
  video: { icon: mdiVideoOutline, settings: { saveData: false, soundOnly: false } },
  saveData: { icon: mdiLeaf, settings: { saveData: true, soundOnly: false } },
  soundOnly: { icon: mdiPhoneOutline, settings: { saveData: true, soundOnly: true } },
};

const selectOption = settings => ['soundOnly', 'saveData'].find(name => settings[name]) ?? 'video';

/** How much data this phone's calls may use, with the most that each option takes in `minutes`. */
export default function DataChoice({ minutes, dark }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const chosen = useSettings(selectOption);
  const label = t('call.data.title', { minutes });
  const [ink, softInk] = dark ? ['inverse', 'stageSoft'] : ['text', 'soft'];

  return (
    <Stack gap="sm">
      <Text variant="note" color={softInk}>
        {label}
      </Text>
      <Row
        gap="sm"
        role="radiogroup"
        aria-label={label}
        style={[styles.options, isLarge && styles.stacked]}
      >
        {Object.entries(OPTIONS).map(([name, { icon, settings }]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === chosen}
            onPress={() => useSettings.setState(settings)}
            style={[
              styles.option,
              !isLarge && styles.third,
              dark && styles.dark,
              name === chosen && { borderColor: dark ? COLORS.accent : COLORS.action },
            ]}
          >
            {!isLarge && <Icon path={icon} size={20} color={ink} />}
            <Text variant="label" color={ink} center>
              {t(`call.data.${name}`)}
            </Text>
            <Text variant="caption" color={softInk}>
              {t('call.data.megabytes', {
                amount: Math.ceil(expectedBytes(settings, minutes) / 1e6),
              })}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  stacked: { flexDirection: 'column' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: GAPS.sm,
    borderRadius: CORNERS.lg,
    borderWidth: 2,
    borderColor: COLORS.clear,
    backgroundColor: COLORS.page,
  },
  third: { flexGrow: 1, minWidth: 80, paddingHorizontal: GAPS.xs },
  dark: { backgroundColor: COLORS.glass },
});
