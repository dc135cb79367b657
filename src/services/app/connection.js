import { SECOND } from '@nogoya/rules';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { backoffMs } from '@api/backoff';
import { publicApi } from '@api/client';
import { socket } from '@api/socket';
import { isInFront, watchAppState } from '@device/appState';
import { watchNetwork } from '@device/network';
import { isOnline, useConnection } from '@store/connection';
import { sendPendingSignOuts } from '../session/pendingSignOuts';

const PROBE = { firstMs: 2 * SECOND, mostMs: 30 * SECOND };

/** Follows the network and the server, and wakes the socket and the queries when they return. */
export function watchConnection() {
  let networkType;
  let probeTimer;

  async function probe(failures = 0) {
    const { network, server } = useConnection.getState();
    if (server || !network || !isInFront()) return;
    await publicApi.get('/health').catch(() => probeLater(failures + 1));
  }

  function probeLater(failures) {
    clearTimeout(probeTimer);
    probeTimer = setTimeout(probe, backoffMs(failures, PROBE), failures);
  }

  const stops = [
    () => clearTimeout(probeTimer),

    useConnection.subscribe(() => {
      onlineManager.setOnline(isOnline());
      if (isOnline()) sendPendingSignOuts();
      else probeLater(0);
    }),

    watchNetwork(({ connected, type }) => {
      const hasChanged =
        connected !== useConnection.getState().network || type !== (networkType ?? type);
      networkType = type;
      useConnection.setState({ network: connected });
      if (!hasChanged) return;
      socket.reconnect();
      probe();
    }),

    watchAppState(state => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      socket.wake();
      probe();
    }),
  ];
  return () => stops.forEach(stop => stop());
}
