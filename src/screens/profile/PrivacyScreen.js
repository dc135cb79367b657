import { mdiBugOutline, mdiCellphoneOff, mdiEyeOutline, mdiFileLockOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutOthers } from '@api/account';
import { explain } from '@api/ApiError';
import OfflineNotice from '@components/OfflineNotice';
import { ConfirmSheet, ListRow, RowGroup, Screen, ToggleRow, TopBar } from '@components/ui';
import { showToast } from '@services/navigation/toast';
import { savePreferences, usePreferences } from '@store/preferences';
import ExportRow from './ExportRow';

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const sendsCrashReports = usePreferences(preferences => preferences.sendsCrashReports === true);
  const signOutOthers = useSignOutOthers();
  const [isAsking, setAsking] = useState(false);

  function onSuccess() {
    setAsking(false);
    showToast(t('profile.others.done'));
  }

  return (
    <Screen head={<TopBar title={t('profile.privacy.title')} />}>
      <OfflineNotice />
      <RowGroup>
        <ListRow
          icon={mdiEyeOutline}
          title={t('profile.accessLog.title')}
          detail={t('profile.accessLog.summary')}
          onPress={() => navigation.navigate('AccessLog')}
        />
        <ExportRow />
        <ListRow
          icon={mdiCellphoneOff}
          title={t('profile.others.title')}
          detail={t('profile.others.summary')}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <RowGroup>
        <ToggleRow
          icon={mdiBugOutline}
          title={t('profile.crashReports.title')}
          detail={t('profile.crashReports.summary')}
          value={sendsCrashReports}
          onChange={value => savePreferences({ sendsCrashReports: value })}
        />
        <ListRow
          icon={mdiFileLockOutline}
          title={t('profile.notice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </RowGroup>
      <ConfirmSheet
        open={isAsking}
        title={t('profile.others.title')}
        text={t('profile.others.text')}
        error={signOutOthers.error && explain(signOutOthers.error)}
        variant="main"
        confirmLabel={t('profile.others.confirm')}
        busy={signOutOthers.isPending}
        onConfirm={() => signOutOthers.mutate(undefined, { onSuccess })}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
