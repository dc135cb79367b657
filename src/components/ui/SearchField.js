import { mdiClose, mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAPS } from '@theme';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, value, onChange }) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon={mdiClose}
      label={t('common.clearSearch')}
      onPress={() => onChange('')}
      style={styles.clear}
    />
  );

  return (
    <Field
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      maxLength={100}
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon path={mdiMagnify} color="soft" />}
      after={value ? clear : null}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -GAPS.md },
});
