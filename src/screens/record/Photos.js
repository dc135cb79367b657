import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useRemaining } from '@api/documents';
import FilePicture from '@components/FilePicture';
import { Row, Text, Touchable } from '@components/ui';
import PhotoViewer from '@screens/documents/PhotoViewer';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';

const GAP = 6;
const MARGINS = 4 * GAPS.lg + 2;

const labelOf = (t, photos) => index =>
  t('chat.preview.position', { number: index + 1, total: photos.length });

/** A visit's photos on one line, whose last tile counts those that do not fit. */
export default function Photos({ photos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const room = Math.min(useWindowDimensions().width, SIZES.column) - MARGINS + GAP;
  const places = Math.floor(room / (SIZES.control + GAP));
  const size = room / places - GAP;
  const shown = photos.slice(0, photos.length > places ? places - 1 : places);
  const count = photos.length - shown.length;
  const open = index => () => navigation.navigate('RecordPhotos', { photos, index });

  return (
    <Row style={styles.photos}>
      {shown.map((photo, index) => (
        <Touchable key={photo.id} label={labelOf(t, photos)(index)} onPress={open(index)}>
          <FilePicture file={photo} size={size} />
        </Touchable>
      ))}
      {count > 0 && (
        <Touchable
          label={t('record.morePhotos', { count })}
          onPress={open(shown.length)}
          style={[styles.more, { width: size, height: size }]}
        >
          <Text variant="smallStrong" color="deep" maxFontSizeMultiplier={1.4}>{`+${count}`}</Text>
        </Touchable>
      )}
    </Row>
  );
}

export function PhotosScreen({ navigation, route }) {
  const { t } = useTranslation();
  const photos = useRemaining(route.params.photos);
  const isEmpty = photos.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);
  if (isEmpty) return null;

  const chosen = Math.min(route.params.index, photos.length - 1);
  const onChoose = index => navigation.setParams({ index });
  return (
    <PhotoViewer
      file={photos[chosen]}
      detail={photos.length > 1 && labelOf(t, photos)(chosen)}
      series={{ files: photos, chosen, labelOf: labelOf(t, photos), onChoose }}
    />
  );
}

const styles = StyleSheet.create({
  photos: { gap: GAP, marginVertical: GAPS.xs },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.md,
    backgroundColor: COLORS.tint,
  },
});
