import { DAY, HOUR, JOIN_LATE_MS, MINUTE, MODES, SECOND, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { applyEvent } from '../appointments/transition.js';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { gatherEvidence } from './evidence.js';
import { verdictOn } from './verdict.js';

const LEFT_OPEN_MS = { video: 2 * HOUR, chat: DAY };

const judging = due =>
  onDueRows({
    table: 'appointments',
    due,
    settle: async (tx, [appointment]) =>
      applyEvent(tx, appointment, verdictOn(appointment, await gatherEvidence(tx, appointment))),
  });

export const settleUnstarted = {
  name: 'settle the appointments that never started',
  everyMs: 15 * SECOND,
  run: judging((appointments, now) =>
    appointments
      .where('status', '=', 'confirmed')
      .where('startsAt', '<', shift(now, -JOIN_LATE_MS)),
  ),
};

export const settleLeftOpen = {
  name: 'settle the consultations left open',
  everyMs: MINUTE,
  run: judging((appointments, now) =>
    appointments
      .where('status', '=', 'in_progress')
      .where(eb =>
        eb.or(
          MODES.map(mode =>
            eb('mode', '=', mode).and('startsAt', '<=', shift(now, -LEFT_OPEN_MS[mode])),
          ),
        ),
      )
      .where(
        sql`not exists(select from call_stays where appointment_id = appointments.id and ended_at is null
          and id not in (select stay_id from call_seats where standby))`,
      ),
  ),
};
