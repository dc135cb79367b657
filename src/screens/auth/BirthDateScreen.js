import { readBirthDate } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import BirthDateField from '@components/BirthDateField';
import FailureNotice from '@components/FailureNotice';
import PageIntro from '@components/PageIntro';
import SupportLink from '@components/SupportLink';
import { Button, FormField, Notice, Screen, Stack, TopBar } from '@components/ui';
import { useReadForm } from '@hooks/useReadForm';
import { signIn } from '@services/session/signIn';

export default function BirthDateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useReadForm({ birthDate: readBirthDate }, { birthDate: '' });
  const entry = useMutation({
    mutationFn: answers =>
      signIn(answers).catch(error => {
        if (error.code !== 'pin_required') throw error;
        Keyboard.dismiss();
        navigation.navigate('Pin', { answers, resetAt: error.details.resetAt });
      }),
  });
  const submit = form.submit(
    ({ birthDate }) => entry.isPending || entry.mutate({ ...route.params, birthDate }),
  );
  const action =
    entry.error?.code === 'sign_in_code_lapsed'
      ? { label: t('auth.birthDate.newCode'), onPress: () => navigation.pop(2) }
      : { label: t('auth.birthDate.submit'), onPress: submit };

  return (
    <Screen head={<TopBar />} footer={<Button busy={entry.isPending} {...action} />}>
      <PageIntro title={t('auth.birthDate.title')} text={t('auth.birthDate.why')} />
      <FormField
        form={form}
        name="birthDate"
        as={BirthDateField}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FailureNotice error={entry.error} />
      <Stack grow />
      <Notice text={t('auth.birthDate.notMine')} />
      <SupportLink />
    </Screen>
  );
}
