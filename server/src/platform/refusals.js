import { badInput, refusal } from '@nogoya/rules';

export const signedOut = refusal(401, 'signed_out', {
  fr: 'Votre session est terminée. Reconnectez-vous.',
  en: 'Your session has ended. Sign in again.',
});
export const forbidden = refusal(403, 'forbidden', {
  fr: 'Votre compte ne permet pas cette action.',
  en: 'Your account does not allow this.',
});
export const notFound = refusal(404, 'not_found', {
  fr: 'Cet élément est introuvable.',
  en: 'This item was not found.',
});
export const tooLarge = refusal(413, 'too_large', {
  fr: 'Cette demande est trop volumineuse.',
  en: 'This request is too large.',
});
export const wrongContentType = refusal(415, 'wrong_content_type', {
  fr: 'Le format de cette demande (Content-Type) n’est pas accepté.',
  en: 'The format of this request (Content-Type) is not accepted.',
});
export const updateRequired = refusal(426, 'update_required', {
  fr: 'Cette version de Nogoya est trop ancienne. Mettez l’application à jour.',
  en: 'This version of Nogoya is too old. Update the app.',
});
export const tooManyRequests = refusal(429, 'too_many_requests', {
  fr: 'Trop de demandes. Patientez un moment, puis réessayez.',
  en: 'Too many requests. Wait a moment, then try again.',
});
export const serverFault = refusal(500, 'server_fault', {
  fr: 'Nogoya a rencontré un problème. Réessayez dans un instant.',
  en: 'Nogoya ran into a problem. Try again in a moment.',
});
export const notReady = refusal(503, 'not_ready', {
  fr: 'Ce serveur n’est pas disponible pour le moment.',
  en: 'This server is not available at the moment.',
});
export const unreadable = badInput('unreadable', {
  fr: 'Cette demande est illisible.',
  en: 'This request cannot be read.',
});
export const notJson = badInput('not_json', {
  fr: 'Cette demande n’est pas du JSON valide.',
  en: 'This request is not valid JSON.',
});
export const tooDeep = badInput('too_deep', {
  fr: ({ max }) => `Cette demande dépasse ${max} niveaux d’imbrication.`,
  en: ({ max }) => `This request is nested more than ${max} levels deep.`,
});
export const badCursor = badInput('bad_cursor', {
  fr: 'Ce curseur de page (cursor) n’est pas valide.',
  en: 'This page cursor is not valid.',
});
