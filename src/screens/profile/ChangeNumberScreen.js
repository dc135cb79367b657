import { readBirthDate, readPhone } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { changePhone, requestPhoneCode } from '@api/account';
import { useProfile } from '@api/profile';
import BirthDateField from '@components/BirthDateField';
import CodeStep from '@components/CodeStep';
import FailureNotice from '@components/FailureNotice';
import PageIntro from '@components/PageIntro';
import PhoneField, { maskPhone } from '@components/PhoneField';
import { Button, FormField, Screen, TopBar } from '@components/ui';
import { useReadForm } from '@hooks/useReadForm';
import { showToast } from '@services/navigation/toast';

export default function ChangeNumberScreen({ navigation }) {
  const { t } = useTranslation();
  const { phone, phoneProven } = useProfile().data;
  const form = useReadForm(
    { phone: readPhone, birthDate: readBirthDate },
    { phone: phoneProven ? '' : maskPhone(phone), birthDate: '' },
  );
  const request = useMutation({
    mutationFn: requestPhoneCode,
    onSuccess: (sent, change) => navigation.navigate('NewNumberCode', { sent, change }),
  });

  return (
    <Screen
      head={<TopBar />}
      footer={
        <Button
          label={t('auth.sendCode')}
          busy={request.isPending}
          onPress={form.submit(request.mutate)}
        />
      }
    >
      <PageIntro
        title={t(phoneProven ? 'profile.number.change' : 'profile.number.prove')}
        text={t('profile.number.why')}
      />
      <FormField form={form} name="phone" as={PhoneField} />
      <FormField form={form} name="birthDate" as={BirthDateField} />
      <FailureNotice error={request.error} />
    </Screen>
  );
}

export function NewNumberCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { sent, change } = route.params;

  async function verify(code) {
    await changePhone({ ...change, code });
    showToast(t('profile.number.saved'));
    navigation.popTo('EditProfile');
  }

  return (
    <CodeStep
      sent={sent}
      verify={verify}
      resend={() => requestPhoneCode(change)}
      onBack={() => navigation.goBack()}
    />
  );
}
