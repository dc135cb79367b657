import { formatVerifyCode } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

const LABELS = {
  drugName: 'Drug',
  dosage: 'Dosage',
  frequency: 'Frequency',
  durationDays: 'Days',
  instructions: 'Instructions',
};
const EXAMPLE = {
  drugName: 'Paracétamol 500 mg',
  dosage: '2 comprimés',
  frequency: '3 fois par jour',
  durationDays: '3',
  instructions: '',
};
const BLANK = Object.fromEntries(Object.keys(LABELS).map(name => [name, '']));

export default function PrescriptionPanel({
  appointment: { id, doctorId, person },
  api,
  onChange,
}) {
  const [lines, setLines] = useState([EXAMPLE]);
  const [draftId, setDraftId] = useState(() => crypto.randomUUID());
  const call = useMutation({
    mutationFn: request => api.post(...request),
    onSuccess: () => onChange(),
  });
  if (!person) return null;

  function prescribe(event) {
    event.preventDefault();
    const items = lines.map(line => ({ ...line, durationDays: Number(line.durationDays) }));
    call.mutate([`/clinic/appointments/${id}/prescriptions`, { id: draftId, items }], {
      onSuccess() {
        setLines([BLANK]);
        setDraftId(crypto.randomUUID());
      },
    });
  }

  return (
    <section className="panel" aria-label="Prescriptions">
      <h2>Prescribe</h2>
      <form className="stack" onSubmit={prescribe}>
        {lines.map((line, index) => (
          <div key={index} className="drug-line">
            {Object.entries(LABELS).map(([name, label]) => (
              <input
                key={name}
                aria-label={label}
                placeholder={label}
                title={label}
                value={line[name]}
                onChange={({ target }) =>
                  setLines(lines.with(index, { ...line, [name]: target.value }))
                }
              />
            ))}
          </div>
        ))}
        <div className="row">
          <button className="main" disabled={call.isPending}>
            Issue prescription
          </button>
          <button type="button" onClick={() => setLines([...lines, BLANK])}>
            Add a line
          </button>
          {lines.length > 1 && (
            <button type="button" onClick={() => setLines(lines.slice(0, -1))}>
              Remove the last
            </button>
          )}
        </div>
      </form>
      {call.error && (
        <p className="problem" role="alert">
          {call.error.message}
        </p>
      )}
      {person.prescriptions.length > 0 && <h2>Earlier prescriptions</h2>}
      {person.prescriptions.map(earlier => (
        <div key={earlier.id} className="row">
          <div className="grow">
            {earlier.items.map(item => item.drugName).join(', ')}
            <p className="soft">
              {earlier.issuedAt.slice(0, 10)} · Dr {earlier.doctor.fullName} ·{' '}
              <a href={earlier.verifyUrl} target="_blank" rel="noreferrer">
                {formatVerifyCode(earlier.verifyCode)}
              </a>
            </p>
          </div>
          {earlier.revokedAt && <span className="tag">revoked</span>}
          {!earlier.revokedAt && earlier.doctorId === doctorId && (
            <button
              className="danger"
              onClick={() => call.mutate([`/clinic/prescriptions/${earlier.id}/revoke`])}
            >
              Revoke
            </button>
          )}
        </div>
      ))}
    </section>
  );
}
