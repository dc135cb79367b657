import { encode } from 'uqr';

// Readers need four blank modules round the code.
const QUIET_ZONE = 4;

/** A QR code as the `viewBox` and the `path` of an SVG, for the screen and the PDF alike. */
export function drawQr(text) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { viewBox: `0 0 ${size} ${size}`, path: squares.join('') };
}
