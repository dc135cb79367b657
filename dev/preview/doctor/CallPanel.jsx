import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { createCall } from '@services/call/engine/createCall';
import { isUnderWay } from '@services/call/engine/phases';
import { browserRtc } from '../browserRtc.js';
import './callPanel.css';

const PHASES = {
  idle: 'You are not in the call.',
  opening: 'Opening the camera…',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
};
const ENDINGS = {
  left: 'You left the call.',
  completed: 'The consultation is completed.',
  closed: 'The call is over.',
  replaced: 'The call moved to another window.',
};
const ABSENCES = {
  ringing: 'The patient’s phone is ringing.',
  unanswered: 'The patient did not answer.',
  left: 'The patient hung up.',
  chat: 'The patient switched to chat.',
  dropped: 'The patient lost the connection.',
};
const CAMERAS = {
  off: 'Patient’s camera off',
  away: 'Patient’s camera paused',
  weak_link: 'Weak link: sound only',
};

function statusOf({ phase, presence, ending, error }) {
  if (phase === 'ended') return error?.message ?? ENDINGS[ending];
  const usual = phase === 'live' ? 'In the call.' : 'Waiting for the patient.';
  return PHASES[phase] ?? ABSENCES[presence] ?? usual;
}

function Player({ as: Element, source, ...props }) {
  const ref = useRef();
  useEffect(() => {
    ref.current.srcObject = source instanceof MediaStream ? source : new MediaStream([source]);
  }, [source]);
  return <Element ref={ref} autoPlay {...props} />;
}

/** The doctor's end of the call, on the same engine as the patient's. */
export default function CallPanel({ appointment: { id }, api, socket }) {
  const [call] = useState(() =>
    createCall({
      appointmentId: id,
      role: 'doctor',
      rtc: browserRtc(['#2b4257', '#5d7d95']),
      socket,
      requestJoin: () => api.post(`/appointments/${id}/join`),
    }),
  );
  const state = useStore(call.store);
  const { phase, stream, farStream, farAudio, far, hasPicture, choices } = state;
  const [isListening, listen] = useState(false);
  const [news, setNews] = useState(null);
  useEffect(() => call.hangUp, [call]);
  useEffect(
    () => socket.on('call.peer', frame => frame.appointmentId === id && setNews(frame)),
    [socket, id],
  );

  const isIn = isUnderWay(phase);
  const tags = [
    far.interrupted ? 'Patient on a phone call' : far.muted && 'Patient muted',
    CAMERAS[far.camera],
    far.showing && 'The patient is showing you something',
    !isIn && (news?.event === 'entered' ? 'The patient is waiting.' : ABSENCES[news?.event]),
  ].filter(Boolean);

  return (
    <section className="panel" aria-label="Call">
      <h2>Video call</h2>
      <div className="call-stage">
        {hasPicture && far.camera === 'on' && (
          <Player as="video" muted source={farStream} aria-label="Patient’s picture" />
        )}
        {stream && <Player as="video" muted source={stream} className="own" />}
        {farAudio && <Player as="audio" muted={!isListening} source={farAudio} />}
      </div>
      <div className="row" role="status">
        {statusOf(state)}
        {tags.map(tag => (
          <span key={tag} className="tag">
            {tag}
          </span>
        ))}
      </div>
      {isIn ? (
        <div className="row">
          <button onClick={() => call.choose({ muted: !choices.muted })}>
            {choices.muted ? 'Unmute' : 'Mute'}
          </button>
          <button onClick={() => call.choose({ cameraOff: !choices.cameraOff })}>
            {choices.cameraOff ? 'Camera on' : 'Camera off'}
          </button>
          <button onClick={call.restart}>Reconnect</button>
          <button className="danger" onClick={call.hangUp}>
            Hang up
          </button>
          <label className="row soft listen">
            <input type="checkbox" checked={isListening} onChange={() => listen(!isListening)} />
            Play the patient’s sound (it echoes without headphones)
          </label>
        </div>
      ) : (
        <button className="main" onClick={call.join}>
          Join the call
        </button>
      )}
    </section>
  );
}
