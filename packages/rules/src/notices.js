import { HOUR, MINUTE } from './time.js';

export const REMINDER_LEADS = { h24: 24 * HOUR, min15: 15 * MINUTE };
