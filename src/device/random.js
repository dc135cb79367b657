import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';

export const randomId = () => bytesToHex(randomBytes(12));
