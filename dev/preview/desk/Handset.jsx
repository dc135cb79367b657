import { phone } from '../phone/phone.js';
import { handsetFrame, pressBack, restartApp } from './remote.js';

export default function Handset() {
  return (
    <div className="handset">
      <iframe
        ref={handsetFrame}
        title="Phone"
        src="./app.html"
        allow="camera; microphone; autoplay; clipboard-write"
      />
      <nav>
        <button onClick={pressBack}>Back</button>
        <button onClick={() => phone.setState({ inFront: false, opened: null })}>Leave app</button>
        <button onClick={restartApp}>Restart app</button>
      </nav>
    </div>
  );
}
