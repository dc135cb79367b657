import {
  dayFirst,
  readBirthDate,
  readChoice,
  readFullName,
  readNotes,
  readWeight,
} from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { formatDecimal } from '@i18n/format';
import { savePerson } from '@services/record/edits';
import { useReadForm } from './useReadForm';

export const PERSON_READERS = {
  fullName: readFullName,
  birthDate: readBirthDate,
  sex: readChoice,
  weightKg: readWeight,
  notes: readNotes,
};

export const personDefaults = person => ({
  fullName: person?.fullName ?? '',
  birthDate: person ? dayFirst(person.birthDate) : '',
  sex: person?.sex ?? null,
  weightKg: person?.weightKg ? formatDecimal(person.weightKg) : '',
  notes: person?.notes ?? '',
});

/**
 * The form that edits `person`, or with none adds a dependant. When the server knows better, the form
 * turns to that newer copy, with what she typed merged in, and `hasMet` is true.
 */
export function usePersonForm(person, { isSelf, onSaved }) {
  const [opened] = useState(person);
  const [before, setBefore] = useState(person);
  const form = useReadForm(PERSON_READERS, personDefaults(person));
  const save = useMutation({ mutationFn: values => savePerson({ isSelf, before, values }) });

  function turnTo(current, values) {
    setBefore(current);
    form.reset(personDefaults(values), { keepDefaultValues: true });
  }
  const onSuccess = ({ saved, current, merged }) =>
    saved ? onSaved(saved) : turnTo(current, merged);

  return {
    form,
    before,
    hasMet: before !== opened,
    error: save.error,
    isSaving: save.isPending,
    submit: form.submit(values => save.mutate(values, { onSuccess })),
    startAgain: () => turnTo(opened, opened),
  };
}
