import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { buzz } from '@device/haptics';
import { fileOfUnsent } from '@services/outbox';

export const fileOf = ({ message, unsent }) =>
  message ? message.attachment : fileOfUnsent(unsent);

/** What a bubble needs of its list: `{ doctorName, inView, offerActions, openLink, showMessage }`. */
export const ListContext = createContext(null);

/** Whether the row that an entry opens has been on screen. The list also draws many that have not. */
export const useIsInView = ({ key }) => useStore(use(ListContext).inView, keys => key in keys);

/** The props that make a long press, or a screen reader's action, offer what can be done with it. */
export function useActionProps({ key }) {
  const { t } = useTranslation();
  const { offerActions } = use(ListContext);
  function offer() {
    buzz.tap();
    offerActions(key);
  }
  return {
    accessibilityActions: [{ name: 'longpress', label: t('chat.actions.title') }],
    onAccessibilityAction: offer,
    onLongPress: offer,
  };
}
