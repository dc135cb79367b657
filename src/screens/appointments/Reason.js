import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@components/ui';

export default function Reason({ appointment: { reason } }) {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Stack gap="xs">
      <Text variant="small" color="soft">
        {t('appointments.reason')}
      </Text>
      <Text variant="small">{reason}</Text>
    </Stack>
  );
}
