import { APP_VERSION_HEADER, isOlderVersion } from '@nogoya/rules';
import { updateRequired } from '../refusals.js';

/** Only the first release of the app does not say which it is. */
const UNSTATED = '1.0.0';

export const statedAppVersion = ({ headers }) => headers[APP_VERSION_HEADER.toLowerCase()];

export function checkAppVersion({ settings: { app } }, request) {
  const version = statedAppVersion(request) ?? UNSTATED;
  if (isOlderVersion(version, app.minAppVersion)) throw updateRequired(app);
}
