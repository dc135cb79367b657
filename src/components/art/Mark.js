import Svg, { Path, Rect } from 'react-native-svg';
import mark from '@assets/mark.json';
import { COLORS } from '@theme';

/** Nogoya's mark: a speech bubble that smiles, for the relief that the name means in Dioula. */
export default function Mark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={27} fill={COLORS.deep} />
      <Path d={mark.bubble} fill={COLORS.inverse} />
      <Path d={mark.cross} fill={COLORS.sun} />
      <Path d={mark.smile} fill={COLORS.deep} />
    </Svg>
  );
}
