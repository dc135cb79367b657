import { explain } from '@api/ApiError';
import { Notice } from './ui';

/** Says why an action failed, when it has. */
export default function FailureNotice({ error }) {
  return error ? <Notice tone="danger" role="alert" text={explain(error)} /> : null;
}
