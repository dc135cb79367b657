import { i18n } from '@i18n';
import { queueUpload, redirectUpload } from '../outbox';
import { useOutbox } from '../outbox/state';

/** Stands for a dependant on a phone that does not know them yet. */
export const A_RELATIVE = 'relative';

const UNKNOWN = 'person_unknown';

export const dependantIdOf = person => (person === 'self' ? null : person);

/** Whether an upload waits to be told whose it is. */
export const needsPerson = ({ refusal }) => [UNKNOWN, 'person_gone'].includes(refusal?.code);

/** Queues a file for `person`. A relative's is held on the phone, and never filed under her. */
export const fileUpload = (file, { person, ...details }) =>
  person === A_RELATIVE
    ? queueUpload(file, details, { code: UNKNOWN, message: i18n.t('record.pending.unfiled') })
    : queueUpload(file, { ...details, dependantId: dependantIdOf(person) });

/** With one dependant, "a relative" can be nobody else. With more, she is asked in the record. */
export function fileWaitingUploads(dependants) {
  if (dependants.length !== 1) return;
  for (const item of useOutbox.getState().items)
    if (item.refusal?.code === UNKNOWN) redirectUpload(item, dependants[0].id);
}
