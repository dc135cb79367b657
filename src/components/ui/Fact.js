import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import Text from './Text';

/** A label and its value on one line, or on two when they do not fit. */
export default function Fact({ label, value, children }) {
  return (
    <Row spread>
      <Text variant="small" color="soft" style={styles.part}>
        {label}
      </Text>
      {children ?? (
        <Text variant="smallStrong" style={styles.part}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  part: { maxWidth: '100%' },
});
