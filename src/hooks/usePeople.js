import { useTranslation } from 'react-i18next';
import { useDependants } from '@api/dependants';

/** The patient and their dependants, as the options of a choice. */
export function usePeople() {
  const { t } = useTranslation();
  const dependants = useDependants().data ?? [];
  return [
    { value: 'self', label: t('record.me') },
    ...dependants.map(({ id, fullName }) => ({ value: id, label: fullName })),
  ];
}
