import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FilePicture from '@components/FilePicture';
import { Text, Touchable } from '@components/ui';
import { formatFile, formatSize } from '@i18n/formatFile';
import { COLORS, CORNERS, GAPS } from '@theme';
import { fileOf, useActionProps, useIsInView } from './entry';
import { CancelRing, Progress, uploadOf } from './Upload';

export const PHOTO_WIDTH = 220;

const MOST_TILES = 4;
const TILE_HEIGHT = 88;
const SEAM = 3;

const heightAlone = ({ width = 4, height = 3 }) =>
  Math.round(Math.min(260, Math.max(132, (PHOTO_WIDTH * height) / width)));

function Tile({ entry, isAlone, hiddenCount, waits, onPress }) {
  const { t } = useTranslation();
  const file = fileOf(entry);
  const upload = uploadOf(entry);
  const height = isAlone ? heightAlone(file) : TILE_HEIGHT;

  return (
    <View style={styles.tile}>
      <Touchable
        label={
          hiddenCount
            ? t('chat.morePhotos', { count: hiddenCount })
            : `${file.title}, ${formatFile(file)}`
        }
        onPress={onPress}
        {...useActionProps(entry)}
      >
        <FilePicture file={file} large={isAlone} waits={waits} style={[styles.picture, { height }]}>
          {isAlone && (
            <View style={styles.pill}>
              <Text variant="captionStrong" color="inverse" maxFontSizeMultiplier={1.4}>
                {upload ? <Progress upload={upload} /> : formatSize(file.sizeBytes)}
              </Text>
            </View>
          )}
          {hiddenCount > 0 && (
            <View style={[StyleSheet.absoluteFill, styles.more]}>
              <Text variant="figure" color="inverse" center>
                {`+${hiddenCount}`}
              </Text>
            </View>
          )}
        </FilePicture>
      </Touchable>
      {upload && !hiddenCount && <CancelRing upload={upload} />}
    </View>
  );
}

/** One photo, or an album of those that were sent together. */
export default function Photos({ entries }) {
  const navigation = useNavigation();
  const { appointmentId } = entries[0].message ?? entries[0].unsent;
  const keys = entries.map(({ key }) => key);
  const waits = !useIsInView(entries[0]);
  const isCut = entries.length > MOST_TILES;

  return (
    <View style={styles.album}>
      {entries.slice(0, MOST_TILES).map((entry, index) => (
        <Tile
          key={entry.key}
          entry={entry}
          waits={waits}
          isAlone={entries.length === 1}
          hiddenCount={isCut && index === MOST_TILES - 1 ? entries.length - index : 0}
          onPress={() => navigation.navigate('Album', { appointmentId, keys, index })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  album: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SEAM,
    overflow: 'hidden',
    borderRadius: CORNERS.md,
  },
  tile: { flexGrow: 1, flexBasis: '40%' },
  picture: { width: '100%', borderRadius: 0 },
  more: { justifyContent: 'center', backgroundColor: COLORS.scrim },
  pill: {
    position: 'absolute',
    left: GAPS.sm,
    bottom: GAPS.sm,
    paddingHorizontal: GAPS.sm,
    paddingVertical: 2,
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.scrim,
  },
});
