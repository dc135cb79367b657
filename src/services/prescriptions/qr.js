import { create } from 'qrcode';

// Readers need four blank modules round the code.
const QUIET_ZONE = 4;

/** A QR code as the `viewBox` and the `path` of an SVG, for the screen and the PDF alike. */
export function drawQr(text) {
  const { modules } = create(text, { errorCorrectionLevel: 'M' });
  const { size } = modules;
  let path = '';
  modules.data.forEach((isDark, index) => {
    if (isDark)
      path += `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z`;
  });
  const side = size + 2 * QUIET_ZONE;
  return { viewBox: `0 0 ${side} ${side}`, path };
}
