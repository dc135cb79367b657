import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { GAPS } from '@theme';
import Card from './Card';
import Divider from './Divider';

/** A card of ListRows with a line between them. */
export default function RowGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: GAPS.xs },
});
