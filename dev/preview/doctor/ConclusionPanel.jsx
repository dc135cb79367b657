import { useMutation } from '@tanstack/react-query';

const TEXTS = {
  advice: 'Advice',
  warningSigns: 'Warning signs',
  tests: 'Tests, one a line',
  referral: 'Referral in person',
};

export default function ConclusionPanel({
  appointment: { id, person, conclusion },
  api,
  onChange,
}) {
  const save = useMutation({
    mutationFn: ({ tests, followUpOn, ...texts }) =>
      api.put(`/clinic/appointments/${id}/conclusion`, {
        ...texts,
        tests: tests.split('\n'),
        followUpOn: followUpOn || null,
      }),
    onSuccess: () => onChange(),
  });
  if (!person) return null;

  function conclude(event) {
    event.preventDefault();
    save.mutate(Object.fromEntries(new FormData(event.target)));
  }

  const written = { ...conclusion, tests: conclusion?.tests.join('\n') };
  return (
    <section className="panel" aria-label="Conclusion">
      <h2>Conclude</h2>
      <form className="stack" onSubmit={conclude}>
        {Object.entries(TEXTS).map(([name, label]) => (
          <textarea
            key={name}
            name={name}
            aria-label={label}
            placeholder={label}
            title={label}
            defaultValue={written[name] ?? ''}
          />
        ))}
        <div className="row">
          <label className="row grow">
            Follow-up
            <input name="followUpOn" type="date" defaultValue={written.followUpOn ?? ''} />
          </label>
          {conclusion && <span className="tag">version {conclusion.version}</span>}
          <button className="main" disabled={save.isPending}>
            {conclusion ? 'Update conclusion' : 'Write conclusion'}
          </button>
        </div>
      </form>
      {save.error && (
        <p className="problem" role="alert">
          {save.error.message}
        </p>
      )}
    </section>
  );
}
