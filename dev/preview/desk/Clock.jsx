import { DAY, HOUR, MINUTE, REMINDER_LEADS, toMs } from '@nogoya/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { phone } from '../phone/phone.js';
import { devApi } from '../serverCalls.js';
import { usePolled } from '../usePolled.js';
import { signedInPatientId } from './remote.js';

const ARRIVE_EARLY_MS = 3 * MINUTE;
const STEPS = { '+10 min': 10 * MINUTE, '+1 h': HOUR, '+1 day': DAY };

export default function Clock() {
  const { now, items = [] } = usePolled('/dev/appointments') ?? {};
  const queryClient = useQueryClient();
  const jump = useMutation({
    mutationFn: advanceMs => devApi.post('/dev/clock', { advanceMs }),
    onSuccess() {
      phone.setState(({ clockJumps }) => ({ clockJumps: clockJumps + 1 }));
      return queryClient.invalidateQueries();
    },
  });

  const starts = items
    .filter(({ patientId, status }) => patientId === signedInPatientId() && status === 'confirmed')
    .map(({ startsAt }) => toMs(startsAt) - toMs(now));
  const nextStop = leads =>
    Math.min(...starts.flatMap(ms => leads.map(lead => ms - lead)).filter(ms => ms > 0));
  const jumpBy = ms => ({
    disabled: jump.isPending || ms === Infinity,
    onClick: () => jump.mutate(ms),
  });

  return (
    <section className="panel" aria-label="Clock">
      <div className="row">
        <h2 className="grow">
          <span className="step">2</span>Move the clock
        </h2>
        <span className="tag">{now?.slice(0, 16).replace('T', ' ')}</span>
      </div>
      <button className="main" {...jumpBy(nextStop([ARRIVE_EARLY_MS]))}>
        Jump to my appointment
      </button>
      <div className="row">
        <button className="value" {...jumpBy(nextStop(Object.values(REMINDER_LEADS)))}>
          Reminder
        </button>
        {Object.entries(STEPS).map(([label, ms]) => (
          <button key={label} className="value" {...jumpBy(ms)}>
            {label}
          </button>
        ))}
      </div>
      <h2>
        <span className="step">3</span>Join on the phone and as the doctor
      </h2>
    </section>
  );
}
