import { mdiCameraOutline, mdiPaperclip } from '@mdi/js';
import { readMessage, SECOND } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { socket } from '@api/socket';
import AttachSheet from '@components/AttachSheet';
import FailureNotice from '@components/FailureNotice';
import { IconButton } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { draftOf, setDraft, useDraft } from '@services/chat/drafts';
import { sendText } from '@services/outbox';
import { takePhoto } from '@services/files/pick';
import MessageField from '../MessageField';

const TYPING_EVERY_MS = 3 * SECOND;
const PHOTOS_AT_ONCE = 6;

export default function Composer({ appointmentId, startsWithCamera }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const draft = useDraft(appointmentId);
  const [error, setError] = useState(null);
  const [isAttaching, setAttaching] = useState(false);
  const toldTypingAt = useRef(-Infinity);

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
      <MessageField
        label={t('chat.composer.field')}
        shortLabel={t('chat.composer.fieldShort')}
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
        limit={PHOTOS_AT_ONCE}
        onClose={() => setAttaching(false)}
        onPicked={preview}
        onFromRecord={() => navigation.navigate('PickDocument', { appointmentId })}
      />
    </>
  );
}
