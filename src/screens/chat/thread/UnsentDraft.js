import { mdiContentCopy, mdiDeleteOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Stack, Text } from '@components/ui';
import { setDraft, useDraft } from '@services/chat/drafts';
import { GAPS } from '@theme';
import Bubble from './Bubble';
import { copyMessage } from './copyMessage';
import { Remedies } from './Refusal';

/** What she was typing when the thread closed. */
export default function UnsentDraft({ appointmentId }) {
  const { t } = useTranslation();
  const draft = useDraft(appointmentId).trim();
  if (!draft) return null;

  const remedies = (
    <Remedies>
      <Button
        variant="link"
        icon={mdiContentCopy}
        label={t('chat.copy')}
        onPress={() => copyMessage(draft)}
      />
      <Button
        variant="dangerLink"
        icon={mdiDeleteOutline}
        label={t('chat.delete')}
        onPress={() => setDraft(appointmentId, '')}
      />
    </Remedies>
  );
  return (
    <Bubble isMine look="empty" below={remedies}>
      <Stack style={styles.words}>
        <Text variant="captionStrong" color="waiting">
          {t('chat.unsentDraft')}
        </Text>
        <Text>{draft}</Text>
      </Stack>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  words: { padding: GAPS.sm },
});
