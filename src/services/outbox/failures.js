import { explain } from '@api/ApiError';
import { i18n } from '@i18n';

const TEMPORARY_CODES = [
  'unreachable',
  'server_fault',
  'files_unavailable',
  'signed_out',
  'wrong_offset',
];

/** The outbox tries these again by itself. */
export const isTemporary = ({ code }) => TEMPORARY_CODES.includes(code) || isBusy({ code });

/** The server has asked for a pause, and says nothing against the item. */
export const isBusy = ({ code }) => ['too_many_requests', 'update_required'].includes(code);

/** Whether a refused item has a chance at a second try. What the server has judged has none. */
export const canRetry = ({ code }) => ['stalled', 'blocked', 'unexpected'].includes(code);

export const refusalOf = error => ({
  code: error.status === undefined ? 'unexpected' : error.code,
  message: explain(error),
});

export const stalled = ({ code, message }) => ({
  code: 'stalled',
  message: code === 'files_unavailable' ? message : i18n.t('chat.upload.stalled'),
});
