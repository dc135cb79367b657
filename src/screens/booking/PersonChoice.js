import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DependantSheet from '@components/DependantSheet';
import { Chip, ChipStrip, Stack, Text } from '@components/ui';
import { formatAge } from '@i18n/format';
import { serverNow } from '@store/settings';

/** `value` is a dependant's id, null for the account holder, or undefined until one is chosen. */
export default function PersonChoice({ dependants, value, onChange }) {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const people = [
    { id: null, label: t('booking.person.me') },
    ...(dependants.data ?? []).map(({ id, fullName, birthDate }) => ({
      id,
      label: `${fullName}, ${formatAge(birthDate, serverNow())}`,
    })),
  ];

  return (
    <Stack>
      <Text variant="label" color="soft">
        {t('booking.person.label')}
      </Text>
      <Stack role="radiogroup" aria-label={t('booking.person.label')}>
        <ChipStrip>
          {people.map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              label={label}
              selected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
          <Chip icon={mdiPlus} label={t('booking.person.add')} onPress={() => setAdding(true)} />
        </ChipStrip>
      </Stack>
      {value ? (
        <Text variant="note" color="soft">
          {t('booking.person.beside')}
        </Text>
      ) : null}
      <DependantSheet
        open={isAdding}
        onClose={() => setAdding(false)}
        onSaved={({ id }) => onChange(id)}
      />
    </Stack>
  );
}
