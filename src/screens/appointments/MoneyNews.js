import { mdiCashCheck, mdiCashRefund } from '@mdi/js';
import { PROVIDER_NAMES, REFUND_WORKING_DAYS } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SupportLink from '@components/SupportLink';
import { Amount, Card, Divider, Fact, IconDisc, Notice, Row, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { useNow } from '@hooks/useNow';
import { formatDate } from '@i18n/format';
import { GAPS } from '@theme';
import { hasOpenPayment, stepOf } from '@services/booking/steps';

const STRAY_PAYMENTS = ['paid_too_late', 'paid_when_closed', 'paid_when_free', 'paid_twice'];

function RefundCard({
  refund: { status, cause, amountXof, provider, requestedAt, paidAt, reference },
}) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const state = t(`appointments.refund.${status}`);
  return (
    <>
      {STRAY_PAYMENTS.includes(cause) && (
        <Notice text={`${t(`appointments.story.${cause}`)} ${state}.`} />
      )}
      <Card style={styles.card}>
        <Row>
          {!isLarge && (
            <IconDisc
              icon={paidAt ? mdiCashCheck : mdiCashRefund}
              tone={paidAt ? 'good' : 'waiting'}
            />
          )}
          <Stack grow>
            <Text variant="strong" role="heading">
              {state}
            </Text>
            <Text variant="note" color="soft">
              {t(`appointments.refund.where.${status}`, {
                provider: PROVIDER_NAMES[provider],
                days: REFUND_WORKING_DAYS,
              })}
            </Text>
          </Stack>
        </Row>
        <Divider />
        <Fact label={t('appointments.refund.amount')}>
          <Amount xof={amountXof} variant="smallStrong" />
        </Fact>
        <Fact label={t('appointments.date')} value={formatDate(paidAt ?? requestedAt)} />
        {reference && <Fact label={t('appointments.reference')} value={reference} />}
        <SupportLink />
      </Card>
    </>
  );
}

/** Refunds, and money whose fate is not known yet. */
export default function MoneyNews({ appointment }) {
  const { t } = useTranslation();
  const { status, confirmedAt, payments, refunds } = appointment;
  const isUnsettled =
    stepOf(appointment, useNow()) === 'closed' && !confirmedAt && hasOpenPayment(appointment);
  const isMismatched = payments?.some(one => one.status === 'pending' && one.doubt === 'mismatch');
  const doubt = isMismatched
    ? 'booking.mismatch.hint'
    : status === 'cancelled'
      ? 'booking.release.ifPaid'
      : 'appointments.ifPaid';

  return (
    <>
      {isUnsettled && <Notice tone="waiting" text={t(doubt)} />}
      {isUnsettled && <SupportLink />}
      {refunds?.map(refund => (
        <RefundCard key={refund.id} refund={refund} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: GAPS.xs },
});
