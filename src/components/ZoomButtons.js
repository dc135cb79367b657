import { mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeepClear } from '@hooks/useKeepClear';
import { COLORS, GAPS } from '@theme';
import { IconButton, Row } from './ui';

/** For whoever cannot pinch. They lie in the corner of their parent. */
export default function ZoomButtons({ zoomBy }) {
  const { t } = useTranslation();
  const button = (icon, name, factor) => (
    <IconButton
      icon={icon}
      variant="onDark"
      label={t(`documents.viewer.${name}`)}
      onPress={() => zoomBy(factor)}
      style={styles.button}
    />
  );
  return (
    <Row ref={useKeepClear()} collapsable={false} gap="sm" style={styles.buttons}>
      {button(mdiMagnifyMinusOutline, 'zoomOut', 1 / 2)}
      {button(mdiMagnifyPlusOutline, 'zoomIn', 2)}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: GAPS.lg, bottom: GAPS.sm },
  button: { borderWidth: 1, borderColor: COLORS.glass, backgroundColor: COLORS.text },
});
