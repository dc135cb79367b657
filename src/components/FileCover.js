import { ScrollView, StyleSheet } from 'react-native';
import { formatFile } from '@i18n/formatFile';
import { GAPS } from '@theme';
import FilePicture from './FilePicture';
import { Stack, Text } from './ui';

/** Stands on the dark stage for a file that is no photo to zoom into. */
export default function FileCover({ file }) {
  return (
    <ScrollView contentContainerStyle={styles.cover}>
      <Stack gap="sm" center>
        <FilePicture large file={file} style={styles.picture} />
        <Text variant="figure" color="inverse" center style={styles.title}>
          {file.title}
        </Text>
        <Text variant="small" color="stageSoft" center>
          {formatFile(file)}
        </Text>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, justifyContent: 'center', padding: GAPS.lg },
  picture: { width: 126, height: 176 },
  title: { maxWidth: '100%', marginTop: GAPS.sm },
});
