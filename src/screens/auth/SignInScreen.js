import { readEmail, readPhone } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestCode } from '@api/signIn';
import FailureNotice from '@components/FailureNotice';
import OfflineNotice from '@components/OfflineNotice';
import PageIntro from '@components/PageIntro';
import PhoneField from '@components/PhoneField';
import { Button, Field, FormField, Screen, TopBar } from '@components/ui';
import { useReadForm } from '@hooks/useReadForm';
import UnsafePhoneNotice from './UnsafePhoneNotice';

function EmailField(props) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('auth.email.label')}
      placeholder={t('auth.email.example')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const CHANNELS = {
  phone: { read: readPhone, Control: PhoneField, other: 'email' },
  email: { read: readEmail, Control: EmailField, other: 'phone' },
};

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { channel, numberToProve } = route.params;
  const { read, Control, other } = CHANNELS[channel];
  const form = useReadForm({ to: read }, { to: '' });
  const request = useMutation({
    mutationFn: requestCode,
    onSuccess: sent =>
      navigation.isFocused() && navigation.navigate('Code', { ...sent, numberToProve }),
  });
  const submit = form.submit(({ to }) => request.isPending || request.mutate(to));

  return (
    <Screen
      head={<TopBar />}
      footer={<Button label={t('auth.sendCode')} busy={request.isPending} onPress={submit} />}
    >
      <PageIntro title={t(`auth.${channel}.title`)} text={t(`auth.${channel}.why`)} />
      <FormField
        form={form}
        name="to"
        as={Control}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {request.error ? (
        <FailureNotice error={request.error} />
      ) : (
        <OfflineNotice text={t('auth.offline')} />
      )}
      <Button
        variant="link"
        label={t(`auth.${other}.instead`)}
        onPress={() => navigation.replace('SignIn', { channel: other })}
        style={styles.link}
      />
      <UnsafePhoneNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
