import { mdiLockOutline, mdiLogout } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice } from '@components/ui';
import { useUnsentScans } from '@services/files/scans';
import { useUnsentCount } from '@services/outbox';
import { signOut } from '@services/session';
import { useSession } from '@store/session';

export default function SignOutButton() {
  const { t } = useTranslation();
  const count = useUnsentCount() + useUnsentScans().length;
  const hasLock = useSession(session => Boolean(session.account?.lock));
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button
        variant="tinted"
        icon={mdiLogout}
        label={t('profile.signOut.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        title={t('profile.signOut.title')}
        text={t('profile.signOut.text')}
        variant={count > 0 ? 'danger' : 'main'}
        confirmLabel={t('profile.signOut.confirm')}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      >
        {count > 0 && <Notice tone="danger" text={t('profile.signOut.unsent', { count })} />}
        {hasLock && <Notice icon={mdiLockOutline} text={t('lock.neededToReturn')} />}
      </ConfirmSheet>
    </>
  );
}
