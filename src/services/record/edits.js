import { badInput, isSamePerson, searchKey } from '@nogoya/rules';
import { addDependant, editDependant } from '@api/dependants';
import { editProfile, heldProfile } from '@api/profile';

const personIsHer = badInput('person_is_you', {
  fr: 'Ce nom et cette date sont les vôtres. Vous avez déjà votre fiche, sous « Moi ».',
  en: 'This name and date are your own. You already have your page, under "Me".',
});

const phrasesOf = notes => (notes ?? '').split(/\n|[,;.] /).filter(searchKey);

/** The other phone's allergies, and after them those that she has added here. */
function mergeNotes(before, hers, theirs) {
  const known = [before, theirs].flatMap(phrasesOf).map(searchKey);
  const added = phrasesOf(hers).filter(phrase => !known.includes(searchKey(phrase)));
  return [theirs, added.join(', ')].filter(Boolean).join('\n') || null;
}

// A copy saved by an older version lacks the newer fields.
const valueIn = (person, name) => person?.[name] ?? null;

function meet(before, values, current) {
  const merged = { ...values };
  for (const name of Object.keys(values)) {
    if (current[name] === valueIn(before, name)) continue;
    merged[name] =
      name === 'notes' ? mergeNotes(before?.notes, values.notes, current.notes) : current[name];
  }
  return { current: { ...before, ...current }, merged };
}

function editOf(before, values) {
  const edited = Object.keys(values).filter(name => values[name] !== valueIn(before, name));
  const pick = person => Object.fromEntries(edited.map(name => [name, valueIn(person, name)]));
  return { ...pick(values), was: pick(before) };
}

/**
 * Saves the `values` of a form that was opened on `before`, or adds a dependant when there is none.
 * Gives `{ saved }`. If the server holds something that she has not seen, nothing is saved: it gives
 * that `current` person, and the `merged` values for her to check.
 */
export async function savePerson({ isSelf, before, values }) {
  if (!before) {
    if (isSamePerson(values, heldProfile() ?? {})) throw personIsHer();
    const { wasKnown, ...person } = await addDependant(values);
    return wasKnown ? meet(before, values, person) : { saved: person };
  }
  try {
    const edit = editOf(before, values);
    await (isSelf ? editProfile(edit) : editDependant(before.id, edit));
    return { saved: { ...before, ...values } };
  } catch (error) {
    if (error.code !== 'changed_elsewhere') throw error;
    return meet(before, values, error.details.current);
  }
}
