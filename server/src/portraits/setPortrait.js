import { fileTooLarge } from '@nogoya/rules';
import { DOCTOR, selectDoctors } from '../directory/doctor.js';
import { MAX_INCOMING_BYTES } from '../documents/intake/identify.js';
import { fileMissing } from '../documents/refusals.js';
import { takingFile } from '../platform/http/openApi.js';
import { byId } from '../platform/input/shapes.js';
import { unreadable, wrongContentType } from '../platform/refusals.js';
import { preparePortrait, savePortrait } from './portrait.js';

async function readPhoto(request) {
  if (!request.isMultipart()) throw wrongContentType();
  const bytes = await request
    .file({ limits: { fileSize: MAX_INCOMING_BYTES } })
    .then(part => part?.toBuffer())
    .catch(error => {
      throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? fileTooLarge() : unreadable();
    });
  if (!bytes) throw fileMissing();
  return preparePortrait(bytes);
}

const changingTo = portraitOf => ({
  url: '/staff/doctors/:id/portrait',
  access: ['staff'],
  params: byId,
  response: DOCTOR,
  async handle(ctx, request) {
    await savePortrait(ctx, request.params.id, await portraitOf(request));
    return selectDoctors(ctx).where('doctors.id', '=', request.params.id).executeTakeFirstOrThrow();
  },
});

export const setPortrait = {
  method: 'PUT',
  summary: 'Sets a doctor’s portrait',
  description: 'A JPEG, PNG or HEIC, which is cut square.',
  openApi: takingFile(),
  ...changingTo(readPhoto),
};

export const removePortrait = {
  method: 'DELETE',
  summary: 'Removes a doctor’s portrait',
  ...changingTo(() => null),
};
