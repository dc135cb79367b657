import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import OfflineNotice from '@components/OfflineNotice';
import PageIntro from '@components/PageIntro';
import PinPad from '@components/PinPad';
import { Screen, Stack, TopBar } from '@components/ui';
import { setPin } from '@services/lock';
import { showToast } from '@services/navigation/toast';
import { useSession } from '@store/session';
import FingerprintChoice from './FingerprintChoice';

export default function LockSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const [problem, setProblem] = useState(null);
  // Off unless chosen, since any finger enrolled on a shared phone would open the record.
  const [acceptsFingerprint, setAcceptsFingerprint] = useState(
    useSession(session => Boolean(session.account?.lock?.acceptsFingerprint)),
  );
  const save = useMutation({
    mutationFn: pin => setPin(pin, acceptsFingerprint),
    onSuccess: () => showToast(t('lock.set')),
    onError: error => setProblem(explain(error)),
  });

  function onComplete(pin) {
    if (pin === firstPin) return save.mutate(pin, { onSuccess: () => navigation.goBack() });
    setProblem(firstPin && t('lock.mismatch'));
    setFirstPin(firstPin ? null : pin);
  }

  return (
    <Screen head={<TopBar />}>
      <PageIntro title={t(firstPin ? 'lock.repeat' : 'lock.choose')} text={t('lock.when')} />
      <OfflineNotice text={t('profile.needsNetwork')} />
      <PinPad problem={problem} busy={save.isPending} onComplete={onComplete} />
      <Stack grow />
      <FingerprintChoice value={acceptsFingerprint} onChange={setAcceptsFingerprint} />
    </Screen>
  );
}
