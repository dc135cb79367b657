import { mdiFilePdfBox, mdiImageOutline } from '@mdi/js';
import { PDF } from '@nogoya/rules';
import { ScrollView, StyleSheet } from 'react-native';
import { formatFile } from '@i18n/formatFile';
import { GAPS } from '@theme';
import { IconDisc, Stack, Text } from './ui';

/** Stands on the dark stage for a file that has no picture to show. */
export default function FileCover({ file, children }) {
  return (
    <ScrollView contentContainerStyle={styles.cover}>
      <Stack gap="sm" center>
        <IconDisc
          icon={file.mimeType === PDF ? mdiFilePdfBox : mdiImageOutline}
          tone="onDark"
          size={104}
        />
        <Text variant="figure" color="inverse" center style={styles.title}>
          {file.title}
        </Text>
        <Text variant="small" color="stageSoft" center>
          {formatFile(file)}
        </Text>
      </Stack>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, justifyContent: 'center', gap: GAPS.xxl, padding: GAPS.lg },
  title: { maxWidth: '100%', marginTop: GAPS.sm },
});
