import { cleanLine, searchKey } from '@nogoya/rules';
import { parse } from 'csv-parse/sync';
import { withoutTitle } from '../doctor.js';
import {
  contentOf,
  readDuration,
  readFee,
  readLanguages,
  readLicence,
  readModes,
  readSex,
  readSpecialty,
  readTime,
  readWeekdays,
  readYesNo,
  RowProblem,
} from './cells.js';

const DELIMITERS = [';', ',', '\t'];

const column = (headings, read = String) => ({ headings: headings.split(', '), read });
const optional = (...described) => ({ ...column(...described), isOptional: true });

const LICENCE = column(
  'N° ordre, N° d’ordre, No ordre, Numéro d’ordre, Ordre, Licence, Licence no',
  readLicence,
);

/** The columns of each kind of sheet. A file's kind is told by its header. */
const SHEETS = {
  doctors: {
    fullName: column(
      'Nom, Nom complet, Nom et prénoms, Nom de famille, Médecin, Name, Full name, Last name, Surname',
      withoutTitle,
    ),
    firstNames: optional('Prénoms, Prénom, First names, First name, Given names', withoutTitle),
    licenceNo: LICENCE,
    specialty: column('Spécialité, Specialty', readSpecialty),
    hospital: column('Hôpital, Établissement, Hospital'),
    feeXof: column('Tarif, Prix, Honoraires, Fee, Fee XOF', readFee),
    city: optional('Ville, City'),
    languages: optional('Langues, Languages', readLanguages),
    modes: optional('Modes, Mode', readModes),
    sex: optional('Sexe, Genre, Sex, Gender', readSex),
    bio: optional('Bio, Présentation'),
    active: optional('Actif, Active', readYesNo),
  },
  hours: {
    licenceNo: LICENCE,
    weekdays: column('Jour, Jours, Day, Days, Weekday', readWeekdays),
    fromMin: column('Début, Heure de début, Start, From', readTime),
    untilMin: column('Fin, Heure de fin, End, Until', readTime),
    durationMin: column('Durée, Duration, Duration min', readDuration),
  },
  hospitals: {
    name: column('Nom, Hôpital, Établissement, Name, Hospital'),
    city: column('Ville, City'),
    region: column('Région'),
    accredited: column('Agréé, Agrément, Accrédité, Accredited', readYesNo),
  },
};

function matchHeader(line, [kind, columns]) {
  const cells = line.map(cleanLine);
  const keys = cells.map(cell => searchKey(cell.replace(/\(.*\)/, '')));
  const placed = Object.entries(columns).map(([field, described]) => {
    const indexes = keys.flatMap((key, index) =>
      described.headings.some(heading => searchKey(heading) === key) ? index : [],
    );
    return {
      ...described,
      field,
      index: indexes[0],
      isDoubled: indexes.length > 1,
      heading: described.headings[0],
    };
  });
  const found = placed.filter(({ index }) => index !== undefined);
  const missing = placed.filter(({ index, isOptional }) => index === undefined && !isOptional);
  const ignored = cells.filter((cell, at) => cell && !found.some(({ index }) => index === at));
  return { kind, found, missing, ignored, width: cells.length };
}

const splitRows = (text, delimiter) =>
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    bom: true,
    trim: delimiter !== '\t',
    skip_records_with_error: true,
    on_skip({ records }) {
      throw new RowProblem(`row ${records + 1} has a stray quote (")`);
    },
  });

/** The line that looks most like a header, whatever title stands above it. */
function findHeader(text) {
  const candidates = text.split(/\r\n?|\n/, 30).flatMap(line =>
    DELIMITERS.flatMap(delimiter =>
      Object.entries(SHEETS).map(sheet => ({
        sheet,
        delimiter,
        ...matchHeader(line.split(delimiter), sheet),
      })),
    ),
  );
  return candidates.reduce((best, next) => (next.found.length > best.found.length ? next : best));
}

function readRow(line, { found, width }, delimiter) {
  // Two stray quotes make one valid cell of all that lies between them.
  if (line.some(cell => /[\r\n]/.test(cell) && cell.split(delimiter).length >= width))
    return {
      problems: ['a quote (") joins it to the next row: remove the quote or the line break'],
    };

  const cells = line.map(cleanLine);
  const values = {};
  const problems = cells.slice(width).some(Boolean) ? ['it has more cells than the header'] : [];
  for (const { field, index, heading, read, isOptional } of found) {
    try {
      const content = contentOf(cells[index]);
      const value = content ? read(content) : undefined;
      if (value !== undefined) values[field] = value;
      else if (!isOptional) throw new RowProblem('it is empty');
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      problems.push(`${heading}: ${error.message}`);
    }
  }
  return { values, problems };
}

/** Reads one CSV file into `{ kind, rows, ignored }`. A row is `{ number, values, problems }`. */
export function readSheet(text) {
  const likeliest = findHeader(text);
  if (likeliest.found.length < 2)
    throw new RowProblem('no header of hospitals, doctors or weekly hours was found');

  const rows = splitRows(text, likeliest.delimiter);
  const isHeader = cells =>
    matchHeader(cells, likeliest.sheet).found.length >= likeliest.found.length;
  const at = rows.findIndex(isHeader);
  const header = matchHeader(rows[at] ?? [], likeliest.sheet);
  const named = columns => columns.map(({ heading }) => `"${heading}"`).join(', ');
  const doubled = header.found.filter(({ isDoubled }) => isDoubled);
  if (header.missing.length > 0) throw new RowProblem(`the header lacks ${named(header.missing)}`);
  if (doubled.length > 0) throw new RowProblem(`two columns stand for ${named(doubled)}`);

  return {
    kind: header.kind,
    ignored: header.ignored,
    rows: rows.flatMap((cells, index) =>
      index > at && cells.some(cleanLine)
        ? { number: index + 1, ...readRow(cells, header, likeliest.delimiter) }
        : [],
    ),
  };
}
