import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '@theme';

/** `path` comes from @mdi/js. An icon is decoration: its meaning is in a label beside it. */
export default function Icon({ path, size = 22, color = 'deep' }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={COLORS[color]} />
      </Svg>
    </View>
  );
}
