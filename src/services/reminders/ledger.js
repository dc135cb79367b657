import pLimit from 'p-limit';
import { useSession } from '@store/session';

const NAME = 'notices';

const inTurn = pLimit(1);
const ledgers = new WeakMap();

/**
 * Lends out the signed-in account's ledger, one turn at a time, and saves it after. It maps a
 * notice's id to `{ notice, hasAlarm, isShown, isReported, isOpened, isWithdrawn, isSpent }`, which
 * is how each is shown only once, whether an alarm, a push or the socket brings it.
 */
export function withLedger(work) {
  const { vault } = useSession.getState();
  return inTurn(async () => {
    if (!vault || useSession.getState().vault !== vault) return undefined;
    const ledger = ledgers.get(vault) ?? (await vault.get(NAME)) ?? {};
    ledgers.set(vault, ledger);
    const before = JSON.stringify(ledger);
    try {
      return await work(ledger);
    } finally {
      if (JSON.stringify(ledger) !== before) await vault.set(NAME, ledger);
    }
  });
}

/** The ledger as it stands, to see without waiting whether a turn is needed. */
export const readLedger = () => ledgers.get(useSession.getState().vault) ?? {};

export const whenLedgerIdle = () => inTurn(() => {});
