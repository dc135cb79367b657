export const LANGUAGES = ['fr', 'en'];
export const DEFAULT_LANGUAGE = 'fr';
export const EMERGENCY_NUMBER = '185';
export const MODES = ['video', 'chat'];
export const PROVIDERS = ['wave', 'orange_money'];
export const PAGE_SIZE = 20;

/** The close code of a socket whose token has expired or whose session has ended. */
export const SOCKET_SIGNED_OUT = 4401;

export const APP_VERSION_HEADER = 'Nogoya-App';

/** Compares versions such as "1.10.0" number by number. With no `least`, none is too old. */
export function isOlderVersion(version, least = '0') {
  const own = version.split('.').map(part => parseInt(part, 10));
  const gaps = least.split('.').map((part, index) => (own[index] || 0) - part);
  return gaps.find(gap => gap !== 0) < 0;
}
