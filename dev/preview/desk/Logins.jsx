import { dayFirst, formatAddress } from '@nogoya/rules';
import { devApi } from '../serverCalls.js';
import { usePolled } from '../usePolled.js';
import { reinstallApp } from './remote.js';
import Typeable from './Typeable.jsx';

const national = phone => formatAddress(phone).slice('+225 '.length);

export default function Logins() {
  const { regular, newcomer } = usePolled('/dev/logins') ?? {};
  if (!regular) return null;

  return (
    <section className="panel" aria-label="Test logins">
      <h2>
        <span className="step">1</span>Sign in
      </h2>
      <button
        className="main"
        onClick={() => devApi.post('/dev/logins/regular').then(reinstallApp)}
      >
        Sign in as {regular.fullName}
      </button>
      <p className="soft">
        She has a history and a video appointment. By hand:{' '}
        <Typeable text={national(regular.phone)} /> born{' '}
        <Typeable text={dayFirst(regular.birthDate)} />
      </p>
      <button onClick={() => reinstallApp()}>Start as a new patient</button>
      <p className="soft">
        Click a value to type it: <Typeable text={national(newcomer.phone)} />
      </p>
      <p className="soft">
        <Typeable text="SANTE20" /> 20% off, <Typeable text="GRATUIT" /> free,{' '}
        <Typeable text="RENTREE" /> expired
      </p>
    </section>
  );
}
