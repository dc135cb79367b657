import {
  mdiCameraRetakeOutline,
  mdiCrop,
  mdiDeleteOutline,
  mdiPlus,
  mdiRotateRight,
  mdiSwapHorizontal,
} from '@mdi/js';
import { MAX_PAGES } from '@nogoya/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet } from 'react-native';
import FailureNotice from '@components/FailureNotice';
import PictureStrip from '@components/PictureStrip';
import { Button, Choices, ConfirmSheet, IconButton, Screen, Sheet, TopBar } from '@components/ui';
import ZoomablePhoto from '@components/ZoomablePhoto';
import { formatSize } from '@i18n/formatFile';
import { turned } from '@services/files/pages';
import { takePhoto } from '@services/files/pick';
import {
  discardPages,
  editPage,
  joinPages,
  movePage,
  putPage,
  removePage,
  sizeOfPages,
  usePages,
  withPath,
} from '@services/files/scans';
import { COLORS, CORNERS } from '@theme';
import LeaveSheet from '../LeaveSheet';
import CropFrame from './CropFrame';
import Tools from './Tools';

/** Photographs a document page after page, for the destination that `preset` gives. */
export default function ScanScreen({ navigation, route }) {
  const { preset } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const pages = usePages(preset);
  const [position, setPosition] = useState(Infinity);
  const [isCropping, setCropping] = useState(false);
  const [sheet, setSheet] = useState(null);
  const index = Math.min(position, pages.length - 1);
  const page = pages[index];
  const labelOf = at => t('documents.pageOf', { number: at + 1, count: pages.length });

  const { mutate: run, ...editing } = useMutation({ mutationFn: work => work() });
  const { mutate: shoot, ...shooting } = useMutation({
    async mutationFn(at) {
      const [shot] = await takePhoto({ pageNumber: at + 1 });
      if (!shot) return;
      await putPage(preset, at, shot);
      setPosition(at);
      setCropping(true);
    },
  });

  // With no page, it opens the camera at first, and closes once that has given nothing.
  const onEmpty = useEffectEvent(() => (shooting.isIdle ? shoot(0) : navigation.goBack()));
  const isEmpty = isFocused && !page && (shooting.isIdle || shooting.isSuccess);
  useEffect(() => {
    if (isEmpty) onEmpty();
  }, [isEmpty]);

  // Until the new page is there, a tool would act on the one before.
  if (shooting.isPending) {
    return (
      <Screen dark scroll={false} head={<TopBar dark />}>
        <ActivityIndicator
          aria-busy
          aria-label={t('common.loading')}
          color={COLORS.inverse}
          style={styles.wait}
        />
      </Screen>
    );
  }

  function moveTo(at) {
    setSheet(null);
    run(() => movePage(preset, page.id, at).then(() => setPosition(at)));
  }

  function remove() {
    setSheet(null);
    run(() => removePage(preset, page.id));
  }

  const edit = change => run(() => editPage(preset, page.id, change));
  const goOn = () =>
    run(async () => navigation.navigate('AddDocument', { preset, file: await joinPages(preset) }));

  const tools = [
    { name: 'crop', icon: mdiCrop, isOn: isCropping, onPress: () => setCropping(!isCropping) },
    { name: 'turn', icon: mdiRotateRight, onPress: () => edit(turned) },
    { name: 'retake', icon: mdiCameraRetakeOutline, onPress: () => shoot(index) },
    pages.length > 1 && { name: 'move', icon: mdiSwapHorizontal, onPress: () => setSheet('move') },
  ];

  const footer = page && (
    <>
      <Tools tools={tools.filter(Boolean)} />
      <PictureStrip
        tall
        files={pages.map(({ picture }) => withPath(picture))}
        chosen={index}
        labelOf={labelOf}
        onChoose={setPosition}
      >
        {pages.length < MAX_PAGES && (
          <IconButton
            icon={mdiPlus}
            variant="plainOnDark"
            label={t('documents.scan.add')}
            onPress={() => shoot(pages.length)}
            style={styles.add}
          />
        )}
      </PictureStrip>
      <Button
        label={t('documents.scan.goOn', {
          pages: t('documents.pages', { count: pages.length }),
          size: formatSize(sizeOfPages(pages)),
        })}
        busy={editing.isPending}
        onPress={goOn}
      />
    </>
  );

  const removal = page && (
    <IconButton
      icon={mdiDeleteOutline}
      variant="plainOnDark"
      label={t('documents.scan.remove')}
      onPress={() => setSheet('remove')}
    />
  );

  return (
    <Screen
      dark
      scroll={false}
      head={<TopBar dark title={page && labelOf(index)} end={removal} />}
      footer={
        <>
          <FailureNotice error={shooting.error ?? editing.error} />
          {footer}
        </>
      }
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      {page && isCropping && (
        <CropFrame
          key={`${page.id} ${page.turns}`}
          page={page}
          onCrop={crop => edit(() => ({ crop }))}
        />
      )}
      {page && !isCropping && (
        <ZoomablePhoto
          key={page.picture.name}
          photo={{ ...page.picture, title: labelOf(index) }}
          path={withPath(page.picture).path}
        />
      )}
      <Sheet
        open={sheet === 'move'}
        title={t('documents.scan.moveTitle')}
        onClose={() => setSheet(null)}
      >
        <Choices
          options={pages.map((one, at) => ({
            value: at,
            label: t('documents.page', { number: at + 1 }),
          }))}
          value={index}
          onChange={moveTo}
        />
      </Sheet>
      <ConfirmSheet
        open={sheet === 'remove'}
        title={t('documents.scan.removeTitle', { number: index + 1 })}
        confirmLabel={t('documents.remove.action')}
        onConfirm={remove}
        onClose={() => setSheet(null)}
      />
      <LeaveSheet
        loss={page && t('documents.leave.pages', { count: pages.length })}
        onLeave={() => discardPages(preset)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  wait: { flex: 1 },
  add: {
    height: 58,
    borderRadius: CORNERS.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.stageSoft,
  },
});
