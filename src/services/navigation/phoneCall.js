import { dial } from '@device/system';
import { i18n } from '@i18n';
import { showToast } from './toast';

/** Opens the dialler. A tablet has none, and then shows the number to dial elsewhere. */
export const callNumber = number =>
  dial(number).catch(() => showToast(i18n.t('common.cannotDial', { number }), { tone: 'waiting' }));
