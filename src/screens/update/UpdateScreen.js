import { mdiDownload, mdiPill } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useService } from '@api/service';
import Vignette from '@components/art/Vignette';
import EmergencyBanner from '@components/EmergencyBanner';
import SupportLink from '@components/SupportLink';
import { Button, ListRow, Outcome, RowGroup, Screen } from '@components/ui';
import { openOutside } from '@device/webPage';
import { showFailure } from '@services/navigation/toast';
import { useSession } from '@store/session';

export default function UpdateScreen({ navigation }) {
  const { t } = useTranslation();
  const hasRecord = useSession(({ account }) => Boolean(account?.hasProfile));
  const { androidAppUrl, iosAppUrl } = useService();
  const openStore = () =>
    openOutside(Platform.OS === 'ios' ? iosAppUrl : androidAppUrl).catch(showFailure);

  return (
    <Screen footer={<Button icon={mdiDownload} label={t('update.action')} onPress={openStore} />}>
      <EmergencyBanner />
      <Outcome
        picture={<Vignette of="update" />}
        title={t('update.title')}
        hint={t(hasRecord ? 'update.nothingLost' : 'update.why')}
        style={styles.outcome}
      />
      {hasRecord && (
        <RowGroup>
          <ListRow
            square
            icon={mdiPill}
            tone="leaf"
            title={t('update.prescriptions')}
            detail={t('update.prescriptionsDetail')}
            onPress={() => navigation.navigate('Prescriptions')}
          />
        </RowGroup>
      )}
      <SupportLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, justifyContent: 'center', paddingVertical: 0 },
});
