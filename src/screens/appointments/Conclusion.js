import { mdiAlertOutline, mdiFilePdfBox } from '@mdi/js';
import { dayOf } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Notice, Row, Text } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatHour, formatShortDate } from '@i18n/format';
import { sharePdf } from '@services/files/pdf';
import { showFailure } from '@services/navigation/toast';
import { conclusionPrintout } from '@services/record/conclusionPrintout';
import { GAPS } from '@theme';
import ConclusionTasks from './ConclusionTasks';

const shareConclusion = conclusion =>
  sharePdf({
    html: conclusionPrintout(conclusion),
    fileName: `conclusion-${dayOf(conclusion.writtenAt)}.pdf`,
  });

/** What the doctor concluded, as written, and what it leaves to do. Nothing until there is one. */
export default function Conclusion({ appointment }) {
  const { t } = useTranslation();
  const now = useNow();
  const share = useMutation({ mutationFn: shareConclusion, onError: showFailure });
  const { conclusion } = appointment;
  if (!conclusion) return null;

  const { advice, warningSigns, version, writtenAt } = conclusion;
  const when = { date: formatShortDate(writtenAt, now), time: formatHour(writtenAt) };
  return (
    <>
      <Card style={styles.advice}>
        <Row spread>
          <Text variant="strong" role="heading">
            {t('conclusion.advice')}
          </Text>
          {version > 1 && <Badge tone="waiting" label={t('conclusion.updated', when)} />}
        </Row>
        <Text selectable>{advice}</Text>
      </Card>
      {warningSigns && (
        <Notice tone="waiting" icon={mdiAlertOutline} title={t('conclusion.warningSigns')}>
          <Text variant="small" color="waiting">
            {warningSigns}
          </Text>
        </Notice>
      )}
      <ConclusionTasks appointment={appointment} />
      <Button
        variant="tinted"
        icon={mdiFilePdfBox}
        label={t('conclusion.share')}
        busy={share.isPending}
        onPress={() => share.mutate(conclusion)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  advice: { gap: GAPS.sm },
});
