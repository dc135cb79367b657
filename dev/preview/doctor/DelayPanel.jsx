import { timeOf } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';

const DELAYS = [5, 10, 15, 20, 25];

export default function DelayPanel({ appointment: { id, expectedAt }, api }) {
  const announcing = useMutation({
    mutationFn: minutes => api.post(`/clinic/appointments/${id}/delay`, { minutes }),
  });
  return (
    <section className="panel" aria-label="Delay">
      <h2>Announce a delay</h2>
      <div className="row">
        {DELAYS.map(minutes => (
          <button key={minutes} onClick={() => announcing.mutate(minutes)}>
            {minutes} min
          </button>
        ))}
        {expectedAt && <span className="tag">Expected at {timeOf(expectedAt)}</span>}
        {announcing.error && <span role="alert">{announcing.error.message}</span>}
      </div>
    </section>
  );
}
