// Faces for the made-up doctors alone. A real doctor has a photo from staff, or initials.
import sharp from 'sharp';

const SKINS = ['#7A4A2B', '#5E3620', '#8C5A36', '#6B3F26', '#4F2D1B', '#9A6641', '#734428'];
const GROUNDS = ['#FFE6C4', '#D3EFF5', '#FBDDE6', '#DCEFD5', '#E7DFF7', '#D9E6FB', '#F6E9D7'];
const CLOTHS = ['#0B7285', '#E07A22', '#9B2350', '#2F7D4F', '#553699', '#1F4C9B'];
const [BLACK, GREY, GOLD, WHITE] = ['#1F1A1C', '#C5C9CC', '#F6B73C', '#FFFFFF'];

const shape = (d, fill, more = '') => `<path d="${d}" fill="${fill}" ${more}/>`;
const line = (d, colour, width) =>
  shape(d, 'none', `stroke="${colour}" stroke-width="${width}" stroke-linecap="round"`);
const dot = (x, y, r, fill) => `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const mirrored = half => `${half}<g transform="matrix(-1 0 0 1 100 0)">${half}</g>`;

const hairline = hair => shape('M30 46C26 14 74 14 70 46C68 36 62 30 50 30S32 36 30 46', hair);

/** Each gives what lies behind the head, and what lies over it. */
const HAIR = {
  F: [
    hair => [dot(50, 15, 10, hair), hairline(hair)],
    (hair, cloth) => [
      shape('M52 18C56 4 74 4 72 16C80 16 80 28 68 28Z', cloth),
      shape('M29 45C18 8 82 8 71 45C66 36 60 33 50 33S34 36 29 45', cloth) +
        line('M31 33C40 24 54 21 68 25M36 23C44 18 52 17 60 18', GOLD, 1.6),
    ],
    hair => [dot(50, 38, 29, hair), hairline(hair)],
    hair => [
      mirrored(line('M33 30C23 42 24 60 23 74M35 34C28 46 29 62 28 78M37 50L33 76', hair, 4.4)),
      mirrored(shape('M51 20C34 18 27 32 29 48C34 40 46 36 51 27', hair)),
    ],
    hair => [
      shape('M25 68C18 6 82 6 75 68Q50 74 25 68', hair),
      shape('M29 48C24 12 76 12 71 48C68 42 63 37 60 30C52 38 38 38 29 48', hair),
    ],
    (hair, cloth) => [
      dot(50, 24, 19, hair),
      hairline(hair) + line('M30.5 36C35 19 65 19 69.5 36', cloth, 4.5),
    ],
  ],
  M: [
    hair => ['', hairline(hair)],
    hair => ['', shape('M30 46L29 26Q29 17 40 17H60Q71 17 71 26L70 46L66 32H34Z', hair)],
    () => ['', ''],
    (hair, cloth) => [
      '',
      shape('M30 36L32 19Q50 12 68 19L70 36Q50 29 30 36', cloth) +
        line('M33 28Q50 22 67 28', GOLD, 1.4),
    ],
    hair => [dot(50, 35, 22, hair), hairline(hair)],
  ],
};

const BEARDS = [
  () => '',
  hair =>
    shape('M31 50C31 80 69 80 69 50C66 58 62 59 59 55.5Q50 52 41 55.5C38 59 34 58 31 50', hair),
  hair => line('M43 56.3Q50 54 57 56.3', hair, 2) + shape('M45 66H55Q55 71 50 71T45 66', hair),
];

const GLASSES =
  mirrored(
    shape('M35.5 41H47V46Q47 50 41.5 50T35.5 46Z', 'none', `stroke="${BLACK}" stroke-width="1.3"`),
  ) + line('M47 43H53', BLACK, 1.3);

const body = (skin, cloth) =>
  shape('M10 100C10 82 28 78 41 74H59C72 78 90 82 90 100Z', WHITE) +
  shape('M39 75L50 102L61 75Z', cloth) +
  shape('M42 62V75L50 84L58 75V62Z', skin) +
  shape('M42 64V71Q50 77 58 71V64Z', BLACK, 'opacity=".22"') +
  mirrored(line('M39 75L35 86L40 88L46 100', '#D5DEE2', 1)) +
  line('M38 75C29 80 29 86 30 91M62 75C70 79 71 88 69 97', '#44535B', 1.8) +
  dot(30, 93, 3.6, '#8FA0A8');

const face = (skin, isLaughing) =>
  mirrored(dot(30.5, 48, 3.8, skin)) +
  shape('M31 42C31 15 69 15 69 42C70 60 61 70 50 70S30 60 31 42', skin) +
  mirrored(
    shape('M38 45Q41.5 41.3 45 45Q41.5 48 38 45', WHITE) +
      dot(41.7, 44.8, 1.8, BLACK) +
      line(`M37.5 39.5Q41 ${isLaughing ? 36.5 : 37.8} 45 39`, BLACK, 1.4),
  ) +
  shape('M46 52Q50 55.5 54 52Q50 53.5 46 52', BLACK, 'opacity=".55"');

const smile = isLaughing =>
  shape(`M42 57.5Q50 59 58 57.5Q50 ${isLaughing ? 71 : 67} 42 57.5`, '#8E3F3A') +
  shape(`M43.5 58.4Q50 59.6 56.5 58.4Q50 ${isLaughing ? 66 : 63.5} 43.5 58.4`, WHITE);

/** A PNG of the `n`th woman or man. The lists' lengths differ, so that no two are alike. */
export function drawPortrait(sex, n) {
  const of = (list, shift = 0) => list[(n + shift) % list.length];
  const isMan = sex === 'M';
  const [skin, cloth] = [of(SKINS, isMan ? 3 : 0), of(CLOTHS, Math.floor(n / 6))];
  const hair = n % 5 === 0 && n > 0 ? GREY : BLACK;
  const [behind, over] = of(HAIR[sex])(hair, cloth);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="2 2 96 96">
    ${shape('M0 0H100V100H0Z', of(GROUNDS, Math.floor(n / 7) + (isMan ? 1 : 0)))}
    ${behind}${body(skin, cloth)}${face(skin, n % 2)}
    ${isMan ? of(BEARDS)(hair) : mirrored(dot(29.5, 54, 1.8 + (n % 3) * 0.6, GOLD))}
    ${smile(n % 2)}${over}${n % 4 === (isMan ? 1 : 2) ? GLASSES : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}
