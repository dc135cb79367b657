import { mdiCameraFlipOutline, mdiFlash, mdiFlashOff } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { IconButton, Notice, Row, Screen, Text, TopBar, Touchable } from '@components/ui';
import { Camera, useCameraDevice } from '@device/camera';
import { toPath } from '@device/files';
import { useIsSeen } from '@hooks/useIsSeen';
import { prepareShot } from '@services/files/pages';
import { preparePhoto } from '@services/files/pick';
import { COLORS, CORNERS, GAPS } from '@theme';

export default function Viewfinder({ pageNumber, onPhoto, onFailure }) {
  const { t } = useTranslation();
  const camera = useRef(null);
  const isSeen = useIsSeen();
  const [isFlipped, setFlipped] = useState(false);
  const [wantsFlash, setWantsFlash] = useState(false);
  const [isReady, setReady] = useState(false);
  const devices = [useCameraDevice('back'), useCameraDevice('front')].filter(Boolean);
  const device = devices.at(isFlipped ? -1 : 0);
  const usesFlash = wantsFlash && Boolean(device?.hasFlash);

  useEffect(() => {
    if (!device) onFailure(new Error('device/no-device'));
  }, [device, onFailure]);

  const shooting = useMutation({
    async mutationFn() {
      const { path } = await camera.current.takePhoto({ flash: usesFlash ? 'on' : 'off' });
      return (pageNumber ? prepareShot : preparePhoto)({ path: toPath(path) });
    },
  });

  // It rejects on a lens with a fixed focus, and when another tap comes first.
  const focus = ({ nativeEvent: { locationX: x, locationY: y } }) =>
    camera.current?.focus({ x, y }).catch(() => {});

  const controls = (
    <>
      {shooting.isError ? (
        <Notice tone="danger" role="alert" text={t('documents.camera.failed')} />
      ) : (
        <Text variant="note" color="stageSoft" center>
          {t(pageNumber ? 'documents.camera.pageHint' : 'documents.camera.hint')}
        </Text>
      )}
      <Row style={styles.controls}>
        <IconButton
          role="switch"
          aria-checked={usesFlash}
          icon={usesFlash ? mdiFlash : mdiFlashOff}
          variant={usesFlash ? 'tinted' : 'onDark'}
          label={t('documents.camera.flash')}
          disabled={!device?.hasFlash}
          onPress={() => setWantsFlash(!wantsFlash)}
        />
        <Touchable
          label={t('documents.camera.shoot')}
          disabled={!isReady || shooting.isPending}
          onPress={() => shooting.mutate(undefined, { onSuccess: onPhoto })}
          style={styles.ring}
        >
          <View style={styles.shutter}>
            {shooting.isPending && <ActivityIndicator color={COLORS.action} />}
          </View>
        </Touchable>
        <IconButton
          icon={mdiCameraFlipOutline}
          variant="onDark"
          label={t('documents.camera.flip')}
          disabled={devices.length < 2 || shooting.isPending}
          onPress={() => setFlipped(!isFlipped)}
        />
      </Row>
    </>
  );

  return (
    <Screen
      dark
      scroll={false}
      head={
        <TopBar
          dark
          title={
            pageNumber ? t('documents.page', { number: pageNumber }) : t('documents.camera.title')
          }
        />
      }
      footer={controls}
    >
      <StatusBar barStyle="light-content" />
      <Pressable aria-hidden tabIndex={-1} onPress={focus} style={styles.picture}>
        {device && (
          <Camera
            ref={camera}
            photo
            enableZoomGesture
            device={device}
            isActive={isSeen}
            // A mirrored photo would show the doctor the wrong side of the body.
            isMirrored={false}
            resizeMode="contain"
            onInitialized={() => setReady(true)}
            onError={onFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Pressable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden' },
  controls: { justifyContent: 'space-evenly', paddingVertical: GAPS.sm },
  ring: {
    padding: GAPS.xs,
    borderRadius: CORNERS.pill,
    borderWidth: 3,
    borderColor: COLORS.inverse,
  },
  shutter: {
    width: 62,
    height: 62,
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.inverse,
  },
});
