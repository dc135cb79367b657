import { sql } from 'kysely';
import { ownDependants } from '../accounts/dependant.js';
import { findOwnProfile } from '../accounts/getProfile.js';
import { PATIENT } from '../accounts/patient.js';
import { PERSON } from '../accounts/person.js';
import { statement } from '../platform/database/statement.js';
import { arrayOf, record, text } from '../platform/input/shapes.js';
import { IS_CONSULTATION } from './entries.js';

const BY_PERSON = { type: 'object', additionalProperties: text };

const readStamps = statement(
  ({ caller: { id } }) => sql`
    select part, coalesce(dependant_id::text, 'self') as person,
      sum(hashtextextended(concat(fact, full_name), 0))::text as stamp
    from (
      select 'care' as part, dependant_id, concat(id, status,
        (select max(version) from conclusions where appointment_id = appointments.id)) as fact
      from appointments where patient_id = ${id} and ${IS_CONSULTATION}
      union all select 'care', dependant_id, concat(id, revoked_at is null)
      from prescriptions where patient_id = ${id}
      union all select 'documents', dependant_id, concat(id, title, type, page_count)
      from documents where patient_id = ${id}
    ) as facts left join dependants on dependants.id = dependant_id
    where deleted_at is null group by part, dependant_id`,
);

export default {
  method: 'GET',
  url: '/family',
  summary: 'The profile, the dependants, and whose record has changed: what a phone catches up on',
  description:
    'A stamp is a text that changes whenever the consultations and prescriptions (`care`), or the documents, of "self" or of a dependant do. A person who has none has no stamp.',
  access: ['patient'],
  response: record({
    profile: PATIENT,
    dependants: arrayOf(PERSON),
    stamps: record({ care: BY_PERSON, documents: BY_PERSON }),
  }),

  async handle(ctx) {
    const [profile, dependants, stamps] = await Promise.all([
      findOwnProfile(ctx),
      ownDependants(ctx).execute(),
      readStamps(ctx),
    ]);
    const stampsOf = part =>
      Object.fromEntries(
        stamps.filter(row => row.part === part).map(row => [row.person, row.stamp]),
      );
    return {
      profile,
      dependants,
      stamps: { care: stampsOf('care'), documents: stampsOf('documents') },
    };
  },
};
