import { typeOnPhone } from './remote.js';

/** A value that a click types on the phone. */
export default function Typeable({ text }) {
  return (
    <button
      className="value"
      title="Type it on the phone"
      onMouseDown={event => event.preventDefault()}
      onClick={() => typeOnPhone(text)}
    >
      {text}
    </button>
  );
}
