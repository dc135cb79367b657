import pLimit from 'p-limit';
import { useSession } from '@store/session';

const NAME = 'notices';

const inTurn = pLimit(1);

/**
 * Lends out the signed-in account's ledger, one turn at a time, and saves it after. It maps a
 * notice's id to `{ notice, hasAlarm, isShown, isReported }`, which is how each is shown only once,
 * whether an alarm, a push or the socket brings it.
 */
export function withLedger(work) {
  const { vault } = useSession.getState();
  return inTurn(async () => {
    if (!vault || useSession.getState().vault !== vault) return undefined;
    const ledger = (await vault.get(NAME)) ?? {};
    try {
      return await work(ledger);
    } finally {
      await vault.set(NAME, ledger);
    }
  });
}

export const whenLedgerIdle = () => inTurn(() => {});
