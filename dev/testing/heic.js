// No HEVC encoder comes with Node, so a HEIC is laid out from two flat 512 × 512 tiles, which were
// made with: ffmpeg -f lavfi -i color=red:s=512x512 -frames:v 1 -c:v libx265 -x265-params info=0:wpp=0
const TILE = 512;
const hex = text => Buffer.from(text, 'hex');
const PARAMETER_SETS = [
  '40010c01ffff01600000030090000003000003005a959809',
  '42010101600000030090000003000003005aa004020080596566924caf016808000003000800000300c840',
  '4401c171a112',
].map(hex);
const RED = hex(
  `2801af58f9947ff7823fee0605d555dda08bad9cd3046f019a119238${'000003'.repeat(18)}0031a0`,
);
const BLUE = hex(
  `2801af58f9947ffb82eafe9f69ea8776822eb6734c11bc06684648e0${'000003'.repeat(18)}00c680`,
);

const bigEndian =
  length =>
  (...numbers) =>
    hex(numbers.map(number => number.toString(16).padStart(length * 2, '0')).join(''));
const [u8, u16, u32] = [1, 2, 4].map(bigEndian);
const joined = parts => Buffer.concat(parts.flat(2).map(part => Buffer.from(part)));
const box = (type, ...parts) => joined([u32(8 + joined(parts).length), type, ...parts]);
const fullBox = (type, ...parts) => box(type, u32(0), ...parts);

/**
 * A HEIC as an iPhone writes it: a grid of tiles, stored sideways, with a quarter turn to apply.
 * Upright it is `width` × `height` and blue, with a red top left corner.
 */
export function makeHeic({ width = 1024, height = 1536, icc } = {}) {
  const [columns, rows] = [height, width].map(side => Math.ceil(side / TILE));
  const tiles = Array.from({ length: rows * columns }, (_, index) => {
    const picture = index === (rows - 1) * columns ? RED : BLUE;
    return joined([u32(picture.length), picture]);
  });
  const items = [joined([u8(0, 0, rows - 1, columns - 1), u16(height, width)]), ...tiles];
  const tileIds = tiles.map((_, index) => index + 2);

  const properties = box(
    'ipco',
    box(
      'hvcC',
      hex('0101600000009000000000005af000fcfdf8f800000f03'),
      PARAMETER_SETS.map(set => [u8(0x80 | (set[0] >> 1)), u16(1, set.length), set]),
    ),
    fullBox('ispe', u32(TILE, TILE)),
    fullBox('ispe', u32(height, width)),
    box('irot', u8(3)),
    icc ? box('colr', 'prof', icc) : [],
  );
  const place = start => (item, index) => [
    u16(index + 1, 0, 1),
    u32(start + joined(items.slice(0, index)).length, item.length),
  ];
  const describe = (item, index) =>
    box('infe', u8(2, 0, 0, index ? 1 : 0), u16(index + 1, 0), index ? 'hvc1\0' : 'grid\0');
  const header = start =>
    joined([
      box('ftyp', 'heic', u32(0), 'mif1heic'),
      fullBox(
        'meta',
        fullBox('hdlr', u32(0), 'pict', u32(0, 0, 0), u8(0)),
        fullBox('pitm', u16(1)),
        fullBox('iloc', u8(0x44, 0), u16(items.length), items.map(place(start))),
        fullBox('iinf', u16(items.length), items.map(describe)),
        fullBox('iref', box('dimg', u16(1, tileIds.length, ...tileIds))),
        box(
          'iprp',
          properties,
          fullBox(
            'ipma',
            u32(items.length),
            u16(1),
            icc ? u8(3, 3, 5, 0x84) : u8(2, 3, 0x84),
            tileIds.map(id => [u16(id), u8(2, 0x81, 2)]),
          ),
        ),
      ),
    ]);

  return joined([header(header(0).length + 8), box('mdat', items)]);
}
