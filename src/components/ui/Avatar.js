import { initialsOf } from '@nogoya/rules';
import { TONES } from '@theme';
import Disc from './Disc';
import Text from './Text';

export default function Avatar({ name, size = 48, tone = 'info', square }) {
  const fitted = { fontSize: Math.round(size * 0.35), lineHeight: Math.round(size * 0.5) };
  return (
    <Disc size={size} tone={tone} square={square}>
      <Text variant="figure" color={TONES[tone].ink} maxFontSizeMultiplier={1} style={fitted}>
        {initialsOf(name)}
      </Text>
    </Disc>
  );
}
