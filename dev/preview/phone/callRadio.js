import { phone, watchSwitch } from './phone.js';

const iceNameOf = description => description?.sdp.match(/a=ice-ufrag:(\S+)/)[1];

/**
 * A peer connection that plays its sound by itself, as a phone's does, and that goes through the
 * pretend phone's radio. Going offline or changing network loses the phone its address, so the
 * path stays dead until ICE restarts. A page cannot drop packets: while the path is dead nothing
 * is sent, and what arrives is neither played nor counted.
 */
export function connectOverRadio(configuration) {
  const connection = new RTCPeerConnection(configuration);
  const { getStats, close } = connection;
  const speaker = Object.assign(new Audio(), { autoplay: true });
  let dead = null;

  function carry(isCarried) {
    speaker.muted = !isCarried;
    for (const [sender, track] of dead.sent) sender.replaceTrack(isCarried ? track : null);
    for (const { track } of connection.getReceivers()) {
      if (track.kind === 'video') track.enabled = isCarried;
    }
  }

  function loseAddress() {
    dead ??= {
      iceName: iceNameOf(connection.currentLocalDescription),
      sent: connection.getSenders().map(sender => [sender, sender.track]),
      stats: getStats.call(connection),
    };
    carry(false);
  }

  connection.addEventListener('signalingstatechange', () => {
    if (!dead || !phone.getState().online) return;
    if (iceNameOf(connection.currentLocalDescription) === dead.iceName) return;
    carry(true);
    dead = null;
  });
  connection.addEventListener('track', ({ track }) => {
    if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
  });
  const stops = ['online', 'networkType'].map(name => watchSwitch(name, loseAddress));

  return Object.assign(connection, {
    getStats: () => dead?.stats ?? getStats.call(connection),
    close() {
      stops.forEach(stop => stop());
      speaker.srcObject = null;
      close.call(connection);
    },
  });
}
