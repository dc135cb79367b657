import { earliestBookableAt, MINUTE, MODES, toMs } from '@nogoya/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSuggestedDoctors } from '@api/doctors';
import DoctorLine from '@components/DoctorLine';
import FailureNotice from '@components/FailureNotice';
import { Button, Row, Skeleton, Stack, Text } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatInlineMoney, formatSpan, formatWhen } from '@i18n/format';
import { useOnline } from '@store/connection';
import { GAPS } from '@theme';
import Spotlight from './Spotlight';
import { useHold } from './useCalendar';
import { useStartBooking } from './useStartBooking';
import { formatLanguages } from './words';

function Offer({ doctor, slot, now, isBusy, onBook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const mode = MODES.find(one => doctor.modes.includes(one));
  const detail = [t('doctors.firstFree.generalist'), formatLanguages(doctor)];

  return (
    <Spotlight
      title={t('doctors.firstFree.title')}
      badge={t('common.time.in', { span: formatSpan(toMs(slot.startsAt) - now) })}
      summary={<DoctorLine doctor={doctor} detail={detail.filter(Boolean).join(' · ')} dark />}
      onPress={() => navigation.navigate('Doctor', { doctorId: doctor.id })}
    >
      <Row spread style={styles.terms}>
        <Stack style={styles.words}>
          <Text variant="strong" color="inverse">
            {formatWhen(slot.startsAt, now)}
          </Text>
          <Text variant="small" color="mist">
            {`${t(`common.mode.${mode}`)} · ${formatInlineMoney(doctor.feeXof)}`}
          </Text>
        </Stack>
        <Button
          variant="light"
          label={t('doctors.firstFree.book')}
          disabled={!isOnline}
          busy={isBusy}
          onPress={() => onBook({ slotId: slot.id, mode })}
          style={styles.book}
        />
      </Row>
    </Spotlight>
  );
}

/** The first free generalist, held in one tap. */
export default function FirstFree() {
  const now = useNow();
  const isFocused = useIsFocused();
  const { data, isFetching, refetch } = useSuggestedDoctors({ enabled: isFocused });
  const { start, holdSlot, question } = useStartBooking({
    hold: useHold(now),
    now,
    refresh: () => void refetch(),
  });
  const offer = data?.firstFree;
  const hasPassed = Boolean(offer) && toMs(offer.slot.startsAt) < earliestBookableAt(now);
  const minute = Math.floor(now / MINUTE);
  useEffect(() => {
    if (hasPassed && isFocused) refetch({ cancelRefetch: false });
  }, [hasPassed, isFocused, minute, refetch]);

  return (
    <>
      <FailureNotice error={holdSlot.error} />
      {offer && !hasPassed ? (
        <Offer {...offer} now={now} isBusy={holdSlot.isPending} onBook={start} />
      ) : (
        isFetching && offer !== null && <Skeleton cards={1} />
      )}
      {question}
    </>
  );
}

const styles = StyleSheet.create({
  terms: { rowGap: GAPS.md },
  // Beside the words the button keeps its size, and on a line of its own it fills it.
  words: { flexGrow: 100, maxWidth: '100%' },
  book: { flexGrow: 1, paddingHorizontal: GAPS.lg },
});
