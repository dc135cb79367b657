/* global RTCPeerConnection, document */

/**
 * The least that a clinician console needs: an untouched RTCPeerConnection and the frames of
 * docs/calls.md. It runs in a browser page and uses nothing outside itself.
 */
export async function plainCaller({ socketUrl, token, appointmentId, role, configuration, video }) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video });
  const screen = document.body.appendChild(document.createElement('video'));
  screen.autoplay = true;
  const socket = new WebSocket(socketUrl);
  const send = (type, fields) => socket.send(JSON.stringify({ type, appointmentId, ...fields }));
  const call = { stream, send, connection: null, farId: null };
  const signal = fields => send('call.signal', { to: call.farId, ...fields });

  async function describe() {
    await call.connection.setLocalDescription();
    signal({ description: call.connection.localDescription });
  }

  const handlers = {
    ready: () => send('call.enter', { peerId: crypto.randomUUID() }),

    async 'call.peer'({ peerId }) {
      if (!peerId || peerId === call.farId) return;
      call.connection?.close();
      call.farId = peerId;
      call.connection = new RTCPeerConnection(configuration);
      call.connection.onicecandidate = ({ candidate }) => signal({ candidate });
      call.connection.ontrack = ({ streams }) => (screen.srcObject = streams[0]);
      for (const track of stream.getTracks()) call.connection.addTrack(track, stream);
      if (role === 'patient') await describe();
    },

    async 'call.signal'({ description, candidate }) {
      if (description) await call.connection.setRemoteDescription(description);
      if (description?.type === 'offer') await describe();
      if (candidate) await call.connection.addIceCandidate(candidate);
    },
  };

  let handled = Promise.resolve();
  socket.onopen = () => send('auth', { token });
  socket.onmessage = ({ data }) => {
    const frame = JSON.parse(data);
    handled = handled.then(() => handlers[frame.type]?.(frame));
  };
  return call;
}
