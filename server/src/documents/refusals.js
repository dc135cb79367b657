import { badInput, refusal } from '@nogoya/rules';

export const fileMissing = badInput('file_missing', {
  fr: 'Joignez un seul fichier, dans le champ « file ».',
  en: 'Attach exactly one file, in the field "file".',
});
export const threadMissing = badInput('thread_missing', {
  fr: 'Un médecin envoie un document dans un rendez-vous (appointmentId).',
  en: 'A doctor sends a document within an appointment (appointmentId).',
});
export const documentIsShared = refusal(409, 'document_is_shared', {
  fr: 'Un document échangé avec un médecin ne peut être ni renommé ni supprimé.',
  en: 'A document exchanged with a doctor cannot be renamed or deleted.',
});
export const personGone = refusal(404, 'person_gone', {
  fr: 'Cette personne n’est plus dans vos proches.',
  en: 'This person is no longer one of your dependants.',
});
export const linkExpired = refusal(403, 'link_expired', {
  fr: 'Ce lien a expiré ou n’est pas valide.',
  en: 'This link has expired or is not valid.',
});
export const wrongRange = refusal(416, 'wrong_range', {
  fr: 'Ces octets sont au-delà de la fin du fichier (Range).',
  en: 'These bytes are past the end of the file (Range).',
});
export const wrongPageSizes = badInput('wrong_page_sizes', {
  fr: 'La somme des pages (pageSizes) n’est pas la taille de l’envoi.',
  en: 'The pages (pageSizes) do not add up to the size of the upload.',
});
export const wrongOffset = refusal(409, 'wrong_offset', {
  fr: 'Cet envoi doit reprendre à un autre endroit (Upload-Offset).',
  en: 'This upload has to resume from another byte (Upload-Offset).',
});
export const badUploadRequest = badInput('bad_upload_request', {
  fr: ({ cause }) => `Cette demande ne suit pas le protocole tus 1.0 (${cause}).`,
  en: ({ cause }) => `This request does not follow the tus 1.0 protocol (${cause}).`,
});
export const tooManyFiles = refusal(429, 'too_many_requests', {
  fr: 'Beaucoup de fichiers circulent en ce moment. Réessayez dans quelques secondes.',
  en: 'Many files are on their way right now. Try again in a few seconds.',
});
export const filesUnavailable = refusal(503, 'files_unavailable', {
  fr: 'Les photos et documents sont indisponibles pour le moment. Réessayez dans un instant.',
  en: 'Photos and documents are unavailable at the moment. Try again shortly.',
});
export const fileLost = refusal(410, 'file_lost', {
  fr: 'Nogoya ne retrouve pas ce fichier. Contactez l’assistance.',
  en: 'Nogoya cannot find this file. Contact support.',
});
