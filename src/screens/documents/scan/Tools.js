import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconDisc, Row, Text, Touchable } from '@components/ui';
import { GAPS } from '@theme';

/** Round buttons with their names. One that has `isOn` is a switch. */
export default function Tools({ tools }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.tools}>
      {tools.map(({ name, icon, isOn, onPress }) => (
        <Touchable
          key={name}
          role={isOn === undefined ? 'button' : 'switch'}
          aria-checked={isOn}
          onPress={onPress}
          style={styles.tool}
        >
          <IconDisc icon={icon} size={52} tone={isOn ? 'teal' : 'onDark'} />
          <Text variant="caption" color="inverse" maxFontSizeMultiplier={1.3}>
            {t(`documents.scan.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { justifyContent: 'space-evenly', gap: 0 },
  tool: { minWidth: 64, alignItems: 'center', gap: GAPS.xs },
});
