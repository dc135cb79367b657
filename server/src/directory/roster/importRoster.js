import { MODES, Refusal } from '@nogoya/rules';
import { addDoctors } from '../doctor.js';
import { changeDoctor } from '../manageDoctors.js';
import { addHospital, changeHospital } from '../manageHospitals.js';
import { findOverlap, holdsASlot, replaceHours, weeklyHoursOf } from './calendars.js';
import { joinNames, RowProblem, writeHours } from './cells.js';
import { doctorLabel, doctorsAmong, hospitalLabel, hospitalsAmong } from './matching.js';
import { readSheet } from './sheets.js';

const NEW_DOCTOR = { languages: ['Français'], modes: MODES };

class Undo extends Error {}

const loadTable = ({ db }, table) => db.selectFrom(table).selectAll().execute();

/** Lists how `after` differs from `before` in these fields, and says whether it does. */
function noteChange(outcome, label, fields, before, after) {
  const differences = fields.flatMap(field => {
    const [was, is] = [before, after].map(row => JSON.stringify(row[field]));
    return was === is ? [] : `${field} from ${was} to ${is}`;
  });
  if (differences.length > 0) outcome.changes.push(`Changed ${label}: ${differences.join('; ')}`);
  return differences.length > 0;
}

/** Gives the function that adds or changes one row of `known`, and notes what it did. */
function saverOf(known, outcome, kind, { labelOf, add, change }) {
  const seenAt = new Map();
  return async (values, place) => {
    const before = known.find(values);
    if (seenAt.has(before?.id)) throw new RowProblem(`it repeats ${seenAt.get(before.id)}`);
    const after = await (before ? change(before, values) : add(values));
    seenAt.set(after.id, place);
    known.keep(after);

    if (!before) outcome.changes.push(`Added ${labelOf(after)}`);
    const fields = Object.keys(values).filter(field => !field.endsWith('Id'));
    const isChanged = before && noteChange(outcome, labelOf(before), fields, before, after);
    outcome[kind][!before ? 'added' : isChanged ? 'changed' : 'unchanged']++;
  };
}

function collectHours(doctors, byDoctor, { licenceNo, weekdays, ...hours }, place) {
  const doctor = doctors.find({ licenceNo });
  if (!doctor) throw new RowProblem(`no doctor has the licence number "${licenceNo}"`);
  if (hours.fromMin === 0 && hours.untilMin === 0)
    throw new RowProblem('it could mean all day or no hours: write 0h to 24h, or remove it');
  const span = { ...hours, doctorId: doctor.id, untilMin: hours.untilMin || 24 * 60, place };
  if (!holdsASlot(span)) throw new RowProblem('it must end at least one slot after it starts');

  const spans = byDoctor.get(doctor) ?? [];
  for (const weekday of weekdays) {
    const clash = findOverlap(spans, { ...span, weekday });
    if (clash) throw new RowProblem(`it overlaps ${clash.place}`);
    spans.push({ ...span, weekday });
  }
  byDoctor.set(doctor, spans);
}

async function saveHours(tx, byDoctor, outcome) {
  for (const [doctor, spans] of byDoctor) {
    const stored = await weeklyHoursOf(tx, doctor.id);
    const [before, after] = [stored, spans].map(week => ({ hours: writeHours(week) }));
    noteChange(outcome, doctorLabel(doctor), ['hours'], before, after);
  }
  outcome.slots = await replaceHours(
    tx,
    [...byDoctor.values()].flat().map(({ place, ...span }) => span),
  );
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

  const storedHospitals = await loadTable(tx, 'hospitals');
  const labels = new Map(storedHospitals.map(row => [row.id, hospitalLabel(row)]));
  const hospitals = hospitalsAmong(storedHospitals);
  const doctors = doctorsAmong(
    (await loadTable(tx, 'doctors')).map(row => ({ ...row, hospital: labels.get(row.hospitalId) })),
  );
  const saveHospital = saverOf(hospitals, outcome, 'hospitals', {
    labelOf: hospitalLabel,
    add: values => addHospital(tx, values),
    change: ({ id }, { region, accredited }) => changeHospital(tx, id, { region, accredited }),
  });
  const saveDoctor = saverOf(doctors, outcome, 'doctors', {
    labelOf: doctorLabel,
    async add({ hospital, ...values }) {
      const [doctor] = await addDoctors(tx, [{ ...NEW_DOCTOR, ...values }]);
      return { ...doctor, hospital };
    },
    async change({ id, licenceNo }, { hospital, ...values }) {
      return { ...(await changeDoctor(tx, id, { ...values, licenceNo })), hospital };
    },
  });
  const hours = new Map();

  await eachRow('hospitals', saveHospital);
  await eachRow('doctors', ({ hospital: name, city, firstNames, ...values }, place) => {
    const hospital = hospitals.find({ name, city });
    if (!hospital)
      throw new RowProblem(`no hospital is named "${name}"${city ? ` in ${city}` : ''}`);
    const fullName = joinNames(firstNames, values.fullName);
    return saveDoctor(
      { ...values, fullName, hospitalId: hospital.id, hospital: hospitalLabel(hospital) },
      place,
    );
  });
  await eachRow('hours', (values, place) => collectHours(doctors, hours, values, place));
  if (outcome.problems.length === 0) await saveHours(tx, hours, outcome);
}

/**
 * Loads CSV `files`, each `{ name, text }`, and gives what changed and the `problems`. With any
 * problem, or as a dry run, it changes nothing.
 */
export async function importRoster(ctx, files, { isDryRun = false } = {}) {
  const counts = () => ({ added: 0, changed: 0, unchanged: 0 });
  const outcome = {
    problems: [],
    ignored: [],
    changes: [],
    hospitals: counts(),
    doctors: counts(),
  };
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
