import { mdiCameraOutline, mdiClose, mdiPaperclip } from '@mdi/js';
import { readMessage, SECOND } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { socket } from '@api/socket';
import AttachSheet from '@components/AttachSheet';
import FailureNotice from '@components/FailureNotice';
import { IconButton, Row } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { draftOf, setDraft, useDraft } from '@services/chat/drafts';
import { setReply, useReplyToId } from '@services/chat/replies';
import { sendText } from '@services/outbox';
import { takePhoto } from '@services/files/pick';
import MessageField from '../MessageField';
import Quote from './Quote';

const TYPING_EVERY_MS = 3 * SECOND;
const PHOTOS_AT_ONCE = 6;

export default function Composer({ appointmentId, doctorName, messages, startsWithCamera }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const draft = useDraft(appointmentId);
  const [error, setError] = useState(null);
  const [isAttaching, setAttaching] = useState(false);
  const toldTypingAt = useRef(-Infinity);
  const field = useRef(null);
  const replyToId = useReplyToId(appointmentId);
  const quoted = replyToId && messages?.find(({ id }) => id === replyToId);

  useEffect(() => {
    if (replyToId) field.current.focus();
  }, [replyToId]);
  useEffect(() => () => setReply(appointmentId, undefined), [appointmentId]);

  function type(text) {
    setDraft(appointmentId, text);
    setError(null);
    if (!text || performance.now() - toldTypingAt.current < TYPING_EVERY_MS) return;
    toldTypingAt.current = performance.now();
    socket.send({ type: 'typing', appointmentId });
  }

  async function send() {
    const typed = draftOf(appointmentId);
    if (!typed) return;
    setDraft(appointmentId, '');
    toldTypingAt.current = -Infinity;
    try {
      await sendText(appointmentId, readMessage(typed));
    } catch (failure) {
      setDraft(appointmentId, typed + draftOf(appointmentId));
      setError(failure);
    }
  }

  const preview = useCallback(
    (files, source) =>
      files.length > 0 && navigation.navigate('SendFiles', { appointmentId, files, source }),
    [appointmentId, navigation],
  );
  const openCamera = useCallback(async () => preview(await takePhoto(), 'camera'), [preview]);

  useEffect(() => {
    if (!startsWithCamera) return;
    navigation.setParams({ attach: undefined });
    openCamera();
  }, [startsWithCamera, navigation, openCamera]);

  return (
    <>
      <FailureNotice error={error} />
      {quoted && (
        <Row gap="sm">
          <Quote quoted={quoted} doctorName={doctorName} style={styles.quote} />
          <IconButton
            icon={mdiClose}
            label={t('chat.composer.dropReply')}
            onPress={() => setReply(appointmentId, undefined)}
          />
        </Row>
      )}
      <MessageField
        ref={field}
        label={t('chat.composer.field')}
        placeholder={t('chat.composer.fieldShort')}
        value={draft}
        onChange={type}
        canSend={draft.trim() !== ''}
        onSend={send}
        before={
          <IconButton
            icon={mdiPaperclip}
            variant="tinted"
            label={t('documents.attach.title')}
            onPress={() => setAttaching(true)}
          />
        }
        inside={
          !draft &&
          !isLarge && (
            <IconButton
              icon={mdiCameraOutline}
              label={t('chat.composer.camera')}
              onPress={openCamera}
            />
          )
        }
      />
      <AttachSheet
        open={isAttaching}
        preset={{ appointmentId }}
        limit={PHOTOS_AT_ONCE}
        onClose={() => setAttaching(false)}
        onPicked={preview}
        onFromRecord={() => navigation.navigate('PickDocument', { appointmentId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quote: { flex: 1 },
});
