import { mdiCellphone } from '@mdi/js';
import { formatAddress } from '@nogoya/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useSaveProfile } from '@api/profile';
import FailureNotice from '@components/FailureNotice';
import OfflineNotice from '@components/OfflineNotice';
import PersonFields, { PERSON_READERS, personDefaults } from '@components/PersonFields';
import { Button, ConfirmSheet, ListRow, RowGroup, Screen, TopBar } from '@components/ui';
import { useReadForm } from '@hooks/useReadForm';
import { showToast } from '@services/navigation/toast';

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const save = useSaveProfile();
  const form = useReadForm(PERSON_READERS, personDefaults(profile));
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(form.formState.isDirty && !save.isSuccess, ({ data }) =>
    setLeaving(data.action),
  );
  useEffect(() => {
    if (!save.isSuccess) return;
    showToast(t('profile.edit.saved'));
    navigation.goBack();
  }, [save.isSuccess, navigation, t]);

  return (
    <Screen
      head={<TopBar title={t('profile.edit.title')} />}
      footer={
        <>
          <FailureNotice error={save.error} />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={form.submit(values => save.mutate({ ...values, phone: profile.phone }))}
          />
        </>
      }
    >
      <OfflineNotice text={t('profile.needsNetwork')} />
      <PersonFields form={form} isSelf />
      <RowGroup>
        <ListRow
          icon={mdiCellphone}
          title={t(profile.phoneProven ? 'profile.number.change' : 'profile.number.prove')}
          detail={formatAddress(profile.phone)}
          onPress={() => navigation.navigate('ChangeNumber')}
        />
      </RowGroup>
      <ConfirmSheet
        open={Boolean(leaving)}
        title={t('profile.edit.leaveTitle')}
        confirmLabel={t('profile.edit.leave')}
        keepLabel={t('profile.edit.stay')}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    </Screen>
  );
}
