import { mdiCameraRetakeOutline, mdiDeleteOutline } from '@mdi/js';
import { cleanText, readMessage } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import FailureNotice from '@components/FailureNotice';
import FileCover from '@components/FileCover';
import PictureStrip from '@components/PictureStrip';
import { Button, IconButton, Screen, TopBar } from '@components/ui';
import ZoomablePhoto from '@components/ZoomablePhoto';
import { useThumbnail } from '@hooks/useThumbnail';
import LeaveSheet from '@screens/documents/LeaveSheet';
import { sendFile } from '@services/outbox';
import { discardPicked, takePhoto } from '@services/files/pick';
import MessageField from './MessageField';

function Preview({ file, onSwipe }) {
  const path = useThumbnail(file, 'large');
  if (!path || !file.width) return <FileCover file={file} />;
  return <ZoomablePhoto key={path} photo={file} path={path} onSwipe={onSwipe} />;
}

/** Shows what was picked, each file with its own caption, before anything is sent. */
export default function SendFilesScreen({ navigation, route }) {
  const { appointmentId, files, source } = route.params;
  const { t } = useTranslation();
  const [picks, setPicks] = useState(() => files.map(file => ({ file, caption: '' })));
  const [position, setPosition] = useState(0);
  const chosen = Math.min(position, picks.length - 1);
  const shown = picks[chosen] ?? { file: files[0], caption: '' };
  const change = changes =>
    setPicks(all => all.map(pick => (pick.file === shown.file ? { ...pick, ...changes } : pick)));
  const drop = ({ file }) => setPicks(all => all.filter(pick => pick.file !== file));
  const labelOf = index => t('chat.preview.position', { number: index + 1, total: picks.length });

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

  // A photo from the camera is in no gallery, so this is its only copy.
  const loss = source === 'camera' ? 'photo' : picks.some(pick => pick.caption.trim()) && 'caption';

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
        <TopBar dark title={isSeveral ? labelOf(chosen) : t('chat.preview.title')} end={action} />
      }
      footer={
        <>
          {isSeveral && (
            <PictureStrip
              files={picks.map(pick => pick.file)}
              chosen={chosen}
              labelOf={labelOf}
              onChoose={setPosition}
            />
          )}
          <FailureNotice error={sending.error} />
          <MessageField
            label={t('chat.preview.caption')}
            placeholder={t('chat.preview.captionShort')}
            value={shown.caption}
            onChange={caption => change({ caption })}
            canSend={!sending.isPending && !isDone}
            onSend={() => sending.mutate()}
          />
        </>
      }
    >
      <StatusBar barStyle="light-content" />
      {!isDone && (
        <Preview
          file={shown.file}
          onSwipe={isSeveral && (step => setPosition(Math.max(0, chosen + step)))}
        />
      )}
      <LeaveSheet loss={!isDone && loss && t(`documents.leave.${loss}`)} />
    </Screen>
  );
}
