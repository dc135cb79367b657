import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { COLORS, TONES } from '@theme';

const STROKE = { fill: 'none', strokeWidth: 5, strokeLinecap: 'round', strokeLinejoin: 'round' };
const WHITE = { ...STROKE, stroke: COLORS.card };

/** Each has its tone, and is drawn with that tone's `ink`, `paper` and faint `lines`. */
const DRAWINGS = {
  calendar: [
    'teal',
    ({ ink, paper, lines }) => (
      <G>
        <Rect x={42} y={32} width={72} height={64} rx={10} {...paper} />
        <Path d="M42 50v-8a10 10 0 0 1 10-10h52a10 10 0 0 1 10 10v8Z" fill={ink} />
        <Path d="M60 25v13m36-13v13" {...STROKE} stroke={COLORS.sun} />
        <Path d="M56 64h6m13 0h6m13 0h6M56 80h6m13 0h6" {...lines} strokeWidth={7} />
        <Circle cx={112} cy={90} r={16} fill={COLORS.sun} />
        <Path d="M112 83v14m-7-7h14" {...WHITE} strokeWidth={4} />
      </G>
    ),
  ],
  clock: [
    'sky',
    ({ ink, paper, lines }) => (
      <G>
        <Circle cx={80} cy={60} r={31} {...paper} />
        <Path d="M80 36v2m24 22h-2M80 84v-2M56 60h2" {...lines} />
        <Path d="M80 46v15l11 7" {...STROKE} stroke={ink} />
        <Path d="M112 31a43 43 0 0 0-75 31m-7-9 7 10 9-8" {...STROKE} stroke={COLORS.sun} />
      </G>
    ),
  ],
  folder: [
    'sun',
    ({ ink, paper, lines }) => (
      <G>
        <Path d="M42 90V40a7 7 0 0 1 7-7h18l8 8h36a7 7 0 0 1 7 7v42Z" fill={ink} />
        <Rect x={56} y={24} width={48} height={56} rx={6} {...paper} />
        <Path d="M67 37h26M67 47h16" {...lines} />
        <Rect x={40} y={56} width={80} height={41} rx={8} fill={COLORS.sun} />
        <Path d="M80 88 69 77a7 7 0 0 1 11-9 7 7 0 0 1 11 9Z" fill={COLORS.card} />
      </G>
    ),
  ],
  prescription: [
    'leaf',
    ({ ink, paper, lines }) => (
      <G>
        <Rect x={48} y={22} width={60} height={76} rx={9} {...paper} />
        <Path d="M62 40h18" {...STROKE} stroke={ink} />
        <Path d="M62 56h32M62 68h32M62 80h16" {...lines} />
        <Path d="m100 96 19-19" {...STROKE} stroke={COLORS.sun} strokeWidth={20} />
        <Path d="m102 79-9 10a10 10 0 0 0 14 14l10-9Z" fill={ink} />
      </G>
    ),
  ],
  conversation: [
    'plum',
    ({ ink, paper, lines }) => (
      <G>
        <Path
          d="M46 28h44a10 10 0 0 1 10 10v18a10 10 0 0 1-10 10H52L36 76V38a10 10 0 0 1 10-10Z"
          {...paper}
        />
        <Path d="M50 41h36M50 52h20" {...lines} />
        <Path
          d="M78 56h36a10 10 0 0 1 10 10v32l-14-8H78a10 10 0 0 1-10-10V66a10 10 0 0 1 10-10Z"
          fill={ink}
        />
        <Path d="M84 73h1m11 0h1m11 0h1" {...STROKE} stroke={COLORS.sun} strokeWidth={7} />
      </G>
    ),
  ],
  letter: [
    'sky',
    ({ ink, paper }) => (
      <G>
        <Path d="m124 28-76 28 58 30Z" {...paper} />
        <Path d="M124 28 70 67l4 24 9-17Z" fill={ink} />
        <Path d="M58 80 42 94m6-22-10 8m26 14-6 6" {...STROKE} stroke={COLORS.sun} />
      </G>
    ),
  ],
  family: [
    'rose',
    ({ ink, paper }) => (
      <G>
        <Path d="M42 96V52l38-30 38 30v44Z" {...paper} />
        <Circle cx={70} cy={55} r={9} fill={ink} />
        <Path d="M54 95V83a16 16 0 0 1 32 0v12Z" fill={ink} />
        <Circle cx={96} cy={68} r={7} fill={COLORS.sun} />
        <Path d="M84 94.5V89a12 12 0 0 1 24 0v5.5Z" fill={COLORS.sun} />
      </G>
    ),
  ],
  shield: [
    'leaf',
    ({ ink, paper }) => (
      <G>
        <Path d="m80 20 33 12v26c0 21-14 35-33 43-19-8-33-22-33-43V32Z" {...paper} />
        <Path d="M71 56v-7a9 9 0 0 1 18 0v7" {...STROKE} stroke={ink} />
        <Rect x={64} y={54} width={32} height={24} rx={6} fill={COLORS.sun} />
        <Path d="M80 63v6" {...WHITE} />
      </G>
    ),
  ],
  search: [
    'plum',
    ({ paper, lines }) => (
      <G>
        <Path d="m96 76 18 18" {...STROKE} stroke={COLORS.sun} strokeWidth={13} />
        <Circle cx={74} cy={54} r={29} {...paper} strokeWidth={6} />
        <Path d="M57 54a17 17 0 0 1 17-17" {...lines} />
      </G>
    ),
  ],
  update: [
    'teal',
    ({ ink, paper, lines }) => (
      <G>
        <Rect x={55} y={16} width={50} height={88} rx={11} {...paper} />
        <Path d="M80 36v28m-12-11 12 12 12-12" {...STROKE} stroke={ink} strokeWidth={6} />
        <Path d="M67 84h26" {...lines} />
        <Path d="M67 84h15" {...STROKE} stroke={ink} />
        <Path
          d="M112 18q2 15 17 17-15 2-17 17-2-15-17-17 15-2 17-17ZM40 66q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9Z"
          fill={COLORS.sun}
        />
      </G>
    ),
  ],
  mast: [
    'sun',
    ({ ink, paper }) => (
      <G>
        <Path d="m80 46 18 54H62Zm-9 28h18M66 88h28" {...paper} />
        <Circle cx={80} cy={42} r={7} fill={ink} />
        <Path d="M65 54a19 19 0 0 1 0-24m30 0a19 19 0 0 1 0 24" {...STROKE} stroke={COLORS.sun} />
        <Path d="M54 62a33 33 0 0 1 0-40m52 0a33 33 0 0 1 0 40" {...WHITE} />
      </G>
    ),
  ],
};

/** The picture of an empty state. */
export default function Vignette({ of }) {
  const [tone, draw] = DRAWINGS[of];
  const { ground } = TONES[tone];
  const ink = COLORS[TONES[tone].ink];
  const paper = { ...STROKE, fill: COLORS.card, stroke: ink, strokeWidth: 3 };

  return (
    <Svg width={160} height={120} viewBox="0 0 160 120" aria-hidden>
      <Circle cx={80} cy={60} r={59} fill={ground} />
      {draw({ ink, paper, lines: { ...STROKE, stroke: ground } })}
    </Svg>
  );
}
