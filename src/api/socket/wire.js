import { SECOND } from '@nogoya/rules';

const QUIET_BEFORE_PING_MS = 25 * SECOND;
const ANSWER_WITHIN_MS = 10 * SECOND;
const CONNECT_WITHIN_MS = 20 * SECOND;

/**
 * Carries JSON frames over one WebSocket, and ends it when the server stops answering.
 * `onEnd` is called once, with the server's close code if there was one.
 */
export function openWire(url, { onOpen, onFrame, onEnd }) {
  const socket = new WebSocket(url);
  let isOpen = false;
  let deadline = setTimeout(end, CONNECT_WITHIN_MS);
  let quiet;

  const send = frame => socket.send(JSON.stringify(frame));

  function end(code) {
    if (!socket.onclose) return;
    clearTimeout(deadline);
    clearTimeout(quiet);
    // A dead link never completes the closing handshake, so nothing waits for it.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    onEnd(code);
  }

  function probe() {
    if (!isOpen || deadline) return;
    send({ type: 'ping' });
    deadline = setTimeout(end, ANSWER_WITHIN_MS);
  }

  socket.onopen = () => {
    isOpen = true;
    onOpen();
  };
  socket.onmessage = ({ data }) => {
    clearTimeout(deadline);
    clearTimeout(quiet);
    deadline = null;
    quiet = setTimeout(probe, QUIET_BEFORE_PING_MS);
    onFrame(JSON.parse(data));
  };
  socket.onerror = () => {}; // A close event follows.
  socket.onclose = ({ code }) => end(code);

  return { send, probe, end };
}
