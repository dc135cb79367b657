import { isEmail } from '@nogoya/rules';
import { requestSession } from '@api/signIn';
import { buzz } from '@device/haptics';
import { beginSession } from '.';
import { lockWith } from '../lock';
import { openScreen } from '../navigation/navigator';
import { finishSignOuts } from './pendingSignOuts';

/** `numberToProve` is one that she tried first, before remembering her e-mail account. */
export async function signIn({ to, code, birthDate, pin, numberToProve }) {
  await finishSignOuts();
  const { hasPin, ...account } = await requestSession({ to, code, birthDate, pin });
  buzz.success();
  await beginSession({
    ...account,
    numberToProve,
    provenPhone: isEmail(to) ? null : to,
    lock: hasPin ? lockWith(pin) : null,
  });
  if (numberToProve && isEmail(to) && account.hasProfile)
    openScreen('ChangeNumber', { phone: numberToProve, birthDate });
}
