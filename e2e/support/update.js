export const STORE_URL = 'https://example.ci/nogoya';

/** As if the operator had set MIN_APP_VERSION. */
export function requireVersion(world, minAppVersion) {
  world.newContext().settings.app = {
    minAppVersion,
    androidAppUrl: STORE_URL,
    iosAppUrl: STORE_URL,
  };
}
