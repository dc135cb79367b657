import Svg, { Path, Rect } from 'react-native-svg';
import { COLORS } from '@theme';

/** Nogoya's mark: a speech bubble that smiles, for the relief that the name means in Dioula. */
export default function Mark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={27} fill={COLORS.deep} />
      <Path
        d="M48 18a29 29 0 1 1-13.6 54.6l-12.2 4a2.4 2.4 0 0 1-3-3l3.7-12.1A29 29 0 0 1 48 18Z"
        fill={COLORS.inverse}
      />
      <Path d="M48 31v17m-8.5-8.5h17" stroke={COLORS.sun} strokeWidth={7} strokeLinecap="round" />
      <Path
        d="M35 57a17 17 0 0 0 26 0"
        fill="none"
        stroke={COLORS.deep}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
