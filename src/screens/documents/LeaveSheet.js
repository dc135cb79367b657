import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@components/ui';

/** Asks before its screen is left, for as long as `loss` says what that would lose. */
export default function LeaveSheet({ loss, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [action, setAction] = useState(null);
  usePreventRemove(Boolean(loss), ({ data }) => setAction(data.action));

  function leave() {
    navigation.dispatch(action);
    onLeave?.();
  }

  return (
    <ConfirmSheet
      open={Boolean(action)}
      title={t('documents.leave.title')}
      text={loss}
      confirmLabel={t('documents.leave.confirm')}
      keepLabel={t('common.continue')}
      onConfirm={leave}
      onClose={() => setAction(null)}
    />
  );
}
