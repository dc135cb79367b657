import { useState } from 'react';
import { usePolled } from '../usePolled.js';
import Consultation from './Consultation.jsx';
import { useDoctorSession } from './useDoctorSession.js';

const describe = ({ startsAt, doctorName, personName, mode }) =>
  `${startsAt.slice(0, 16).replace('T', ' ')} · Dr ${doctorName} sees ${personName} · ${mode}`;

function SignedIn({ appointment }) {
  const session = useDoctorSession(appointment.doctorId);
  return session && <Consultation appointmentId={appointment.id} {...session} />;
}

/** Plays whichever doctor was booked last, through the same API as a real clinician console. */
export default function DoctorPage() {
  const [chosenId, choose] = useState(new URLSearchParams(location.search).get('appointment'));
  const booked = usePolled('/dev/appointments')?.items ?? [];
  const appointment = booked.find(({ id }) => id === chosenId) ?? booked[0];

  return (
    <main className="stack">
      <header className="panel">
        <h1>The doctor’s page</h1>
        {appointment ? (
          <select
            aria-label="Appointment"
            value={appointment.id}
            onChange={event => choose(event.target.value)}
          >
            {booked.map(option => (
              <option key={option.id} value={option.id}>
                {describe(option)}
              </option>
            ))}
          </select>
        ) : (
          <p className="soft">Book an appointment on the phone, and it shows here.</p>
        )}
      </header>
      {appointment && <SignedIn key={appointment.id} appointment={appointment} />}
    </main>
  );
}
