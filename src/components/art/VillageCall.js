import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { COLORS } from '@theme';

const SKIN = '#8A5234';
const SKIN_SHADE = '#74422A';
const THATCH = '#D9822B';
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function Doctor() {
  return (
    <G>
      <Path d="M126 160c0-27 10-42 34-46 24 4 34 19 34 46Z" fill={COLORS.card} />
      <Path d="M149 117h22l-11 30Z" fill={COLORS.action} />
      <Path d="M153 100h14v17l-7 8-7-8Z" fill={SKIN_SHADE} />
      <Circle cx={160} cy={58} r={11} fill={COLORS.text} />
      <Circle cx={160} cy={81} r={19} fill={COLORS.text} />
      <Path d="M145 87c0-9 6-14 15-14s15 5 15 14c0 12-6 20-15 20s-15-8-15-20Z" fill={SKIN} />
      <Path d="M148 66c7-5 17-5 24 0" stroke={COLORS.sun} strokeWidth={4} {...LINE} />
      <Circle cx={154} cy={88} r={1.7} fill={COLORS.text} />
      <Circle cx={166} cy={88} r={1.7} fill={COLORS.text} />
      <Path d="M154.5 96h11a5.6 5.6 0 0 1-11 0Z" fill={COLORS.card} />
      <Path
        d="M149 118c-5 5-7 12-6 20m28-20c4 4 6 9 6 15m-4 10c-2-13 10-13 8 0"
        stroke={COLORS.deep}
        strokeWidth={2}
        {...LINE}
      />
      <Circle cx={143.5} cy={141} r={3.5} fill={COLORS.sun} />
    </G>
  );
}

/** A doctor on a phone that stands between a village and a town. */
export default function VillageCall() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 190" aria-hidden>
      <Path d="M8 184a152 176 0 0 1 304 0Z" fill={COLORS.tint} />
      <Circle cx={250} cy={62} r={20} fill={COLORS.sun} />
      <Path d="M226 184v-76h24v18h20v-12h22v70Z" fill={COLORS.mist} />
      <Path d="M236 184v-42h46v42Z" fill={COLORS.accent} />
      <Path d="M259 150v14m-7-7h14" stroke={COLORS.card} strokeWidth={4.5} {...LINE} />
      <Path d="M41 184c5-26 4-52-1-78" stroke={COLORS.deep} strokeWidth={4} {...LINE} />
      <Path
        d="M40 106c-9-12-23-11-31 1 11-3 21-3 31-1Zm0 0c0-15-9-24-22-23 9 6 16 14 22 23Zm0 0c2-15 13-23 26-20-10 5-19 11-26 20Zm0 0c11-10 25-6 31 7-10-5-20-7-31-7Z"
        fill={COLORS.action}
      />
      <Rect x={58} y={156} width={42} height={28} fill={COLORS.mist} />
      <Path d="M51 158l28-30 28 30Z" fill={THATCH} />
      <Path d="M73 184v-12a6 6 0 0 1 12 0v12Z" fill={COLORS.deep} />
      <Rect x={112} y={22} width={96} height={162} rx={16} fill={COLORS.deep} />
      <Rect x={118} y={28} width={84} height={132} rx={11} fill={COLORS.mist} />
      <Doctor />
      <Circle cx={142} cy={172} r={5.5} fill={COLORS.accent} />
      <Circle cx={160} cy={172} r={5.5} fill={COLORS.accent} />
      <Circle cx={178} cy={172} r={5.5} fill={COLORS.sun} />
      <Path
        d="M68 38h42a10 10 0 0 1 10 10v24H68a10 10 0 0 1-10-10V48a10 10 0 0 1 10-10Z"
        fill={COLORS.card}
        stroke={COLORS.mist}
        strokeWidth={1.5}
      />
      <Path d="M70 50h38M70 60h24" stroke={COLORS.accent} strokeWidth={4} {...LINE} />
      <Path d="M6 185h308" stroke={COLORS.mist} strokeWidth={3} {...LINE} />
    </Svg>
  );
}
