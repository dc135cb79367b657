import { mdiStethoscope } from '@mdi/js';
import { PDF, wordEntry } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Portrait from '@components/Portrait';
import { Button, IconDisc, Stack } from '@components/ui';
import { formatDoctor, formatSpecialty } from '@i18n/format';
import { COLORS, GAPS } from '@theme';
import Line, { joined } from './Line';
import PartLine from './PartLine';
import Photos from './Photos';

const FIRST_LINES = 4;

const isPhoto = ({ type, mimeType }) => type === 'photo' && mimeType !== PDF;

/** What a consultation was for, and all that it left. */
export default function Visit({ entry, who, when }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [isUnfolded, setUnfolded] = useState(false);
  const { id, doctor, advice, parts = [] } = entry;
  const photos = parts.filter(isPhoto);
  const papers = parts.filter(part => !isPhoto(part));
  const foldedCount =
    isUnfolded || papers.length <= FIRST_LINES + 1 ? 0 : papers.length - FIRST_LINES;
  const open = () => navigation.navigate('Appointment', { appointmentId: id });

  return (
    <>
      <Line
        isHead
        picture={<Portrait doctor={doctor} size={44} />}
        title={wordEntry(entry, i18n.language).title}
        detail={`${joined([who, when])}\n${joined([formatDoctor(doctor), formatSpecialty(doctor.specialty)])}`}
        cuts="title"
        onPress={open}
      />
      {(Boolean(advice) || parts.length > 0) && (
        <Stack gap="sm" style={styles.parts}>
          {advice && (
            <Line
              picture={<IconDisc square icon={mdiStethoscope} tone="teal" />}
              title={t('record.advice')}
              detail={advice}
              cuts="detail"
              onPress={open}
            />
          )}
          {papers.slice(0, papers.length - foldedCount).map(part => (
            <PartLine key={part.id} part={part} />
          ))}
          {foldedCount > 0 && (
            <Button
              variant="link"
              label={t('record.more', { count: foldedCount })}
              onPress={() => setUnfolded(true)}
            />
          )}
          {photos.length > 0 && <Photos photos={photos} />}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  parts: { paddingTop: GAPS.sm, borderTopWidth: 1, borderTopColor: COLORS.line },
});
