import { MINUTE, SECOND, SOCKET_SIGNED_OUT } from '@nogoya/rules';
import { backoffMs } from '../backoff';
import { openWire } from './wire';

const RETRY = { firstMs: SECOND / 2, mostMs: 30 * SECOND };

/**
 * Keeps a signed-in socket up between `start` and `stop`. Listeners hear frames by their type,
 * plus 'open' then 'ready' at each connection, and 'closed' at the loss of one that was ready.
 */
export function createSocket({ url, getToken, renewToken = getToken, getLanguage }) {
  const listeners = new Map();
  let run = null;
  let wire = null;
  let isOpen = false;
  let isReady = false;
  let failures = 0;
  let token;
  let refusedToken;
  let retryTimer;
  let renewTimer;

  // A listener that throws is reported as a rejection, and does not stop those after it.
  const emit = (type, frame) =>
    [...(listeners.get(type) ?? [])].forEach(async listener => listener(frame));
  const sendAuth = () => wire.send({ type: 'auth', token, language: getLanguage?.() });

  function retryLater() {
    if (run) retryTimer = setTimeout(connect, backoffMs(failures++, RETRY));
  }

  function onOpen() {
    isOpen = true;
    sendAuth();
    emit('open');
  }

  function onFrame(frame) {
    emit('frame', frame);
    // After a fault of its own the server leaves the socket open, and signed in as nobody.
    if (frame.refused === 'auth' && frame.code === 'server_fault' && !isReady) return wire.end();
    if (frame.type === 'ready') {
      if (isReady) return;
      isReady = true;
      failures = 0;
    }
    emit(frame.type, frame);
  }

  function onEnd(code) {
    const wasReady = isReady;
    wire = null;
    isOpen = isReady = false;
    if (code === SOCKET_SIGNED_OUT) refusedToken = token;
    retryLater();
    if (wasReady) emit('closed');
  }

  async function connect() {
    clearTimeout(retryTimer);
    const attempt = (run = {});
    const fresh = await (refusedToken ? renewToken(refusedToken) : getToken()).catch(() => null);
    if (run !== attempt) return;
    if (!fresh) return retryLater();
    token = fresh;
    refusedToken = null;
    wire = openWire(url, { onOpen, onFrame, onEnd });
  }

  async function renew() {
    const fresh = isReady && (await getToken().catch(() => null));
    if (!isReady || !fresh || fresh === token) return;
    token = fresh;
    sendAuth();
  }

  /** Drops the socket and connects again at once, as when the phone has changed network. */
  function reconnect() {
    if (!run) return;
    wire?.end();
    failures = 0;
    connect();
  }

  return {
    reconnect,
    isReady: () => isReady,

    start() {
      renewTimer = setInterval(renew, MINUTE / 2);
      connect();
    },

    stop() {
      run = null;
      clearTimeout(retryTimer);
      clearInterval(renewTimer);
      wire?.end();
      refusedToken = null;
    },

    /** Checks that a socket is alive, or ends the wait before the next attempt. */
    wake: () => (wire ? wire.probe() : reconnect()),

    /** Gives false, and sends nothing, when the socket is down. */
    send(frame) {
      if (isReady) wire.send(frame);
      return isReady;
    },

    /** Like `send`, from 'open' on: the server takes frames in order, which saves a round trip. */
    sendEarly(frame) {
      if (isOpen) wire.send(frame);
      return isOpen;
    },

    /** Gives the function that stops listening. */
    on(type, listener) {
      listeners.set(type, (listeners.get(type) ?? new Set()).add(listener));
      return () => void listeners.get(type).delete(listener);
    },
  };
}
