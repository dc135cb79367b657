import { mdiCalendarBlankOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@api/queryClient';
import { useThreads } from '@api/threads';
import { Icon, Row, Text } from '@components/ui';

export default function NoAppointment() {
  const { t } = useTranslation();
  // Every appointment that was ever confirmed has a thread.
  const isNew = itemsOf(useThreads().data).length === 0;

  return (
    <Row gap="sm">
      <Icon path={mdiCalendarBlankOutline} size={18} color="soft" />
      <Text variant="small" color="soft" role="heading" grow>
        {t(isNew ? 'home.empty.first' : 'home.empty.again')}
      </Text>
    </Row>
  );
}
