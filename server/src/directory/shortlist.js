/** Among more than this, it is quicker to read the listing in order until a page is full. */
const MAX_LENGTH = 256;

const indexes = new WeakMap();

const trigramsOf = word =>
  Array.from({ length: word.length - 2 }, (_, start) => word.slice(start, start + 3));

/** A doctor has every key of each search that finds them. */
const keysOf = ({ hospitalId, specialtyKey, cityKey }, words) =>
  [hospitalId, specialtyKey, cityKey, ...words.flatMap(trigramsOf)].filter(Boolean);

function indexOf(doctors) {
  const index = new Map();
  for (const doctor of doctors) {
    for (const key of new Set(keysOf(doctor, doctor.searchText.split(' ')))) {
      if (!index.has(key)) index.set(key, []);
      if (index.get(key).length <= MAX_LENGTH) index.get(key).push(doctor);
    }
  }
  return index;
}

/** The few listed doctors who may match a narrow search, in no order. Nothing for a broad one. */
export function shortlistFor(doctors, search) {
  if (!indexes.has(doctors)) indexes.set(doctors, indexOf(doctors));
  return keysOf(search, search.terms)
    .map(key => indexes.get(doctors).get(key) ?? [])
    .filter(({ length }) => length <= MAX_LENGTH)
    .sort((a, b) => a.length - b.length)[0];
}
