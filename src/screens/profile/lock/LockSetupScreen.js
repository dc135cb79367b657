import { mdiFingerprint } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PageIntro from '@components/PageIntro';
import { RowGroup, Screen, Stack, ToggleRow, TopBar } from '@components/ui';
import { hasFingerprint } from '@device/fingerprint';
import { setLock } from '@services/lock';
import { showFailure, showToast } from '@services/navigation/toast';
import { savePreferences } from '@store/preferences';
import PinPad from './PinPad';

export default function LockSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const [problem, setProblem] = useState(null);
  const [hasSensor, setHasSensor] = useState(false);
  // Off unless chosen, since any finger enrolled on a shared phone would open the record.
  const [acceptsFingerprint, setAcceptsFingerprint] = useState(false);
  useEffect(() => void hasFingerprint().then(setHasSensor), []);

  async function save(pin) {
    await setLock({ pin, acceptsFingerprint });
    await savePreferences({ wasOfferedLock: true });
    showToast(t('profile.lock.set'));
    navigation.goBack();
  }

  function onComplete(pin) {
    if (pin === firstPin) return save(pin).catch(showFailure);
    setProblem(firstPin && t('profile.lock.mismatch'));
    setFirstPin(firstPin ? null : pin);
  }

  return (
    <Screen head={<TopBar />}>
      <PageIntro
        title={t(firstPin ? 'profile.lock.repeat' : 'profile.lock.choose')}
        text={t('profile.lock.when')}
      />
      <PinPad problem={problem} onComplete={onComplete} />
      <Stack grow />
      {hasSensor && (
        <RowGroup>
          <ToggleRow
            icon={mdiFingerprint}
            title={t('profile.lock.fingerprint')}
            detail={t('profile.lock.anyFinger')}
            value={acceptsFingerprint}
            onChange={setAcceptsFingerprint}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
