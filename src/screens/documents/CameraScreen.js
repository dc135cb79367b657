import { mdiCameraOffOutline, mdiRefresh } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Outcome, Screen, TopBar } from '@components/ui';
import { watchAppState } from '@device/appState';
import { hasPermission, requestPermission } from '@device/permissions';
import { openAppSettings } from '@device/system';
import { handOverPhotos } from '@services/files/pick';
import Viewfinder from './Viewfinder';

/** Opened by `takePhoto`, which it answers with one photo or with none. */
export default function CameraScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [isAllowed, setAllowed] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    requestPermission('camera').then(setAllowed);
    return watchAppState(() => hasPermission('camera') && setAllowed(true));
  }, []);
  useEffect(() => navigation.addListener('beforeRemove', () => handOverPhotos([])), [navigation]);

  function finish(photo) {
    handOverPhotos([photo]);
    navigation.goBack();
  }

  if (isAllowed === null) return <Screen dark head={<TopBar dark />} />;
  if (isAllowed && !failure)
    return <Viewfinder {...route.params} onPhoto={finish} onFailure={setFailure} />;

  const cause = isAllowed ? 'unavailable' : 'denied';
  return (
    <Screen head={<TopBar title={t('documents.camera.title')} />}>
      <Outcome
        icon={mdiCameraOffOutline}
        tone="waiting"
        title={t(`documents.camera.${cause}`)}
        hint={t(`documents.camera.${cause}Hint`)}
      >
        {isAllowed ? (
          <Button icon={mdiRefresh} label={t('common.retry')} onPress={() => setFailure(null)} />
        ) : (
          <Button label={t('common.openSettings')} onPress={openAppSettings} />
        )}
      </Outcome>
    </Screen>
  );
}
