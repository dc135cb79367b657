import { mdiPill } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { IconDisc, Row, Stack, Text } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';

/** How long the longest line is taken. The prescription's own validity is the pharmacy's concern. */
export default function Treatment({ items, detail, state }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const count = Math.max(...items.map(({ durationDays }) => durationDays));

  return (
    <Row>
      {!isLarge && (
        <IconDisc square size={48} icon={mdiPill} tone={state === 'valid' ? 'leaf' : 'neutral'} />
      )}
      <Stack grow>
        <Text variant="strong">
          {t('prescriptions.treatment', { length: t('common.time.days', { count }) })}
        </Text>
        <Text variant="small" color="soft">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}
