import { mdiFingerprint } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { BackHandler, StatusBar, StyleSheet } from 'react-native';
import { useProfile } from '@api/profile';
import Mark from '@components/art/Mark';
import Cover from '@components/Cover';
import EmergencyBanner from '@components/EmergencyBanner';
import PinResetNotice from '@components/PinResetNotice';
import { IconButton, Notice, Screen, Stack, Text } from '@components/ui';
import { askFingerprint } from '@device/fingerprint';
import { useBackButton } from '@hooks/useBackButton';
import { useLargeText } from '@hooks/useLargeText';
import { unlock } from '@services/lock';
import { useLocked } from '@store/lock';
import { useSession } from '@store/session';
import PinCheck from './PinCheck';

const leaveApp = () => BackHandler.exitApp();

function LockScreen() {
  const { t } = useTranslation();
  const lock = useSession(session => session.account?.lock);
  const resetAt = useProfile().data?.pinResetAt;
  const isNewHere = lock?.pin === null;
  const hasRoom = !useLargeText() && !isNewHere && !resetAt;
  useBackButton(leaveApp);

  async function tryFingerprint() {
    if (await askFingerprint({ title: t('lock.fingerprint'), cancel: t('common.cancel') }))
      await unlock();
  }

  return (
    <Screen>
      <StatusBar barStyle="dark-content" />
      <EmergencyBanner />
      <PinResetNotice resetAt={resetAt} />
      {isNewHere && <Notice text={t('lock.chosenElsewhere')} />}
      <Stack gap="md" center style={styles.head}>
        {hasRoom && <Mark size={64} />}
        <Text variant="figure" role="heading" center>
          {t('lock.enter')}
        </Text>
      </Stack>
      <PinCheck
        corner={
          lock?.acceptsFingerprint && (
            <IconButton
              variant="tinted"
              icon={mdiFingerprint}
              label={t('lock.fingerprint')}
              onPress={tryFingerprint}
            />
          )
        }
      />
    </Screen>
  );
}

export default function LockGate({ children }) {
  return (
    <Cover label="Nogoya" by={useLocked() && <LockScreen />}>
      {children}
    </Cover>
  );
}

const styles = StyleSheet.create({
  head: { flexGrow: 1, justifyContent: 'center' },
});
