import { initialsOf } from '@nogoya/rules';
import Disc from './Disc';
import Text from './Text';

export default function Avatar({ name, size = 48 }) {
  const fitted = { fontSize: Math.round(size * 0.35), lineHeight: Math.round(size * 0.5) };
  return (
    <Disc size={size} tone="info">
      <Text variant="figure" color="deep" maxFontSizeMultiplier={1} style={fitted}>
        {initialsOf(name)}
      </Text>
    </Disc>
  );
}
