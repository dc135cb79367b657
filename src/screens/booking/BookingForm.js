import { mdiCheck, mdiLockOutline, mdiShareVariantOutline } from '@mdi/js';
import { PROVIDERS, readReason } from '@nogoya/rules';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependants } from '@api/dependants';
import DoctorLine from '@components/DoctorLine';
import EmergencyBanner from '@components/EmergencyBanner';
import { Button, Card, FormField, Notice, Text } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useReadForm } from '@hooks/useReadForm';
import { formatHour, formatInlineMoney, formatWhen } from '@i18n/format';
import { draftFor, saveDraft } from '@services/booking/draft';
import { useOnline } from '@store/connection';
import { GAPS } from '@theme';
import ChangeRule from '../appointments/ChangeRule';
import HoldFrame from './HoldFrame';
import OrangeHint from './OrangeHint';
import PersonChoice from './PersonChoice';
import PriceCard from './PriceCard';
import PromoField, { usePromoField } from './PromoField';
import ReasonField from './ReasonField';
import WalletChoice from './WalletChoice';

// Null is the account holder, who is assumed only when there is nobody else.
const personAmong = (dependants, chosenId) => (dependants?.length === 0 ? null : chosenId);

export default function BookingForm({ appointment, payment }) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useOnline();
  const dependants = useDependants();
  const [draft] = useState(() => draftFor(appointment));
  const [keptCode] = useState(appointment.promoCode ? null : draft.code);
  const promo = usePromoField(appointment, keptCode);
  const form = useReadForm({ reason: readReason }, { reason: draft.reason });
  const { params } = useRoute();
  const [chosenId = params.dependantId, setChosenId] = useState(draft.dependantId);
  const [provider = appointment.lastProvider ?? PROVIDERS[0], setProvider] = useState(
    draft.provider,
  );

  const { totalXof, promoCode } = appointment;
  const reason = form.watch('reason');
  const dependantId = personAmong(dependants.data, chosenId);
  const isPersonMissing =
    form.formState.isSubmitted && dependants.data && dependantId === undefined;
  const isBlocked = !isOnline || promo.isPending;

  useEffect(() => {
    saveDraft({ ...draft, reason, provider, dependantId: chosenId, code: promoCode });
  }, [draft, reason, provider, chosenId, promoCode]);

  const submitTo = start =>
    form.submit(async read => {
      // A code that was typed and not applied must not be lost to a payment at the full price.
      if (promo.isWaiting) return promo.apply();
      const { data } = dependants.data
        ? dependants
        : await dependants.refetch({ cancelRefetch: false });
      const person = personAmong(data, chosenId);
      if (person !== undefined) start({ ...read, provider, dependantId: person });
    });

  const footer = (
    <>
      {isPersonMissing && <Notice tone="danger" role="alert" text={t('booking.person.missing')} />}
      <Button
        icon={totalXof > 0 ? mdiLockOutline : mdiCheck}
        label={
          totalXof > 0
            ? t('booking.pay', { amount: formatInlineMoney(totalXof) })
            : t('booking.confirmFree')
        }
        disabled={isBlocked}
        busy={payment.isPending || form.formState.isSubmitting}
        onPress={submitTo(payment.open)}
      />
    </>
  );

  return (
    <HoldFrame
      appointment={appointment}
      error={payment.error ?? (dependants.data ? null : dependants.error)}
      footer={footer}
    >
      <Card style={styles.summary}>
        <DoctorLine
          doctor={appointment.doctor}
          detail={`${t(`common.mode.${appointment.mode}`)} · ${formatWhen(appointment.startsAt, now)}`}
        />
        <ChangeRule appointment={appointment} />
      </Card>
      <PersonChoice dependants={dependants} value={dependantId} onChange={setChosenId} />
      <FormField
        form={form}
        name="reason"
        as={ReasonField}
        specialty={appointment.doctor.specialty}
      />
      {totalXof > 0 && <WalletChoice value={provider} onChange={setProvider} />}
      <PromoField promo={promo} disabled={!isOnline || payment.isPending} />
      {totalXof > 0 && <OrangeHint provider={provider} />}
      <PriceCard appointment={appointment} />
      {totalXof > 0 && (
        <Button
          variant="tinted"
          icon={mdiShareVariantOutline}
          label={t('booking.share.action')}
          disabled={isBlocked || payment.isPending}
          onPress={submitTo(payment.share)}
        />
      )}
      <EmergencyBanner />
      <Text variant="note" color="soft" center>
        {t('booking.heldUntil', { time: formatHour(appointment.heldUntil) })}.
      </Text>
    </HoldFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: GAPS.sm, padding: GAPS.md },
});
