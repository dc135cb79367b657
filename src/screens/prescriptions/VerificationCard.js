import { formatVerifyCode } from '@nogoya/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { drawQr } from '@services/prescriptions/qr';
import { COLORS, GAPS } from '@theme';

const QR_SIZE = 128;

export default function VerificationCard({ prescription: { verifyCode, verifyUrl } }) {
  const { t } = useTranslation();
  const qr = useMemo(() => drawQr(verifyUrl), [verifyUrl]);
  const isLarge = useLargeText();

  return (
    <Card style={!isLarge && styles.sideBySide}>
      <View accessible role="img" aria-label={t('prescriptions.qr')}>
        <Svg width={QR_SIZE} height={QR_SIZE} viewBox={qr.viewBox}>
          <Path d={qr.path} fill={COLORS.stage} />
        </Svg>
      </View>
      <Stack grow={!isLarge}>
        <Text variant="caption" color="soft">
          {t('prescriptions.code')}
        </Text>
        <Text variant="figure" selectable>
          {formatVerifyCode(verifyCode)}
        </Text>
        <Text variant="caption" color="soft">
          {t('prescriptions.codeHint')}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.xs,
    padding: GAPS.xs,
    paddingRight: GAPS.md,
  },
});
