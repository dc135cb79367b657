import { searchKey } from '@nogoya/rules';
import { plain, RowProblem } from './cells.js';

const hospitalKey = name =>
  searchKey(plain(name).replace(/\b(de|du|des|la|le|les|et) |\b[dl]['’]/g, ''))
    .replace('centrehospitalieruniversitaire', 'chu')
    .replace('centrehospitalierregional', 'chr')
    .replace('hopitalgeneral', 'hg');

// A spreadsheet drops the leading zeros of what looks like a number, and puts spaces in its thousands.
const licenceKey = licenceNo =>
  String(
    plain(licenceNo)
      .replace(/\s(?=\D|\d{3}(?!\d))/g, '')
      .replace(/^0+/, '')
      .match(/\d+|\p{L}+/gu),
  );

export const hospitalLabel = ({ name, city }) => `${name} (${city})`;
export const doctorLabel = ({ fullName, licenceNo }) => `${fullName} (${licenceNo})`;

const isSame = (one, other) => searchKey(one) === searchKey(other);

/** Stored rows, grouped by a key that is the same however their `field` was written. */
function registerOf(rows, field, keyOf) {
  const groups = new Map();
  function keep(row) {
    const key = keyOf(row[field]);
    groups.set(key, (groups.get(key) ?? new Map()).set(row.id, row));
  }
  rows.forEach(keep);
  return { keep, like: written => [...(groups.get(keyOf(written))?.values() ?? [])] };
}

/** The API lets staff store rows that are alike. Then only the exact spelling tells them apart. */
function oneOf(rows, field, written, labelOf) {
  if (rows.length < 2) return rows[0];
  const exact = rows.filter(row => plain(row[field]) === plain(written));
  if (exact.length === 1) return exact[0];
  throw new RowProblem(`"${written}" could be ${rows.map(labelOf).join(' or ')}`);
}

export function hospitalsAmong(rows) {
  const { keep, like } = registerOf(rows, 'name', hospitalKey);
  function find({ name, city }) {
    const named = like(name).filter(hospital => !city || isSame(hospital.city, city));
    if (named.some(hospital => !isSame(hospital.city, named[0].city)))
      throw new RowProblem(`several hospitals are named "${name}": add a "Ville" column`);
    return oneOf(named, 'name', name, hospitalLabel);
  }
  return { keep, find };
}

export function doctorsAmong(rows) {
  const { keep, like } = registerOf(rows, 'licenceNo', typed => searchKey(licenceKey(typed)));
  function find({ licenceNo, fullName = '' }) {
    const alike = like(licenceNo);
    const holders = alike.filter(doctor => licenceKey(doctor.licenceNo) === licenceKey(licenceNo));
    const namesake = alike.find(doctor => isSame(doctor.fullName, fullName));
    if (holders.length === 0 && namesake)
      throw new RowProblem(
        `${namesake.fullName} already has the licence number "${namesake.licenceNo}": write it so`,
      );
    return oneOf(holders, 'licenceNo', licenceNo, doctorLabel);
  }
  return { keep, find };
}
