import { Refusal } from '@nogoya/rules';
import { notFound, serverFault, tooLarge, unreadable, wrongContentType } from './refusals.js';

const FRAMEWORK_REFUSALS = {
  404: notFound,
  406: wrongContentType,
  413: tooLarge,
  415: wrongContentType,
};

/** The one place where anything thrown becomes an answer, for requests and frames alike. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (/^FST_/.test(error.code) && error.statusCode < 500) {
    return (FRAMEWORK_REFUSALS[error.statusCode] ?? unreadable)();
  }
  log.error({ err: error }, 'unexpected error');
  return serverFault();
}
