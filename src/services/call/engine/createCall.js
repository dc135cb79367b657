import { SECOND, UPCOMING_STATUSES } from '@nogoya/rules';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { openCapture, steerCapture } from './capture';
import { openLink } from './link';
import { isAnswered, isTrying, phaseAfter } from './phases';
import { sayGoodbye, takeSeat } from './room';
import { paceSlices } from './slices';
import {
  FIRST_CHOICES,
  FIRST_STATE,
  isUnattended,
  NO_LINK,
  presenceAfter,
  stateToTell,
} from './state';

const GIVE_UP_MS = 30 * SECOND;
const START_OVER_MS = SECOND;

const endingFor = status => (status === 'completed' ? 'completed' : 'closed');

/**
 * One person's side of an appointment's call. `rtc` is the platform's WebRTC, `socket` a
 * signed-in socket, and `requestJoin` gives the server's `{ iceServers }`. `totals` are the
 * `{ talkedMs, bytes }` to count on from.
 */
export function createCall({ appointmentId, role, rtc, socket, requestJoin, choices, totals }) {
  const store = createStore(() => ({
    ...FIRST_STATE,
    ...totals,
    choices: { ...FIRST_CHOICES, ...choices },
  }));
  const { getState: get, setState: set } = store;
  let attempt = null;
  let capture = null;
  let seat = null;
  let caller = null;
  let link = null;
  let farId = null;
  let toldState = null;
  let giveUpTimer;
  let startOverTimer;

  function raise(event, changes) {
    const before = get().phase;
    const phase = phaseAfter(before, event);
    if (!phase) return false;
    if (phase !== before) clearTimeout(giveUpTimer);
    if (phase !== before && isTrying(phase)) giveUpTimer = setTimeout(giveUp, GIVE_UP_MS);
    set({ phase, ...changes });
    return true;
  }

  const isOnStandby = ({ phase, choices: chosen } = get()) =>
    phase === 'ringing' || (!isAnswered(phase) && isUnattended(chosen));

  function tellState() {
    const state = stateToTell(get());
    if (link && !shallow(state, toldState) && seat.signal({ to: farId, state })) toldState = state;
  }

  function closeLink() {
    clearTimeout(startOverTimer);
    link?.close();
    seat?.reportSound(false);
    link = farId = toldState = null;
    set(NO_LINK);
  }

  function startOver() {
    closeLink();
    seat.startOver();
  }

  function connectTo({ peerId, adapts }) {
    closeLink();
    raise('peerCame');
    choose();
    farId = peerId;
    let counted = { bytes: 0, at: performance.now() };

    function report({ isUp, hasSound, bytes, ...figures }) {
      const at = performance.now();
      set(state => ({
        ...figures,
        bytes: state.bytes + Math.max(0, bytes - counted.bytes),
        talkedMs: state.talkedMs + (state.phase === 'live' ? at - counted.at : 0),
      }));
      counted = { bytes, at };
      if (role === 'patient') seat.reportSound(hasSound && !get().choices.interrupted);
      raise(isUp ? 'heard' : 'silence');
      tellState();
    }

    link = openLink({
      rtc,
      adapts,
      iceServers: attempt.iceServers,
      stream: get().stream,
      leads: role === 'patient',
      getChoices: () => get().choices,
      isSoundPaused: () => get().choices.interrupted || get().far.interrupted || get().far.muted,
      signalling: {
        send: fields => seat.signal({ to: peerId, ...fields }),
        socketAgeMs: seat.socketAgeMs,
        reconnect: socket.reconnect,
      },
      on: {
        report,
        track({ track, streams }) {
          if (track.kind === 'audio') set({ farAudio: track });
          else set({ farStream: streams[0] ?? rtc.streamOf(track) });
          choose();
        },
        broken(waitMs = START_OVER_MS) {
          closeLink();
          raise('silence');
          startOverTimer = setTimeout(startOver, waitMs);
        },
      },
    });
  }

  function goOnAlone() {
    const wasTogether = isAnswered(get().phase);
    closeLink();
    raise('peerLeft');
    choose(wasTogether && { showing: false });
  }

  function onPresence(frame) {
    const { event, peerId, standby } = frame;
    set({ presence: presenceAfter(get().presence, event) });
    caller = frame;
    if (peerId && isOnStandby()) {
      raise('rang');
    } else if (peerId) {
      if (peerId !== farId) connectTo(frame);
      else if (event === 'entered') link.repeat();
      toldState = null;
      tellState();
    } else if (!link || standby || event === 'left' || event === 'chat') {
      // A socket that merely dropped ends nothing: sound and picture do not go through it.
      goOnAlone();
    }
  }

  function release(reason) {
    const { stream } = get();
    closeLink();
    attempt?.stop();
    if (seat || reason === 'chat') {
      sayGoodbye(socket, { appointmentId, peerId: seat?.release(), reason });
    }
    attempt = capture = seat = null;
    set({ stream: null, presence: null, choices: { ...get().choices, showing: false } });
    if (stream) rtc.releaseMedia(stream);
  }

  function end(ending, error = null) {
    release(ending === 'chat' ? 'chat' : 'left');
    raise('end', { ending, error });
  }

  function giveUp() {
    const isFarEndGone = socket.isReady() && ['dropped', 'absent'].includes(get().presence);
    // A doctor stays for the patient to come back. So does a patient whose own network is fine.
    if (isFarEndGone || role === 'doctor') {
      startOver();
      goOnAlone();
    } else {
      release('dropped');
      raise('gaveUp');
    }
  }

  function choose(changes) {
    const { farAudio, choices: before } = get();
    const chosen = { ...before, ...changes };
    chosen.showing &&= !chosen.interrupted;
    if (!shallow(chosen, before)) set({ choices: chosen });
    if (farAudio) farAudio.enabled = !chosen.interrupted;
    capture?.apply(get().choices, { isOnStandby: isOnStandby() });
    seat?.standBy(isOnStandby());
    link?.adjust();
    tellState();
  }

  const seatEvents = {
    presence: onPresence,
    resumed: () => link?.resume(),
    replaced: () => end('replaced'),
    // A fault of the server passes, and a new socket enters again.
    refused(error) {
      if (error.code === 'server_fault')
        startOverTimer = setTimeout(socket.reconnect, START_OVER_MS);
      else end(error.code === 'call_closed' ? endingFor(error.status) : 'refused', error);
    },
    signal({ from, state, ...negotiation }) {
      if (from !== farId) return;
      if (state) set({ far: { ...get().far, ...state } });
      link.receive(negotiation);
    },
  };

  function follow({ status }) {
    if (!UPCOMING_STATUSES.includes(status)) end(endingFor(status));
  }

  async function join() {
    if (!raise('join', { ending: null, error: null })) return;
    const mine = (attempt = {
      stop: socket.on('status', frame => frame.appointmentId === appointmentId && follow(frame)),
    });
    const opened = get().choices;
    const failAs = ending => error => attempt === mine && end(ending, error);

    function keep(stream) {
      if (attempt !== mine) return rtc.releaseMedia(stream);
      capture = steerCapture(stream, opened);
      set({ stream });
      choose({ hasCamera: stream.getVideoTracks().length > 0 });
    }

    const [joined] = await Promise.all([
      requestJoin().catch(failAs('refused')),
      openCapture(rtc, opened).then(keep, failAs('no_microphone')),
    ]);
    if (attempt !== mine) return;
    mine.iceServers = joined.iceServers;
    seat = takeSeat({ socket, appointmentId, standby: isOnStandby(), on: seatEvents });
    raise('opened');
  }

  return {
    appointmentId,
    store,
    join,
    choose,
    /** Ends the call if its appointment, `{ status }`, is over. */
    follow,
    answer: () => get().phase === 'ringing' && connectTo(caller),
    hangUp: () => end('left'),
    switchToChat: () => end('chat'),
    paceSlice: paceSlices(() => isAnswered(get().phase)),
    restart: () => link?.restart(),

    /** Sets the call up again, this time with a camera. */
    addCamera() {
      choose({ hasCamera: true });
      release('dropped');
      raise('end');
      return join();
    },

    /** Rejects, and changes nothing, on a phone with one camera. */
    async flip() {
      const facing = get().choices.facing === 'user' ? 'environment' : 'user';
      await capture?.turn({ facing });
      choose({ facing });
    },
  };
}
