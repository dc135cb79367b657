import { mdiCameraRetakeOutline, mdiDeleteOutline } from '@mdi/js';
import { cleanText, readMessage } from '@nogoya/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import FailureNotice from '@components/FailureNotice';
import FileCover from '@components/FileCover';
import FilePicture from '@components/FilePicture';
import { Button, ConfirmSheet, IconButton, Row, Screen, TopBar, Touchable } from '@components/ui';
import ZoomablePhoto from '@components/ZoomablePhoto';
import { useThumbnail } from '@hooks/useThumbnail';
import { sendFile } from '@services/outbox';
import { discardPicked, takePhoto } from '@services/files/pick';
import { COLORS, CORNERS } from '@theme';
import MessageField from './MessageField';

function Preview({ file }) {
  const path = useThumbnail(file);
  return path ? <ZoomablePhoto key={path} photo={file} path={path} /> : <FileCover file={file} />;
}

/** Shows what was picked, each file with its own caption, before anything is sent. */
export default function SendFilesScreen({ navigation, route }) {
  const { appointmentId, files, source } = route.params;
  const { t } = useTranslation();
  const [picks, setPicks] = useState(() => files.map(file => ({ file, caption: '' })));
  const [position, setPosition] = useState(0);
  const [leaving, setLeaving] = useState(null);
  const shown = picks[position] ?? picks.at(-1) ?? { file: files[0], caption: '' };
  const change = changes =>
    setPicks(all => all.map(pick => (pick.file === shown.file ? { ...pick, ...changes } : pick)));
  const drop = ({ file }) => setPicks(all => all.filter(pick => pick.file !== file));
  const positionOf = pick =>
    t('chat.preview.position', { number: picks.indexOf(pick) + 1, total: picks.length });

  const sending = useMutation({
    async mutationFn() {
      const bodies = picks.map(({ caption }) => (cleanText(caption) ? readMessage(caption) : null));
      for (const [index, pick] of picks.entries()) {
        await sendFile(appointmentId, pick.file, bodies[index]);
        drop(pick);
      }
    },
  });

  const everPicked = useRef([...files]);
  useEffect(() => {
    const picked = everPicked.current;
    return () => void discardPicked(picked);
  }, []);

  const hasCaption = picks.some(({ caption }) => caption.trim());
  usePreventRemove(hasCaption, ({ data }) => setLeaving(data.action));

  const isDone = picks.length === 0;
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  async function retake() {
    const [file] = await takePhoto();
    if (!file) return;
    everPicked.current.push(file);
    change({ file });
  }

  const isSeveral = picks.length > 1;
  const action = isSeveral ? (
    <IconButton
      icon={mdiDeleteOutline}
      variant="onDark"
      label={t('chat.preview.remove')}
      onPress={() => drop(shown)}
    />
  ) : (
    source === 'camera' && (
      <Button
        icon={mdiCameraRetakeOutline}
        variant="onDark"
        label={t('chat.preview.retake')}
        onPress={retake}
      />
    )
  );

  return (
    <Screen
      dark
      scroll={false}
      head={
        <TopBar dark title={isSeveral ? positionOf(shown) : t('chat.preview.title')} end={action} />
      }
      footer={
        <>
          {isSeveral && (
            <Row role="tablist" gap="xs" wrap style={styles.strip}>
              {picks.map((pick, index) => (
                <Touchable
                  key={pick.file.path}
                  role="tab"
                  label={positionOf(pick)}
                  aria-selected={pick === shown}
                  onPress={() => setPosition(index)}
                  style={[styles.choice, pick === shown && styles.chosen]}
                >
                  <FilePicture file={pick.file} size={44} />
                </Touchable>
              ))}
            </Row>
          )}
          <FailureNotice error={sending.error} />
          <MessageField
            label={t('chat.preview.caption')}
            shortLabel={t('chat.preview.captionShort')}
            value={shown.caption}
            onChange={caption => change({ caption })}
            canSend={!sending.isPending && !isDone}
            onSend={() => sending.mutate()}
          />
        </>
      }
    >
      <StatusBar barStyle="light-content" />
      {!isDone && <Preview file={shown.file} />}
      <ConfirmSheet
        open={Boolean(leaving)}
        title={t('chat.preview.leave')}
        text={t('chat.preview.leaveText')}
        confirmLabel={t('chat.preview.leaveConfirm')}
        keepLabel={t('common.continue')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center' },
  choice: { padding: 1, borderRadius: CORNERS.lg, borderWidth: 2, borderColor: COLORS.clear },
  chosen: { borderColor: COLORS.accent },
});
