import { Refusal, toMs } from '@nogoya/rules';
import { i18n } from '@i18n';

const TOO_LARGE = 413;

/**
 * A call that failed. `code` is the server's, or 'unreachable' when no answer came from it.
 * With `waitMs`, the server has asked that it is not made again sooner.
 */
export class ApiError extends Error {
  constructor(status, { code = 'unreachable', message, ...details } = {}) {
    super(code);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.wording = message;
    this.details = details;
  }
}

/** The sentence to show the patient for anything that was thrown. */
export function explain(error) {
  if (error instanceof Refusal) return error.messageIn(i18n.language);
  if (error instanceof ApiError) return error.wording ?? i18n.t('common.failure.unreachable');
  return i18n.t('common.failure.unexpected');
}

/** An answer without the server's time is a proxy's, or a carrier's page about spent credit. */
export const serverTimeOf = answer => answer?.headers['nogoya-time'];

/** Gives back an answer, `{ status, headers, data }`, that is Nogoya's own and no refusal. */
export function checkAnswer(answer) {
  if (!serverTimeOf(answer)) {
    // A proxy that finds a request too large will do so every time.
    if (answer?.status !== TOO_LARGE) throw new ApiError(0);
    throw new ApiError(TOO_LARGE, { code: 'blocked', message: i18n.t('chat.upload.blocked') });
  }
  if (answer.status < 400) return answer;
  const error = new ApiError(answer.status, answer.data);
  const { retryAt } = error.details;
  if (retryAt) error.waitMs = toMs(retryAt) - toMs(serverTimeOf(answer));
  throw error;
}
