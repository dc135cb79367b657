import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Card, Divider, Fact, Row, Text } from '@components/ui';
import { GAPS } from '@theme';

export default function PriceCard({ appointment: { priceXof, discountXof, totalXof, promoCode } }) {
  const { t } = useTranslation();
  return (
    <Card aria-live="polite" style={styles.card}>
      <Fact label={t('booking.price.fee')}>
        <Amount xof={priceXof} variant="smallStrong" />
      </Fact>
      {promoCode && (
        <Fact label={t('booking.price.code', { code: promoCode })}>
          <Amount xof={-discountXof} variant="smallStrong" color="good" />
        </Fact>
      )}
      <Divider />
      <Row spread role="group" aria-label={t('booking.price.due')}>
        <Text variant="strong">{t('booking.price.due')}</Text>
        <Amount xof={totalXof} variant="heading" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAPS.sm },
});
