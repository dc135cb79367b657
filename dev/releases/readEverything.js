import { createHash } from 'node:crypto';
import { ok } from '../testing/bookings.js';
import { fetchBytes } from '../testing/files.js';

/** All that the API tells a patient of their record, by address, less the links to the server. */
export async function readEverything(patient) {
  const answers = {};
  const read = async path => (answers[path] = await ok(patient.get(path)));

  for (const path of ['/me', '/dependants', '/prescriptions', '/record', '/notices'])
    await read(path);
  for (const { id } of (await read('/appointments')).items) {
    await read(`/appointments/${id}`);
    await read(`/appointments/${id}/messages`);
  }
  for (const document of (await read('/documents')).items) {
    answers[document.id] = createHash('sha256')
      .update(await fetchBytes(patient, document))
      .digest('hex');
  }
  return JSON.parse(
    JSON.stringify(answers, (key, value) => (/^http/.test(value) ? undefined : value)),
  );
}
