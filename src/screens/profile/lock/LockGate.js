import { mdiFingerprint } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import Mark from '@components/art/Mark';
import EmergencyBanner from '@components/EmergencyBanner';
import { Button, IconButton, Screen, Stack, Text } from '@components/ui';
import { askFingerprint } from '@device/fingerprint';
import { buzz } from '@device/haptics';
import { useLargeText } from '@hooks/useLargeText';
import { tryPin, unlock } from '@services/lock';
import { lockOut } from '@services/session';
import { useLocked } from '@store/lock';
import { useSession } from '@store/session';
import PinPad from './PinPad';

function LockScreen() {
  const { t } = useTranslation();
  const acceptsFingerprint = useSession(session => session.account?.lock?.acceptsFingerprint);
  const isLarge = useLargeText();
  const [triesLeft, setTriesLeft] = useState(null);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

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

/** Covers the app while it is locked. The screens stay mounted, so nothing typed is lost. */
export default function LockGate({ children }) {
  const isLocked = useLocked();
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.app, isLocked && styles.covered]}
      >
        {children}
      </View>
      {isLocked && (
        <View role="dialog" aria-modal aria-label="Nogoya" style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  covered: { opacity: 0 },
  head: { flexGrow: 1, justifyContent: 'center' },
});
