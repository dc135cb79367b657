import { mdiChevronDown, mdiClose } from '@mdi/js';
import { searchKey } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoctorFilters } from '@api/doctors';
import NotLoaded from '@components/NotLoaded';
import { Chip, ChipStrip, Choices, SearchField, Sheet, Text } from '@components/ui';
import { i18n } from '@i18n';
import { formatSpecialty } from '@i18n/format';
import { formatLanguages } from './words';

const SHORT_LIST = 8;

/** A hospital and a city that exclude each other are never both offered. */
const FILTERS = {
  specialty: { valuesIn: ({ specialties }) => specialties, labelOf: formatSpecialty },
  language: {
    valuesIn: ({ languages = [] }) => languages,
    labelOf: language => formatLanguages({ languages: [language] }),
  },
  sex: { valuesIn: () => ['F', 'M'], labelOf: sex => i18n.t(`doctors.sex.${sex}`) },
  city: {
    valuesIn: ({ hospitals }, { hospitalId }) =>
      hospitals.filter(({ id }) => !hospitalId || id === hospitalId).map(({ city }) => city),
    labelOf: city => city,
  },
  hospitalId: {
    valuesIn: ({ hospitals }, chosen) =>
      hospitals.filter(({ city }) => !chosen.city || city === chosen.city).map(({ id }) => id),
    labelOf: (hospitalId, known) => known?.hospitals.find(({ id }) => id === hospitalId)?.name,
  },
};

function OptionList({ name, known, filters, onChoose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { valuesIn, labelOf } = FILTERS[name];
  const values = [...new Set(valuesIn(known, filters))];
  const matching = values
    .map(value => ({ value, label: labelOf(value, known) }))
    .map(option => ({ ...option, key: searchKey(option.label) }))
    .filter(({ key }) => key.includes(searchKey(typed)))
    .sort((a, b) => (a.key < b.key ? -1 : 1));

  return (
    <>
      {values.length > SHORT_LIST && (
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

export default function FilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const [{ asked, isOpen = false }, setSheet] = useState({});
  const query = useDoctorFilters({ enabled: isOpen });
  const close = () => setSheet({ asked });

  function choose(value) {
    close();
    onChange({ ...filters, [asked]: value });
  }

  function chipFor([name, { labelOf }]) {
    const title = t(`doctors.filter.${name}`);
    const open = () => setSheet({ asked: name, isOpen: true });
    if (!filters[name])
      return <Chip key={name} label={title} endIcon={mdiChevronDown} onPress={open} />;
    const label = labelOf(filters[name], query.data) ?? title;
    return (
      <Chip
        key={name}
        selected
        label={label}
        aria-label={t('doctors.filter.remove', { label })}
        endIcon={mdiClose}
        onPress={() => onChange({ ...filters, [name]: undefined })}
      />
    );
  }

  return (
    <>
      <ChipStrip>{Object.entries(FILTERS).map(chipFor)}</ChipStrip>
      {asked && (
        <Sheet open={isOpen} title={t(`doctors.filter.${asked}`)} onClose={close}>
          {query.data ? (
            <OptionList name={asked} known={query.data} filters={filters} onChoose={choose} />
          ) : (
            <NotLoaded query={query} cards={2} />
          )}
        </Sheet>
      )}
    </>
  );
}
