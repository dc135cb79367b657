import { Stack } from './Stack';
import Text from './Text';

/** A control with its label above, and below it either its error or its hint. */
export default function Labelled({ label, hint, error, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      {label ? (
        <Text variant="label" color="soft">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="note" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="note" color="soft">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
