import { StyleSheet } from 'react-native';
import { GAPS } from '@theme';
import IconDisc from './IconDisc';
import { Stack } from './Stack';
import Text from './Text';

/** An empty, failed or finished state: a `picture` or an `icon`, what happened, and what to do next. */
export default function Outcome({ picture, icon, tone, title, hint, children, style }) {
  return (
    <Stack gap="lg" style={[styles.outcome, style]}>
      <Stack center>{picture ?? <IconDisc icon={icon} tone={tone} size={96} />}</Stack>
      <Stack gap="sm">
        <Text variant="figure" center role="heading">
          {title}
        </Text>
        {hint ? (
          <Text variant="small" color="soft" center>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingVertical: GAPS.xxl },
});
