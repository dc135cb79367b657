import { mdiCellphone } from '@mdi/js';
import { formatAddress } from '@nogoya/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@api/profile';
import FailureNotice from '@components/FailureNotice';
import OfflineNotice from '@components/OfflineNotice';
import PersonFields, { WeightField } from '@components/PersonFields';
import { Button, ConfirmSheet, ListRow, Notice, RowGroup, Screen, TopBar } from '@components/ui';
import { usePersonForm } from '@hooks/usePersonForm';
import { showToast } from '@services/navigation/toast';

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const [isSaved, setSaved] = useState(false);
  const { form, before, hasMet, error, isSaving, submit } = usePersonForm(profile, {
    isSelf: true,
    onSaved: () => setSaved(true),
  });
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (!isSaved) return;
    showToast(t('profile.edit.saved'));
    navigation.goBack();
  }, [isSaved, navigation, t]);

  return (
    <Screen
      head={<TopBar title={t('profile.edit.title')} />}
      footer={
        <>
          {hasMet && !error && <Notice role="alert" text={t('family.changedElsewhere')} />}
          <FailureNotice error={error} />
          <Button label={t('common.save')} busy={isSaving} onPress={submit} />
        </>
      }
    >
      <OfflineNotice text={t('profile.needsNetwork')} />
      <PersonFields form={form} isSelf>
        <WeightField form={form} person={before} />
      </PersonFields>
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
