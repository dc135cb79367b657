import { isDeepStrictEqual } from 'node:util';
import { MODES, Refusal, searchKey } from '@nogoya/rules';
import { addDoctors } from '../doctor.js';
import { changeDoctor } from '../manageDoctors.js';
import { addHospital, changeHospital } from '../manageHospitals.js';
import { replaceHours } from './calendars.js';
import { RowProblem } from './cells.js';
import { readSheet } from './sheets.js';

const NEW_DOCTOR = { languages: ['Français'], modes: MODES };

const hospitalKey = ({ name, city }) => `${searchKey(name)} ${searchKey(city)}`;
// A spreadsheet drops the leading zeros of what looks like a number.
const licenceKey = ({ licenceNo }) => searchKey(licenceNo).replace(/^0+/, '');

class Undo extends Error {}

async function loadTable({ db }, table, keyOf) {
  return new Map((await db.selectFrom(table).selectAll().execute()).map(row => [keyOf(row), row]));
}

/** Gives the function that adds or changes one row of `known`, and counts what it did. */
function saverOf(known, keyOf, counts, { add, change }) {
  const seenAt = new Map();
  return async (values, place) => {
    const key = keyOf(values);
    if (seenAt.has(key)) throw new RowProblem(`it repeats ${seenAt.get(key)}`);
    seenAt.set(key, place);

    const before = known.get(key);
    const after = await (before ? change(before, values) : add(values));
    const isSame =
      before && Object.keys(values).every(field => isDeepStrictEqual(before[field], after[field]));
    counts[!before ? 'added' : isSame ? 'unchanged' : 'changed']++;
    known.set(key, after);
  };
}

function findHospital(hospitals, name, city) {
  const prefix = `${searchKey(name)} `;
  const matches = [...hospitals].filter(([key]) =>
    city ? key === hospitalKey({ name, city }) : key.startsWith(prefix),
  );
  if (matches.length > 1)
    throw new RowProblem(`several hospitals are named "${name}": add a "Ville" column`);
  if (matches.length === 0)
    throw new RowProblem(`no hospital is named "${name}"${city ? ` in ${city}` : ''}`);
  return matches[0][1];
}

function collectHours(doctors, byDoctor, { licenceNo, weekdays, ...span }, place) {
  const doctorId = doctors.get(licenceKey({ licenceNo }))?.id;
  if (!doctorId) throw new RowProblem(`no doctor has the licence number "${licenceNo}"`);
  const { fromMin, durationMin } = span;
  const untilMin = span.untilMin || 24 * 60;
  if (untilMin - fromMin < durationMin)
    throw new RowProblem('it must end at least one slot after it starts');

  const spans = byDoctor.get(doctorId) ?? [];
  for (const weekday of weekdays) {
    const clash = spans.find(
      other => other.weekday === weekday && other.fromMin < untilMin && fromMin < other.untilMin,
    );
    if (clash) throw new RowProblem(`it overlaps ${clash.place}`);
    spans.push({ doctorId, weekday, fromMin, untilMin, durationMin, place });
  }
  byDoctor.set(doctorId, spans);
}

async function applySheets(tx, sheets, outcome) {
  async function eachRow(kind, apply) {
    for (const { name, rows } of sheets.filter(sheet => sheet.kind === kind)) {
      for (const { number, values, problems } of rows) {
        const place = `${name}, row ${number}`;
        try {
          if (problems.length > 0) throw new RowProblem(problems.join('; '));
          await apply(values, place);
        } catch (error) {
          if (!(error instanceof RowProblem || error instanceof Refusal)) throw error;
          outcome.problems.push(`${place}: ${error.messageIn?.('en') ?? error.message}`);
        }
      }
    }
  }

  const hospitals = await loadTable(tx, 'hospitals', hospitalKey);
  const doctors = await loadTable(tx, 'doctors', licenceKey);
  const saveHospital = saverOf(hospitals, hospitalKey, outcome.hospitals, {
    add: values => addHospital(tx, values),
    change: ({ id }, { region, accredited }) => changeHospital(tx, id, { region, accredited }),
  });
  const saveDoctor = saverOf(doctors, licenceKey, outcome.doctors, {
    add: async values => (await addDoctors(tx, [{ ...NEW_DOCTOR, ...values }]))[0],
    change: ({ id, licenceNo }, values) => changeDoctor(tx, id, { ...values, licenceNo }),
  });
  const hours = new Map();

  await eachRow('hospitals', saveHospital);
  await eachRow('doctors', ({ hospital, city, ...values }, place) =>
    saveDoctor({ ...values, hospitalId: findHospital(hospitals, hospital, city).id }, place),
  );
  await eachRow('hours', (values, place) => collectHours(doctors, hours, values, place));
  if (outcome.problems.length === 0)
    outcome.slots = await replaceHours(
      tx,
      [...hours.values()].flat().map(({ place, ...span }) => span),
    );
}

/**
 * Loads CSV `files`, each `{ name, text }`, and gives what changed and the `problems`. With any
 * problem, or as a dry run, it changes nothing.
 */
export async function importRoster(ctx, files, { isDryRun = false } = {}) {
  const counts = () => ({ added: 0, changed: 0, unchanged: 0 });
  const outcome = { problems: [], ignored: [], hospitals: counts(), doctors: counts() };
  const sheets = files.flatMap(({ name, text }) => {
    try {
      const sheet = readSheet(text);
      outcome.ignored.push(
        ...sheet.ignored.map(heading => `${name}: the column "${heading}" is not used`),
      );
      return { name, ...sheet };
    } catch (error) {
      outcome.problems.push(`${name}: ${error.message}`);
      return [];
    }
  });

  await ctx
    .transaction(async tx => {
      await applySheets(tx, sheets, outcome);
      if (isDryRun || outcome.problems.length > 0) throw new Undo();
    })
    .catch(error => {
      if (!(error instanceof Undo)) throw error;
    });
  return outcome;
}
