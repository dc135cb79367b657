import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, Stack, TopBar } from '@components/ui';

/** The light page that comes before a call and after it. */
export default function CallPage({ title, footer, children }) {
  const { t } = useTranslation();
  return (
    <Screen head={<TopBar title={title ?? t('call.title')} />} footer={footer}>
      <Stack gap="md" style={styles.middle}>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
