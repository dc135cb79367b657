import { mdiChevronDown, mdiClose } from '@mdi/js';
import { searchKey } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoctorFilters } from '@api/doctors';
import NotLoaded from '@components/NotLoaded';
import { Chip, ChipStrip, Choices, SearchField, Sheet, Text } from '@components/ui';
import { formatSpecialty } from '@i18n/format';

const SHORT_LIST = 8;
const NOTHING = { specialties: [], hospitals: [] };

/** Each filter's options. A hospital and a city that exclude each other are never both offered. */
const OPTIONS = {
  specialty: ({ specialties }) =>
    specialties.map(value => ({ value, label: formatSpecialty(value) })),
  hospitalId: ({ hospitals }, { city }) =>
    hospitals
      .filter(hospital => !city || hospital.city === city)
      .map(({ id, name }) => ({ value: id, label: name })),
  city: ({ hospitals }, { hospitalId }) =>
    [
      ...new Set(
        hospitals.filter(({ id }) => !hospitalId || id === hospitalId).map(({ city }) => city),
      ),
    ].map(value => ({ value, label: value })),
};

function OptionList({ options, onChoose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const matching = options
    .map(option => ({ ...option, key: searchKey(option.label) }))
    .filter(({ key }) => key.includes(searchKey(typed)))
    .sort((a, b) => (a.key < b.key ? -1 : 1));

  return (
    <>
      {options.length > SHORT_LIST && (
        <SearchField label={t('doctors.filter.search')} value={typed} onChange={setTyped} />
      )}
      {matching.length > 0 ? (
        <Choices stacked options={matching} onChange={onChoose} />
      ) : (
        <Text variant="small" color="soft">
          {t('doctors.filter.none')}
        </Text>
      )}
    </>
  );
}

function Filter({ name, filters, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const query = useDoctorFilters();
  const options = OPTIONS[name](query.data ?? NOTHING, filters);
  const title = t(`doctors.filter.${name}`);
  const label = options.find(({ value }) => value === filters[name])?.label ?? title;

  function choose(value) {
    setOpen(false);
    onChange({ [name]: value });
  }

  return (
    <>
      {filters[name] ? (
        <Chip
          selected
          label={label}
          aria-label={t('doctors.filter.remove', { label })}
          endIcon={mdiClose}
          onPress={() => choose(undefined)}
        />
      ) : (
        <Chip label={title} endIcon={mdiChevronDown} onPress={() => setOpen(true)} />
      )}
      <Sheet open={isOpen} title={title} onClose={() => setOpen(false)}>
        {query.data ? (
          <OptionList options={options} onChoose={choose} />
        ) : (
          <NotLoaded query={query} cards={2} />
        )}
      </Sheet>
    </>
  );
}

export default function FilterBar(props) {
  return (
    <ChipStrip>
      {Object.keys(OPTIONS).map(name => (
        <Filter key={name} name={name} {...props} />
      ))}
    </ChipStrip>
  );
}
