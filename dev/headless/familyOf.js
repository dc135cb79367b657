import { makePdf } from '../testing/files.js';

/** What a phone shows of its family, and what its screens would do to it. */
export function familyOf(phone) {
  const held = (...queryKey) => phone.app.queryClient.getQueryData(queryKey);
  return {
    held,
    entries: (whose = 'all') => held('record', whose)?.pages.flatMap(page => page.items),
    person: person =>
      person === 'self' ? held('profile') : held('dependants')?.find(({ id }) => id === person),
    files: async () => (await phone.app.fileSystem.paths()).filter(path => !path.endsWith('/')),
    unsent: () => phone.app.useOutbox.getState().items,

    async upload(title, person) {
      const bytes = makePdf();
      const file = {
        path: `/picked/${title}`,
        mimeType: 'application/pdf',
        sizeBytes: bytes.length,
      };
      await phone.app.fileSystem.write(file.path, bytes);
      await phone.app.fileUpload(file, { title, type: 'lab', person });
    },

    /** Saves the form of a person as it was opened on `before`, with `changes` typed in. */
    save({ fullName, birthDate, sex, weightKg, notes, ...rest }, changes) {
      const fields = { fullName, birthDate, sex, weightKg, notes };
      return phone.app.savePerson({
        isSelf: 'phone' in rest,
        before: rest.id && { ...rest, ...fields },
        values: { ...fields, ...changes },
      });
    },
  };
}
