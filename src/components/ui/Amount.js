import { formatMoney } from '@nogoya/rules';
import Text from './Text';

/** An amount on one line. A negative one is a discount. */
export default function Amount({ xof, variant = 'strong', ...props }) {
  return (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit {...props}>
      {xof < 0 ? `− ${formatMoney(-xof)}` : formatMoney(xof)}
    </Text>
  );
}
