import { mdiPill } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '@components/ui';
import { formatTime } from '@i18n/format';
import { GAPS } from '@theme';

export default function PrescriptionRow({ prescription: { id, issuedAt, items, revokedAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = revokedAt
    ? t('chat.prescription.revoked')
    : `${t('chat.prescription.drugs', { count: items.length })} · ${formatTime(issuedAt)}`;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={mdiPill}
        tone={revokedAt ? 'danger' : 'good'}
        title={t('chat.prescription.title')}
        detail={detail}
        onPress={() => navigation.navigate('Prescription', { prescriptionId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: GAPS.xs, paddingVertical: 0, paddingHorizontal: GAPS.md },
});
