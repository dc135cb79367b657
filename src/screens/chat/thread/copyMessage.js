import { mdiContentCopy } from '@mdi/js';
import { copyText } from '@device/clipboard';
import { i18n } from '@i18n';
import { showToast } from '@services/navigation/toast';

export function copyMessage(text) {
  copyText(text);
  showToast(i18n.t('chat.copied'), { icon: mdiContentCopy });
}
