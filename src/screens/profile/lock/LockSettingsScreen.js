import { mdiFormTextboxPassword, mdiLockOpenVariantOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import PageIntro from '@components/PageIntro';
import { ConfirmSheet, ListRow, RowGroup, Screen, TopBar } from '@components/ui';
import { acceptFingerprint, setPin } from '@services/lock';
import { showToast } from '@services/navigation/toast';
import { savePreferences } from '@store/preferences';
import { useSession } from '@store/session';
import FingerprintChoice from './FingerprintChoice';
import PinCheck from './PinCheck';

/** Whoever is handed an open phone must not be able to weaken its lock, so the PIN comes first. */
export default function LockSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [isProven, setProven] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const lock = useSession(session => session.account?.lock);
  const remove = useMutation({
    mutationFn: () => setPin(null),
    onSuccess() {
      showToast(t('lock.removed'));
      savePreferences({ wasOfferedLock: true });
    },
  });

  if (!isProven)
    return (
      <Screen head={<TopBar />}>
        <PageIntro title={t('lock.current')} text={t('lock.currentWhy')} />
        <PinCheck onRight={() => setProven(true)} />
      </Screen>
    );

  return (
    <Screen head={<TopBar title={t('lock.title')} />}>
      <FingerprintChoice value={Boolean(lock?.acceptsFingerprint)} onChange={acceptFingerprint} />
      <RowGroup>
        <ListRow
          icon={mdiFormTextboxPassword}
          title={t('lock.change')}
          onPress={() => navigation.replace('LockSetup')}
        />
        <ListRow
          icon={mdiLockOpenVariantOutline}
          tone="danger"
          title={t('lock.remove')}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <ConfirmSheet
        open={isAsking && !remove.isSuccess}
        title={t('lock.removeTitle')}
        text={t('lock.removeWarning')}
        error={remove.error && explain(remove.error)}
        confirmLabel={t('lock.confirmRemoval')}
        busy={remove.isPending}
        onConfirm={() => remove.mutate(null, { onSuccess: () => navigation.goBack() })}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
