import { TONES } from '@theme';
import Disc from './Disc';
import Icon from './Icon';

export default function IconDisc({ icon, size = 40, tone = 'info', square }) {
  return (
    <Disc size={size} tone={tone} square={square}>
      <Icon path={icon} size={Math.round(size * 0.52)} color={TONES[tone].ink} />
    </Disc>
  );
}
