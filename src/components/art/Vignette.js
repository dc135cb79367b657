import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { COLORS } from '@theme';

const PAPER = { fill: COLORS.card, stroke: COLORS.deep, strokeWidth: 3, strokeLinejoin: 'round' };
const LINES = { fill: 'none', stroke: COLORS.mist, strokeWidth: 5, strokeLinecap: 'round' };

const DRAWINGS = {
  calendar: (
    <G>
      <Rect x={42} y={32} width={72} height={64} rx={10} {...PAPER} />
      <Path d="M42 50v-8a10 10 0 0 1 10-10h52a10 10 0 0 1 10 10v8Z" fill={COLORS.deep} />
      <Path d="M60 25v13m36-13v13" {...LINES} stroke={COLORS.accent} />
      <Path d="M56 64h6m13 0h6m13 0h6M56 80h6m13 0h6" {...LINES} strokeWidth={7} />
    </G>
  ),
  folder: (
    <G>
      <Path d="M40 90V40a7 7 0 0 1 7-7h18l8 8h36a7 7 0 0 1 7 7v42Z" fill={COLORS.accent} />
      <Rect x={54} y={24} width={48} height={56} rx={6} {...PAPER} />
      <Path d="M65 37h26M65 47h16" {...LINES} />
      <Rect x={38} y={56} width={80} height={41} rx={8} fill={COLORS.deep} />
    </G>
  ),
  prescription: (
    <G>
      <Rect x={48} y={22} width={60} height={76} rx={9} {...PAPER} />
      <Path d="M62 40h18" {...LINES} stroke={COLORS.deep} />
      <Path d="M62 56h32M62 68h32M62 80h16" {...LINES} />
    </G>
  ),
};

/** The picture of an empty state: 'calendar', 'folder' or 'prescription'. */
export default function Vignette({ of }) {
  return (
    <Svg width={160} height={120} viewBox="0 0 160 120" aria-hidden>
      <Circle cx={80} cy={60} r={59} fill={COLORS.tint} />
      {DRAWINGS[of]}
      <Circle cx={112} cy={90} r={17} fill={COLORS.sun} stroke={COLORS.card} strokeWidth={3} />
      <Path d="M112 83v14m-7-7h14" {...LINES} stroke={COLORS.card} strokeWidth={4} />
    </Svg>
  );
}
