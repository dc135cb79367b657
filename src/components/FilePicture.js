import { mdiFilePdfBox, mdiImageOutline } from '@mdi/js';
import { PDF } from '@nogoya/rules';
import { Image, StyleSheet, View } from 'react-native';
import { toUri } from '@device/files';
import { useThumbnail } from '@hooks/useThumbnail';
import { COLORS, CORNERS } from '@theme';
import { Icon } from './ui';

/** A picked file or a document: its picture, or an icon for its kind. `children` lie over it. */
export default function FilePicture({ file, size = 48, resizeMode = 'cover', style, children }) {
  const path = useThumbnail(file);
  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      {path ? (
        <Image
          aria-hidden
          source={{ uri: toUri(path) }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon path={file.mimeType === PDF ? mdiFilePdfBox : mdiImageOutline} size={28} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNERS.md,
    backgroundColor: COLORS.tint,
  },
});
