import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, Stack, TopBar } from '@components/ui';
import { shrinkCall } from '@services/call/current';
import CallStatusBar from './CallStatusBar';

/** The light page that comes before a call and after it. */
export default function CallPage({ head, footer, children }) {
  const { t } = useTranslation();
  const close = { icon: mdiClose, label: t('common.close'), onPress: shrinkCall };
  return (
    <Screen head={head ?? <TopBar title={t('call.title')} back={close} />} footer={footer}>
      <CallStatusBar barStyle="dark-content" />
      <Stack gap="md" style={styles.middle}>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
