import { printToFileAsync } from 'expo-print';

const A4_POINTS = { width: 595, height: 842 };
// Android takes its margins from the page's own style, and iOS from these.
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

/** Lays a page out as an A4 PDF in the cache folder, and gives the file's address. */
export const printToPdf = async html =>
  (await printToFileAsync({ html, margins, ...A4_POINTS })).uri;
