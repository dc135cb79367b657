import { mdiArrowLeft } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAPS } from '@theme';
import IconButton from './IconButton';
import { Row } from './Stack';
import Text from './Text';

/** A screen's head: Back, the `title` or other `children`, and an `end`. A tab's is `large`, with no Back. */
export default function TopBar({ title, end, large, dark, onBack, back, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="xs" style={[styles.bar, large && styles.large]}>
      {!large && (
        <IconButton
          icon={mdiArrowLeft}
          variant={dark ? 'plainOnDark' : 'plain'}
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
          {...back}
        />
      )}
      {children ?? (
        <Row spread grow>
          {title ? (
            <Text
              variant={large ? 'title' : 'heading'}
              color={dark ? 'inverse' : 'text'}
              role="heading"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
          ) : (
            <View />
          )}
          {end}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingLeft: GAPS.xs, paddingRight: GAPS.lg, paddingVertical: GAPS.xs },
  large: { paddingLeft: GAPS.lg },
  title: { maxWidth: '100%' },
});
