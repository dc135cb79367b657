import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { GAPS } from '@theme';
import Card from './Card';
import Divider from './Divider';
import Text from './Text';

/** A card of ListRows with a line between them. */
export default function RowGroup({ title, divided = true, children }) {
  return (
    <Card style={styles.group}>
      {title ? (
        <Text variant="strong" role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {divided && index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: GAPS.xs },
  title: { marginTop: GAPS.md },
});
