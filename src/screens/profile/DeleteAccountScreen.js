import { mdiCalendarRemoveOutline, mdiDeleteOutline, mdiHospitalBuilding } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import OfflineNotice from '@components/OfflineNotice';
import { Button, ConfirmSheet, ListRow, RowGroup, Screen, TopBar } from '@components/ui';
import { deleteAccount } from '@services/session';
import { showToast } from '@services/navigation/toast';
import { useOnline } from '@store/connection';
import ExportRow from './ExportRow';

const CONSEQUENCES = [
  { key: 'removed', icon: mdiDeleteOutline, tone: 'danger' },
  { key: 'cancelled', icon: mdiCalendarRemoveOutline, tone: 'waiting' },
  { key: 'kept', icon: mdiHospitalBuilding, tone: 'info' },
];

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('profile.deletion.done')),
  });

  return (
    <Screen
      head={<TopBar title={t('profile.deletion.title')} />}
      isFooterIdle={!isOnline}
      footer={
        <Button
          variant="dangerTinted"
          label={t('profile.deletion.title')}
          disabled={!isOnline}
          onPress={() => setAsking(true)}
        />
      }
    >
      <OfflineNotice text={t('profile.needsNetwork')} />
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`profile.deletion.${key}.title`)}
            detail={t(`profile.deletion.${key}.text`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <ConfirmSheet
        open={isAsking}
        title={t('profile.deletion.sure')}
        text={t('profile.deletion.final')}
        error={deletion.error && explain(deletion.error)}
        confirmLabel={t('profile.deletion.confirm')}
        keepLabel={t('profile.deletion.keep')}
        busy={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
