import sharp from 'sharp';

const RESULTS = [
  ['Hémoglobine', '12,4 g/dL', '12 à 16'],
  ['Leucocytes', '6 800 /mm³', '4 000 à 10 000'],
  ['Plaquettes', '254 000 /mm³', '150 000 à 400 000'],
  ['Glycémie à jeun', '0,92 g/L', '0,70 à 1,10'],
  ['Créatinine', '8 mg/L', '6 à 11'],
  ['Goutte épaisse', 'Négative', ''],
];

const row = (cells, index) =>
  cells
    .map((cell, column) => `<text x="${70 + column * 280}" y="${340 + index * 70}">${cell}</text>`)
    .join('');

/** A made-up sheet of blood results, as a JPEG. */
export const drawLabSheet = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="960" height="1200" font-family="sans-serif" font-size="26">
      <rect width="960" height="1200" fill="#fbfaf6" />
      <text x="70" y="130" font-size="40" font-weight="bold">Laboratoire d'analyses médicales</text>
      <text x="70" y="200">Patiente : Awa Traoré</text>
      <path d="M70 250h820" stroke="black" stroke-width="3" />
      ${RESULTS.map(row).join('')}
    </svg>`),
  )
    .jpeg()
    .toBuffer();
