import { prescriptionState } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Row, Stack, Text } from '@components/ui';
import { formatDate, formatDoctor } from '@i18n/format';
import { serverNow } from '@store/settings';
import Treatment from './Treatment';

const TONES = { expired: 'neutral', revoked: 'danger' };

function PrescriptionCard({ prescription }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, issuedAt, items, doctor, person } = prescription;
  const state = prescriptionState(prescription, serverNow());

  return (
    <Card onPress={() => navigation.navigate('Prescription', { prescriptionId: id })}>
      <Treatment items={items} state={state} detail={formatDate(issuedAt)} />
      {state !== 'valid' && (
        <Row>
          <Badge tone={TONES[state]} label={t(`prescriptions.state.${state}`)} />
        </Row>
      )}
      <Stack>
        <Text variant="smallStrong">{items.map(item => item.drugName).join(', ')}</Text>
        <Text variant="small" color="soft">
          {t('prescriptions.byFor', { doctor: formatDoctor(doctor), name: person.fullName })}
        </Text>
      </Stack>
    </Card>
  );
}

export default memo(PrescriptionCard);
