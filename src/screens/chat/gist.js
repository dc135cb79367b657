import { kindOfMessage } from '@nogoya/rules';
import { i18n } from '@i18n';

/** A message, a quote or an unsent item in one line. */
export function gistOf({ body, file, details, withdrawnAt, withdraws, attachment = file }) {
  if (withdraws) return i18n.t('chat.withdraw.gist');
  if (withdrawnAt) return i18n.t('chat.withdrawn.gist');
  if (body) return body.replace(/\n+/g, ' ');
  if (!attachment) return i18n.t('chat.fileRemoved');
  return kindOfMessage({ attachment }) === 'photo'
    ? i18n.t('documents.photo')
    : (details ?? attachment).title;
}
