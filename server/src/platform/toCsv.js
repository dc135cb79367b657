import { stringify } from 'csv-stringify/sync';

/** For a spreadsheet, which must take no text for a formula. */
export const toCsv = (rows, columns, { isStart = true } = {}) =>
  stringify(rows, {
    columns,
    header: isStart,
    bom: isStart,
    quoted_string: true,
    escape_formulas: true,
    cast: {
      date: at => at.toISOString(),
      number: amount => ({ value: String(amount), escape_formulas: false }),
    },
  });
