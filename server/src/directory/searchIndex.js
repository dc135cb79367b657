/** Among more than this, it is quicker to read the listing in order until a page is full. */
const MAX_LENGTH = 256;
const SHELF_LETTERS = 3;

const NONE = new Map();

const shelfOf = word => word.slice(0, SHELF_LETTERS);

/** Each `[shelf, key]` that a doctor is filed under. A word's shelf is its first letters. */
const placesOf = ({ hospitalId, specialtyKey, cityKey, languageKeys, words }) => [
  ['hospitalId', hospitalId],
  ['specialtyKey', specialtyKey],
  ['cityKey', cityKey],
  ...languageKeys.map(key => ['languageKey', key]),
  ...words
    .split(' ')
    .slice(1)
    .map(word => [shelfOf(word), word]),
];

/** The listed doctors by each thing that they are searched by. A change touches only their keys. */
export function createSearchIndex() {
  const shelves = new Map();
  const shelf = name => shelves.get(name) ?? NONE;

  function* groupsFor({ term, specialties }) {
    for (const key of specialties) yield shelf('specialtyKey').get(key);
    if (!term) return;
    for (const [word, doctors] of shelf(shelfOf(term))) if (word.startsWith(term)) yield doctors;
  }

  function uniteFew(groups) {
    const all = new Set();
    for (const doctors of groups) {
      if (all.size + doctors?.size > MAX_LENGTH) return [];
      doctors?.forEach(doctor => all.add(doctor));
    }
    return [[...all]];
  }

  return {
    add(doctor) {
      for (const [name, key] of placesOf(doctor)) {
        if (!shelves.has(name)) shelves.set(name, new Map());
        if (!shelf(name).has(key)) shelf(name).set(key, new Set());
        shelf(name).get(key).add(doctor);
      }
    },

    remove(doctor) {
      for (const [name, key] of placesOf(doctor)) {
        const doctors = shelf(name).get(key);
        if (doctors?.delete(doctor) && doctors.size === 0) shelf(name).delete(key);
      }
    },

    hasWord: word => shelf(shelfOf(word)).has(word),

    /** `[key, doctor]` for each hospital, specialty or language, in the order of the keys. */
    oneForEach: name =>
      [...shelf(name).keys()].sort().map(key => [key, shelf(name).get(key).values().next().value]),

    /** The few doctors who may match a narrow search, in no order. Nothing for a broad one. */
    shortlistFor: ({ filters, parts }) =>
      [
        ...Object.entries(filters)
          .filter(([, key]) => key)
          .map(([name, key]) => [shelf(name).get(key)]),
        ...parts.filter(({ term }) => !term || term.length >= SHELF_LETTERS).map(groupsFor),
      ]
        .flatMap(uniteFew)
        .sort((a, b) => a.length - b.length)[0],
  };
}
