import { mdiChevronDown } from '@mdi/js';
import { RECORD_KINDS } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipStrip, Choices, Row, SearchField, Sheet, Stack } from '@components/ui';
import { usePeople } from '@hooks/usePeople';

export default function RecordFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const people = [{ value: '', label: t('record.everybody') }, ...usePeople()];
  const [isChoosingPerson, setChoosingPerson] = useState(false);
  const person = people.find(({ value }) => value === filters.person) ?? people[0];

  function choosePerson(value) {
    onChange({ person: value || undefined });
    setChoosingPerson(false);
  }

  return (
    <Stack gap="xs">
      <SearchField label={t('record.search')} value={filters.q} onChange={q => onChange({ q })} />
      <ChipStrip>
        {people.length > 2 && (
          <Chip
            label={person.label}
            endIcon={mdiChevronDown}
            selected={Boolean(person.value)}
            onPress={() => setChoosingPerson(true)}
          />
        )}
        <Row gap="sm" role="radiogroup" aria-label={t('documents.add.type')}>
          {[undefined, ...RECORD_KINDS].map(kind => (
            <Chip
              key={kind ?? 'all'}
              role="radio"
              label={t(`record.kinds.${kind ?? 'all'}`)}
              selected={kind === filters.kind}
              onPress={() => onChange({ kind })}
            />
          ))}
        </Row>
      </ChipStrip>
      <Sheet
        open={isChoosingPerson}
        title={t('documents.add.person')}
        onClose={() => setChoosingPerson(false)}
      >
        <Choices stacked options={people} value={person.value} onChange={choosePerson} />
      </Sheet>
    </Stack>
  );
}
