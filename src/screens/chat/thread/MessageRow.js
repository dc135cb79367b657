import { mdiContentCopy, mdiDeleteOutline, mdiRefresh } from '@mdi/js';
import { PDF } from '@nogoya/rules';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button, Row, Text } from '@components/ui';
import { copyText } from '@device/clipboard';
import { buzz } from '@device/haptics';
import { useLargeText } from '@hooks/useLargeText';
import { discardUnsent, retryUnsent } from '@services/outbox';
import { showToast } from '@services/navigation/toast';
import { COLORS, CORNERS, GAPS } from '@theme';
import Attachment, { PHOTO_WIDTH } from './Attachment';
import Stamp from './Stamp';

function Refusal({ id, refusal }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" variant="note" color="danger" style={styles.reason}>
        {refusal.message}
      </Text>
      <Row wrap style={styles.remedies}>
        <Button
          variant="link"
          icon={mdiRefresh}
          label={t('common.retry')}
          onPress={() => retryUnsent(id)}
        />
        <Button
          variant="dangerLink"
          icon={mdiDeleteOutline}
          label={t('chat.delete')}
          onPress={() => discardUnsent(id)}
        />
      </Row>
    </>
  );
}

/** The bubble of a stored `message`, or of an `unsent` item of the outbox. */
function MessageRow({ message, unsent }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const { body, file, attachment = file, senderRole = 'patient', refusal } = message ?? unsent;
  const isMine = senderRole === 'patient';
  const isFilled = isMine && !refusal;
  const ink = isFilled ? 'inverse' : 'text';
  const isPhoto = attachment && attachment.mimeType !== PDF;
  const text = body ?? (attachment ? null : t('chat.fileRemoved'));

  function copy() {
    copyText(text);
    buzz.tap();
    showToast(t('chat.copied'), { icon: mdiContentCopy });
  }

  return (
    <View testID="message" style={[styles.row, isMine && styles.rowOfMine]}>
      <View
        style={[
          styles.bubble,
          isLarge && styles.wide,
          isMine ? styles.mine : styles.theirs,
          refusal && styles.refused,
          isPhoto && styles.withPhoto,
        ]}
      >
        {attachment && <Attachment file={attachment} unsent={unsent} ink={ink} />}
        {text ? (
          <Pressable
            aria-label={`${t(`chat.from.${senderRole}`)}, ${text}`}
            accessibilityActions={[{ name: 'longpress', label: t('chat.copy') }]}
            onAccessibilityAction={copy}
            onLongPress={copy}
            style={[styles.words, !attachment && styles.wordsAlone]}
          >
            <Text color={ink} style={styles.text}>
              {text}
            </Text>
          </Pressable>
        ) : null}
        <Stamp message={message} isRefused={Boolean(refusal)} color={isFilled ? 'tint' : 'soft'} />
      </View>
      {refusal && <Refusal {...unsent} />}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: GAPS.xs },
  rowOfMine: { alignItems: 'flex-end' },
  bubble: { maxWidth: '82%', padding: 3, borderRadius: CORNERS.lg, borderWidth: 1 },
  wide: { maxWidth: '96%' },
  withPhoto: { width: PHOTO_WIDTH + GAPS.sm },
  mine: {
    borderBottomRightRadius: GAPS.xs,
    borderColor: COLORS.action,
    backgroundColor: COLORS.action,
  },
  theirs: {
    borderBottomLeftRadius: GAPS.xs,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  refused: { borderColor: COLORS.danger, backgroundColor: COLORS.dangerWash },
  // It reaches under the stamp, so that a long press anywhere on the bubble copies.
  words: { paddingHorizontal: GAPS.sm, paddingBottom: GAPS.xl, marginBottom: -GAPS.xl },
  wordsAlone: { paddingTop: GAPS.xs },
  text: { lineHeight: 22 },
  reason: { marginTop: GAPS.xs, textAlign: 'right' },
  remedies: { justifyContent: 'flex-end', columnGap: GAPS.xl, rowGap: 0 },
});
