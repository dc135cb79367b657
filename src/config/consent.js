/** Changes whenever the consent text or the privacy notice does. */
export const CONSENT_VERSION = '2027-01-09';
