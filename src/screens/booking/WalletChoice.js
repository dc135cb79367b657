import { mdiCheckCircle } from '@mdi/js';
import { PROVIDER_NAMES, PROVIDERS } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '@components/ui';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';

const GROUNDS = { wave: COLORS.wave, orange_money: COLORS.orangeMoney };

export default function WalletChoice({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label" color="soft">
        {t('booking.provider')}
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={t('booking.provider')}>
        {PROVIDERS.map(provider => (
          <Touchable
            key={provider}
            role="radio"
            aria-checked={provider === value}
            onPress={() => onChange(provider)}
            style={[styles.wallet, provider === value && styles.chosen]}
          >
            <Stack center aria-hidden style={[styles.mark, { backgroundColor: GROUNDS[provider] }]}>
              <Text variant="smallStrong" maxFontSizeMultiplier={1}>
                {PROVIDER_NAMES[provider][0]}
              </Text>
            </Stack>
            <Text variant="smallStrong" style={styles.name}>
              {PROVIDER_NAMES[provider]}
            </Text>
            {provider === value && (
              <Stack style={styles.tick}>
                <Icon path={mdiCheckCircle} size={20} color="action" />
              </Stack>
            )}
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  wallet: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.sm,
    paddingHorizontal: 11,
    borderRadius: CORNERS.md,
    borderWidth: 1,
    borderColor: COLORS.edge,
    backgroundColor: COLORS.card,
  },
  chosen: { paddingHorizontal: 10, borderWidth: 2, borderColor: COLORS.action },
  mark: { width: 28, height: 28, justifyContent: 'center', borderRadius: CORNERS.sm },
  name: { flexShrink: 1 },
  tick: {
    position: 'absolute',
    top: -9,
    right: -6,
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.card,
  },
});
