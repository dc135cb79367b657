import { mdiCloudCheckOutline, mdiShareVariantOutline } from '@mdi/js';
import { prescriptionState } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findAppointment, useAppointment } from '@api/appointments';
import { usePrescriptions } from '@api/prescriptions';
import { useIsOutdated } from '@api/service';
import Vignette from '@components/art/Vignette';
import DoctorLine from '@components/DoctorLine';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import {
  Badge,
  Button,
  Card,
  Divider,
  Fact,
  Notice,
  Outcome,
  RowGroup,
  Screen,
  Stack,
  Text,
  TopBar,
} from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatAge, formatAgo, formatDate } from '@i18n/format';
import { sharePdf } from '@services/files/pdf';
import { prescriptionPrintout } from '@services/prescriptions/printout';
import { showFailure } from '@services/navigation/toast';
import Treatment from './Treatment';
import VerificationCard from './VerificationCard';

const exportPdf = prescription =>
  sharePdf({
    html: prescriptionPrintout(prescription),
    fileName: `${prescription.verifyCode}.pdf`,
  });

function DrugLine({ drugName, dosage, frequency, durationDays, instructions }) {
  const { t } = useTranslation();
  return (
    <Stack accessible style={styles.drug}>
      <Text variant="strong">{drugName}</Text>
      <Text variant="small">{`${dosage} · ${frequency} · ${t('common.time.days', { count: durationDays })}`}</Text>
      {instructions ? (
        <Text variant="small" color="soft">
          {instructions}
        </Text>
      ) : null}
    </Stack>
  );
}

/** A prescription keeps its doctor as they were, and only the appointment has today's portrait. */
function Prescriber({ doctor, appointmentId }) {
  const known = findAppointment(appointmentId);
  const { data = known } = useAppointment(appointmentId, { enabled: !known });
  return <DoctorLine doctor={{ ...doctor, portraitId: data?.doctor.portraitId }} />;
}

export default function PrescriptionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = usePrescriptions();
  const asking = useIsOutdated() ? 'Update' : 'Thread';
  const share = useMutation({ mutationFn: exportPdf, onError: showFailure });
  const prescription = query.data?.find(({ id }) => id === route.params.prescriptionId);
  const title = t('prescriptions.one');

  if (!prescription) {
    const isMissing = query.isSuccess && !query.isFetching;
    return (
      <Screen head={<TopBar title={title} />}>
        {isMissing ? (
          <Outcome picture={<Vignette of="prescription" />} title={t('prescriptions.missing')} />
        ) : (
          <NotLoaded query={query} />
        )}
      </Screen>
    );
  }

  const { appointmentId, doctor, person, issuedAt, validUntil, items } = prescription;
  const state = prescriptionState(prescription, now);
  const isRevoked = state === 'revoked';

  return (
    <Screen
      head={
        <TopBar
          title={title}
          end={<Badge icon={mdiCloudCheckOutline} label={t('prescriptions.saved')} />}
        />
      }
      footer={
        isRevoked ? (
          <Button
            variant="tinted"
            label={t('prescriptions.askDoctor')}
            onPress={() => navigation.navigate(asking, { appointmentId }, { pop: true })}
          />
        ) : (
          <Button
            icon={mdiShareVariantOutline}
            label={t('prescriptions.share')}
            busy={share.isPending}
            onPress={() => share.mutate(prescription)}
          />
        )
      }
    >
      <OfflineNotice query={query} />
      {state !== 'valid' && (
        <Notice
          tone={isRevoked ? 'danger' : 'waiting'}
          title={t(`prescriptions.state.${state}`)}
          text={t(`prescriptions.advice.${state}`)}
        />
      )}
      <Treatment
        items={items}
        state={state}
        detail={t('prescriptions.for', {
          name: person.fullName,
          age: formatAge(person.birthDate, issuedAt),
        })}
      />
      <RowGroup>
        {items.map((item, index) => (
          <DrugLine key={index} {...item} />
        ))}
      </RowGroup>
      <Card>
        <Prescriber doctor={doctor} appointmentId={appointmentId} />
        <Divider />
        <Fact label={t('prescriptions.issuedOn')} value={formatDate(issuedAt)} />
        {!isRevoked && (
          <Fact label={t('prescriptions.validUntil')} value={formatDate(validUntil)} />
        )}
      </Card>
      {!isRevoked && <VerificationCard prescription={prescription} />}
      <Text variant="caption" color="soft" center>
        {t('prescriptions.checked', { ago: formatAgo(query.dataUpdatedAt, Date.now()) })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  drug: { gap: 2, paddingVertical: 12 },
});
