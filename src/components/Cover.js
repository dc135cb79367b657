import { use, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IsCovered } from '@hooks/useIsSeen';

/** Lays `by`, if given, over its children. They stay mounted, so nothing typed is lost. */
export default function Cover({ by, label, children }) {
  const isCovered = Boolean(by);
  const isCoveredToo = use(IsCovered);

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, isCovered && styles.covered]}
      >
        <IsCovered value={isCovered || isCoveredToo}>{children}</IsCovered>
      </View>
      {isCovered && (
        <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
          {by}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
