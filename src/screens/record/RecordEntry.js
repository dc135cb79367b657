import { mdiMessageTextOutline, mdiPill, mdiVideoOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FilePicture from '@components/FilePicture';
import { Divider, ListRow, Text } from '@components/ui';
import { formatDoctor, formatMonth, formatShortDate } from '@i18n/format';
import { formatFile } from '@i18n/formatFile';
import { COLORS, CORNERS, GAPS } from '@theme';

const KINDS = {
  consultation: ({ id, mode }, t) => ({
    icon: mode === 'video' ? mdiVideoOutline : mdiMessageTextOutline,
    title: t(`record.consultation.${mode}`),
    opens: ['Appointment', { appointmentId: id }],
  }),
  prescription: ({ id, drugNames, revokedAt }, t) => ({
    icon: mdiPill,
    tone: revokedAt ? 'danger' : 'info',
    title: revokedAt ? t('record.revoked') : t('record.prescription', { count: drugNames.length }),
    opens: ['Prescription', { prescriptionId: id }],
  }),
  document: (entry, t) => ({
    picture: <FilePicture file={entry} size={40} />,
    title: entry.title,
    more: [
      entry.type !== 'photo' && entry.type !== 'other' && t(`record.types.${entry.type}`),
      formatFile(entry),
    ]
      .filter(Boolean)
      .join(' · '),
    opens: ['Document', { documentId: entry.id }],
  }),
};

/** One line of the timeline. The lines of a month join into one card under its name. */
function RecordEntry({ entry, opensMonth, closesMonth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { at, doctor, personName, advice } = entry;
  const { opens, more, ...row } = KINDS[entry.kind](entry, t);
  const details = [
    formatShortDate(at, at),
    doctor ? formatDoctor(doctor) : more,
    personName && t('record.for', { name: personName }),
  ];

  return (
    <View>
      {opensMonth && (
        <Text variant="label" color="soft" role="heading" style={styles.month}>
          {formatMonth(at)}
        </Text>
      )}
      <View style={[styles.slice, opensMonth && styles.top, closesMonth && styles.bottom]}>
        {!opensMonth && <Divider />}
        <ListRow
          {...row}
          detail={details.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate(...opens)}
        >
          {advice ? (
            <Text variant="note" numberOfLines={2}>
              {advice}
            </Text>
          ) : null}
        </ListRow>
      </View>
    </View>
  );
}

export default memo(RecordEntry);

const styles = StyleSheet.create({
  month: { marginTop: GAPS.md, marginBottom: GAPS.sm },
  slice: {
    paddingHorizontal: GAPS.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: CORNERS.lg, borderTopRightRadius: CORNERS.lg },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNERS.lg,
    borderBottomRightRadius: CORNERS.lg,
  },
});
