import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, CORNERS, GAPS } from '@theme';
import FilePicture from './FilePicture';
import { Row, Touchable } from './ui';

const SIZE = 44;
const STEP = SIZE + 6 + GAPS.xs;

/** Small pictures on the dark stage, of which one is `chosen`. `children` follow the last. */
export default function PictureStrip({ files, chosen, labelOf, onChoose, tall, children }) {
  const strip = useRef(null);
  useEffect(() => strip.current.scrollTo({ x: Math.max(0, chosen - 2) * STEP }), [chosen]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      <Row role="tablist" gap="xs">
        {files.map((file, index) => (
          <Touchable
            key={index}
            role="tab"
            label={labelOf(index)}
            aria-selected={index === chosen}
            onPress={() => onChoose(index)}
            style={[styles.choice, index === chosen && styles.chosen]}
          >
            <FilePicture file={file} size={SIZE} style={[styles.picture, tall && styles.tall]} />
          </Touchable>
        ))}
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAPS.xs },
  choice: { padding: 1, borderRadius: CORNERS.md, borderWidth: 2, borderColor: COLORS.clear },
  chosen: { borderColor: COLORS.accent },
  picture: { borderRadius: CORNERS.sm },
  tall: { height: 58 },
});
