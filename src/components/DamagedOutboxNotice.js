import { useTranslation } from 'react-i18next';
import { forgetDamaged, useDamagedCount } from '@services/outbox';
import { Button, Notice } from './ui';

export default function DamagedOutboxNotice({ style }) {
  const { t } = useTranslation();
  const count = useDamagedCount();
  if (count === 0) return null;

  return (
    <Notice
      tone="danger"
      title={t('chat.damaged.title', { count })}
      text={t('chat.damaged.text')}
      style={style}
    >
      <Button variant="link" label={t('chat.damaged.dismiss')} onPress={forgetDamaged} />
    </Notice>
  );
}
