import { StyleSheet } from 'react-native';
import { GAPS } from '@theme';
import { Stack, Text } from './ui';

/** The large title of a page that asks one thing, and the reason for asking. */
export default function PageIntro({ title, text }) {
  return (
    <Stack gap="sm" style={styles.intro}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="small" color="soft">
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: GAPS.sm },
});
