import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '@components/ui';

/** A card for each of the `topics` that the strings hold `under` a key, as `{ title, text }`. */
export default function Topics({ under, topics }) {
  const { t } = useTranslation();
  return topics.map(topic => (
    <Card key={topic} accessible>
      <Stack gap="xs">
        <Text variant="strong">{t(`${under}.${topic}.title`)}</Text>
        <Text variant="small" color="soft">
          {t(`${under}.${topic}.text`)}
        </Text>
      </Stack>
    </Card>
  ));
}
