import { formatAddress } from '@nogoya/rules';
import { usePolled } from '../usePolled.js';
import Typeable from './Typeable.jsx';

const CHANNELS = { sms: 'SMS', email: 'E-mail', push: 'Push' };

export default function Inbox() {
  const messages = usePolled('/dev/inbox')?.items.slice(0, 30) ?? [];

  return (
    <section className="panel" aria-label="Inbox">
      <h2>SMS and e-mail inbox</h2>
      {messages.length === 0 && <p className="soft">Sign-in codes and reminders arrive here.</p>}
      <ul className="inbox">
        {messages.map(({ channel, to, text, at }, index) => {
          const [code] = text.match(/\b\d{6}\b/) ?? [];
          return (
            <li key={index}>
              <p className="soft">
                {CHANNELS[channel]} to {formatAddress(to ?? 'nobody')} at {at.slice(11, 16)}
              </p>
              {text} {code && <Typeable text={code} />}
            </li>
          );
        })}
      </ul>
    </section>
  );
}
