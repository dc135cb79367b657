import { phone } from '../phone/phone.js';

// Each switch: its label, its value when ticked, and its value when not.
const SWITCHES = {
  online: ['Offline', false, true],
  fontScale: ['Text at 200%', 2, 1],
  camera: ['Allow camera', true, false],
  microphone: ['Allow microphone', true, false],
  notifications: ['Allow notifications', true, false],
  exactAlarms: ['Allow exact alarms', true, false],
  batterySaving: ['Battery saving', true, false],
  headset: ['Headset', true, false],
  silent: ['Silent mode', true, false],
  inFront: ['App in the background', false, true],
  onPhoneCall: ['On a phone call', true, false],
  fingerprint: ['Right fingerprint', true, false],
};

export default function Switches() {
  const state = phone();
  return (
    <section className="panel" aria-label="Switches">
      <h2>The phone</h2>
      <div className="switches">
        {Object.entries(SWITCHES).map(([name, [label, on, off]]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={state[name] === on}
              onChange={({ target }) => phone.setState({ [name]: target.checked ? on : off })}
            />{' '}
            {label}
          </label>
        ))}
      </div>
    </section>
  );
}
