import { isEmail } from '@nogoya/rules';
import { requestSession } from '@api/signIn';
import { buzz } from '@device/haptics';
import { beginSession } from '.';

export async function signIn({ to, code, birthDate }) {
  const account = await requestSession({ to, code, birthDate });
  buzz.success();
  await beginSession({ ...account, provenPhone: isEmail(to) ? null : to });
}
