import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { rememberDocument } from '@api/documents';
import FilePicture from '@components/FilePicture';
import { Stack, Text, Touchable } from '@components/ui';
import { formatFile } from '@i18n/formatFile';
import { GAPS } from '@theme';
import { fileOf, useActionProps, useIsInView } from './entry';
import { CancelRing, Progress, uploadOf } from './Upload';

const PAGE = { width: 52, height: 68 };

/** A PDF in its bubble: its first page, its title and its length. */
export default function DocumentTile({ entry, ink }) {
  const navigation = useNavigation();
  const file = fileOf(entry);
  const upload = uploadOf(entry);

  function open() {
    if (!file.id) return navigation.navigate('UnsentFile', { itemId: entry.unsent.id });
    rememberDocument(file);
    navigation.navigate('Document', { documentId: file.id });
  }

  return (
    <View style={styles.frame}>
      <Touchable
        label={`${file.title}, ${formatFile(file)}`}
        onPress={open}
        style={styles.tile}
        {...useActionProps(entry)}
      >
        <FilePicture file={file} waits={!useIsInView(entry)} style={PAGE} />
        <Stack style={styles.words}>
          <Text variant="smallStrong" color={ink}>
            {file.title}
          </Text>
          <Text variant="caption" color={ink}>
            {upload ? <Progress upload={upload} /> : formatFile(file)}
          </Text>
        </Stack>
      </Touchable>
      {upload && <CancelRing upload={upload} style={PAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { margin: 2 },
  tile: { flexDirection: 'row', gap: GAPS.md, paddingRight: GAPS.sm },
  words: { flexShrink: 1, minWidth: 132, paddingTop: GAPS.sm, paddingBottom: GAPS.xl },
});
