import { badInput, readBirthDate, readPhone } from '@nogoya/rules';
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

const phoneUnchanged = badInput('phone_unchanged', {
  fr: 'C’est déjà votre numéro.',
  en: 'This is already your number.',
});

/** When it is offered just after setting up or signing in, it is given the `phone` and `birthDate`. */
export default function ChangeNumberScreen({ navigation, route: { params: offered } }) {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const { phone, phoneProven } = offered ?? profile;

  function readNewPhone(typed) {
    if (phoneProven && readPhone(typed) === phone) throw phoneUnchanged();
    return readPhone(typed);
  }
  const form = useReadForm(
    { phone: readNewPhone, birthDate: readBirthDate },
    { phone: phoneProven ? '' : maskPhone(phone), birthDate: offered?.birthDate ?? '' },
  );
  const request = useMutation({
    mutationFn: requestPhoneCode,
    onSuccess: (sent, change) => navigation.navigate('NewNumberCode', { sent, change }),
  });

  return (
    <Screen
      head={<TopBar />}
      footer={
        <>
          <Button
            label={t('auth.sendCode')}
            busy={request.isPending}
            onPress={form.submit(request.mutate)}
          />
          {offered && (
            <Button
              variant="link"
              label={t('auth.prove.skip')}
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      <PageIntro
        title={t(phoneProven ? 'profile.number.change' : 'profile.number.prove')}
        text={t(phoneProven ? 'profile.number.why' : 'auth.prove.why')}
      />
      <FormField form={form} name="phone" as={PhoneField} />
      {!offered && <FormField form={form} name="birthDate" as={BirthDateField} />}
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
    navigation.pop(2);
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
