import { APP_VERSION_HEADER, isOlderVersion } from '@nogoya/rules';
import { updateRequired } from '../refusals.js';

/** Only the first release of the app does not say which it is. */
const UNSTATED = '1.0.0';

export function checkAppVersion({ settings: { app } }, { headers }) {
  const version = headers[APP_VERSION_HEADER.toLowerCase()] ?? UNSTATED;
  if (isOlderVersion(version, app.minAppVersion)) throw updateRequired(app);
}
