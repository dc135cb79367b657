import { mdiDeleteOutline, mdiFolderHeartOutline, mdiRefresh } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '@components/ui';
import { showToast } from '@services/navigation/toast';
import { discardUnsent, keepInRecord, retryUnsent } from '@services/outbox';
import { canRetry } from '@services/outbox/failures';
import { GAPS } from '@theme';

export const Remedies = props => <Row wrap style={styles.remedies} {...props} />;

/** Under a bubble: why an item of the outbox was refused, and what can still be done. */
export default function Refusal({ item }) {
  const { id, refusal, file, attachment, withdraws } = item;
  const { t } = useTranslation();
  const missedClosing = file && refusal.code === 'thread_closed';
  const discard = () => discardUnsent(id);

  function keep() {
    keepInRecord(item);
    showToast(t('chat.refused.kept'));
  }

  return (
    <>
      <Text role="alert" variant="note" color="danger" style={styles.reason}>
        {withdraws ? t('chat.withdraw.refused') : refusal.message}
        {missedClosing && attachment && ` ${t('chat.refused.inRecord')}`}
      </Text>
      <Remedies>
        {canRetry(refusal) && (
          <Button
            variant="link"
            icon={mdiRefresh}
            label={t('common.retry')}
            onPress={() => retryUnsent(id)}
          />
        )}
        {missedClosing && !attachment && (
          <Button
            variant="link"
            icon={mdiFolderHeartOutline}
            label={t('chat.refused.keep')}
            onPress={keep}
          />
        )}
        {withdraws ? (
          <Button variant="link" label={t('chat.damaged.dismiss')} onPress={discard} />
        ) : (
          <Button
            variant="dangerLink"
            icon={mdiDeleteOutline}
            label={t('chat.delete')}
            onPress={discard}
          />
        )}
      </Remedies>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: GAPS.xs, textAlign: 'right' },
  remedies: { justifyContent: 'flex-end', columnGap: GAPS.xl, rowGap: 0 },
});
