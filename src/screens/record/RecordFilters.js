import { mdiChevronDown } from '@mdi/js';
import { DOCUMENT_TYPES } from '@nogoya/rules';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipStrip, Row, SearchField, Stack } from '@components/ui';
import PersonSheet from '@screens/documents/PersonSheet';

const CHIPS = [
  {},
  { kind: 'prescription' },
  ...DOCUMENT_TYPES.map(type => ({ kind: 'document', type })),
  { kind: 'consultation' },
];
// The others lie off the screen, and wait for the first cards.
const FIRST_CHIPS = CHIPS.slice(0, 3);

export default function RecordFilters({ people, filters, onChange }) {
  const { t } = useTranslation();
  const options = [{ value: '', label: t('record.everybody') }, ...people];
  const chips = useDeferredValue(CHIPS, FIRST_CHIPS);
  const [isChoosingPerson, setChoosingPerson] = useState(false);
  const person = options.find(({ value }) => value === filters.person) ?? options[0];

  function choosePerson(value) {
    onChange({ person: value || undefined });
    setChoosingPerson(false);
  }

  return (
    <Stack gap="xs">
      <SearchField label={t('record.search')} value={filters.q} onChange={q => onChange({ q })} />
      <ChipStrip>
        {people.length > 1 && (
          <Chip
            label={person.label}
            endIcon={mdiChevronDown}
            selected={Boolean(person.value)}
            onPress={() => setChoosingPerson(true)}
          />
        )}
        <Row gap="sm" role="radiogroup" aria-label={t('documents.add.type')}>
          {chips.map(({ kind, type }) => (
            <Chip
              key={type ?? kind ?? 'all'}
              role="radio"
              label={t(`record.kinds.${type ?? kind ?? 'all'}`)}
              selected={kind === filters.kind && type === filters.type}
              onPress={() => onChange({ kind, type })}
            />
          ))}
        </Row>
      </ChipStrip>
      {isChoosingPerson && (
        <PersonSheet
          options={options}
          value={person.value}
          onChange={choosePerson}
          onClose={() => setChoosingPerson(false)}
        />
      )}
    </Stack>
  );
}
