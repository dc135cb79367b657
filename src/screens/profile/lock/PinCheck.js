import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import { useProfile } from '@api/profile';
import ForgottenPin from '@components/ForgottenPin';
import PinPad from '@components/PinPad';
import { Button } from '@components/ui';
import { buzz } from '@device/haptics';
import { askForPinReset, tryPin } from '@services/lock';
import { lockOut } from '@services/session';
import { useSession } from '@store/session';

/** Asks for the PIN on a signed-in phone, which too many wrong ones sign out. */
export default function PinCheck({ corner, onRight }) {
  const { t } = useTranslation();
  const isHeld = useSession(session => Boolean(session.account?.lock?.pin));
  const resetAt = useProfile().data?.pinResetAt;
  const {
    mutate,
    data: triesLeft,
    error,
    isPending,
  } = useMutation({
    mutationFn: tryPin,
    onSuccess(left) {
      if (left === null) return onRight?.();
      buzz.failure();
      if (left === 0) lockOut();
    },
  });

  return (
    <>
      <PinPad
        problem={triesLeft ? t('lock.wrong', { count: triesLeft }) : error && explain(error)}
        busy={isPending && !isHeld}
        corner={corner}
        onComplete={mutate}
      />
      <ForgottenPin resetAt={resetAt} askForReset={askForPinReset}>
        <Button variant="link" label={t('profile.signOut.action')} onPress={lockOut} />
      </ForgottenPin>
    </>
  );
}
