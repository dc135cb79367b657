import { useMutation } from '@tanstack/react-query';

const ACTIONS = [
  { path: 'start', label: 'Start', from: ['confirmed'] },
  { path: 'complete', label: 'Complete', from: ['in_progress'] },
  {
    path: 'cancel',
    label: 'Cancel and refund',
    from: ['confirmed', 'in_progress'],
    className: 'danger',
  },
];

export default function PersonPanel({
  appointment: { id, person, personName, reason, status },
  api,
  onChange,
}) {
  const action = useMutation({
    mutationFn: path => api.post(`/clinic/appointments/${id}/${path}`),
    onSuccess: () => onChange(),
  });

  return (
    <section className="panel" aria-label="Person seen">
      <div className="row">
        <h2 className="grow">{personName}</h2>
        <span className="tag">{status.replace('_', ' ')}</span>
      </div>
      {person && (
        <>
          <p className="soft">
            Born {person.birthDate} · {person.sex}{' '}
            {person.weightKg && `· ${person.weightKg} kg on ${person.weighedOn}`}
          </p>
          <p className={person.notes ? 'problem' : 'soft'}>
            <b>Allergies and notes:</b> {person.notes ?? 'none given'}
          </p>
        </>
      )}
      <p>
        <b>Reason:</b> {reason}
      </p>
      <div className="row">
        {ACTIONS.filter(({ from }) => from.includes(status)).map(({ path, label, className }) => (
          <button
            key={path}
            className={className}
            disabled={action.isPending}
            onClick={() => action.mutate(path)}
          >
            {label}
          </button>
        ))}
      </div>
      {action.error && (
        <p className="problem" role="alert">
          {action.error.message}
        </p>
      )}
    </section>
  );
}
