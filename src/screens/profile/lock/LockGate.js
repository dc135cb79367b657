import { mdiFingerprint } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StatusBar, StyleSheet } from 'react-native';
import Mark from '@components/art/Mark';
import Cover from '@components/Cover';
import EmergencyBanner from '@components/EmergencyBanner';
import { Button, IconButton, Screen, Stack, Text } from '@components/ui';
import { askFingerprint } from '@device/fingerprint';
import { buzz } from '@device/haptics';
import { useBackButton } from '@hooks/useBackButton';
import { useLargeText } from '@hooks/useLargeText';
import { tryPin, unlock } from '@services/lock';
import { lockOut } from '@services/session';
import { useLocked } from '@store/lock';
import { useSession } from '@store/session';
import PinPad from './PinPad';

const leaveApp = () => BackHandler.exitApp();

function LockScreen() {
  const { t } = useTranslation();
  const acceptsFingerprint = useSession(session => session.account?.lock?.acceptsFingerprint);
  const isLarge = useLargeText();
  const [triesLeft, setTriesLeft] = useState(null);
  useBackButton(leaveApp);

  async function onComplete(pin) {
    const left = await tryPin(pin);
    if (left === null) return;
    buzz.failure();
    if (left === 0) lockOut();
    else setTriesLeft(left);
  }

  async function tryFingerprint() {
    if (await askFingerprint({ title: t('profile.lock.fingerprint'), cancel: t('common.cancel') }))
      await unlock();
  }

  return (
    <Screen>
      <StatusBar barStyle="dark-content" />
      <EmergencyBanner />
      <Stack gap="md" center style={styles.head}>
        {!isLarge && <Mark size={64} />}
        <Text variant="figure" role="heading" center>
          {t('profile.lock.enter')}
        </Text>
      </Stack>
      <PinPad
        problem={triesLeft && t('profile.lock.wrong', { count: triesLeft })}
        corner={
          acceptsFingerprint && (
            <IconButton
              variant="tinted"
              icon={mdiFingerprint}
              label={t('profile.lock.fingerprint')}
              onPress={tryFingerprint}
            />
          )
        }
        onComplete={onComplete}
      />
      <Button variant="link" label={t('profile.lock.forgot')} onPress={lockOut} />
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
