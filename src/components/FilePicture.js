import { mdiFilePdfBox, mdiImageOutline } from '@mdi/js';
import { PDF } from '@nogoya/rules';
import { Image, StyleSheet, View } from 'react-native';
import { toUri } from '@device/files';
import { useThumbnail } from '@hooks/useThumbnail';
import { COLORS, CORNERS } from '@theme';
import { Icon } from './ui';

/** What is transparent in a picture is laid on white. */
export const groundOf = ({ mimeType }) => mimeType === 'image/png' && styles.paper;

/**
 * A picked file or a document: its picture or first page, or an icon for its kind, or `instead`.
 * `children` lie over it. While it `waits`, it uses no data.
 */
export default function FilePicture({ file, size = 48, large, waits, instead, style, children }) {
  const path = useThumbnail(file, large ? 'large' : 'small', { waits });
  if (!path && instead) return instead;
  const isPdf = file.mimeType === PDF;
  return (
    <View style={[styles.frame, { width: size, height: size }, isPdf && styles.page, style]}>
      {path ? (
        <Image
          aria-hidden
          source={{ uri: toUri(path) }}
          resizeMethod="resize"
          fadeDuration={0}
          style={[styles.picture, groundOf(file), isPdf && styles.fromTop]}
        />
      ) : (
        <Icon path={isPdf ? mdiFilePdfBox : mdiImageOutline} size={28} />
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
  page: { borderWidth: 1, borderRadius: CORNERS.sm, borderColor: COLORS.edge },
  picture: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '100%',
  },
  paper: { backgroundColor: COLORS.card },
  // A page's heading says more than its middle.
  fromTop: { height: 'auto', aspectRatio: 0.7 },
});
