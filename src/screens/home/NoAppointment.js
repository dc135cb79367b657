import { useTranslation } from 'react-i18next';
import { itemsOf } from '@api/queryClient';
import { useThreads } from '@api/threads';
import Vignette from '@components/art/Vignette';
import { Card, Stack, Text } from '@components/ui';

export default function NoAppointment({ children }) {
  const { t } = useTranslation();
  // Every appointment that was ever confirmed has a thread.
  const isNew = itemsOf(useThreads().data).length === 0;

  return (
    <Card>
      <Stack gap="sm" center>
        {isNew && <Vignette of="calendar" />}
        <Text variant="heading" role="heading" center>
          {t(isNew ? 'home.empty.first' : 'home.empty.again')}
        </Text>
        <Text variant="small" color="soft" center>
          {t('home.empty.hint')}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
