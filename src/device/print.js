import { printToFileAsync } from 'expo-print';

const A4_POINTS = { width: 595, height: 842 };

/** Lays a page out as an A4 PDF in the cache folder, and gives the file's address. */
export const printToPdf = async html => (await printToFileAsync({ html, ...A4_POINTS })).uri;
