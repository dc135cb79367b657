export const LANGUAGES = ['fr', 'en'];
export const DEFAULT_LANGUAGE = 'fr';
export const EMERGENCY_NUMBER = '185';
export const MODES = ['video', 'chat'];
export const PROVIDERS = ['wave', 'orange_money'];
export const PAGE_SIZE = 20;

/** The close code of a socket whose token has expired or whose session has ended. */
export const SOCKET_SIGNED_OUT = 4401;
