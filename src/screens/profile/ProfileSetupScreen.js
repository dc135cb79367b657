import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiCheckCircle } from '@mdi/js';
import { readConsent, readPhone } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createProfile, useProfileMadeElsewhere } from '@api/profile';
import FailureNotice from '@components/FailureNotice';
import PageIntro from '@components/PageIntro';
import PersonFields from '@components/PersonFields';
import PhoneField, { maskPhone } from '@components/PhoneField';
import {
  Button,
  FormField,
  Icon,
  Labelled,
  Notice,
  Screen,
  Text,
  TopBar,
  Touchable,
} from '@components/ui';
import { CONSENT_VERSION } from '@config/consent';
import { PERSON_READERS, personDefaults } from '@hooks/usePersonForm';
import { useReadForm } from '@hooks/useReadForm';
import { openScreen } from '@services/navigation/navigator';
import { signOut } from '@services/session';
import { useSession } from '@store/session';
import { GAPS, SIZES } from '@theme';
import EmailAccountQuestion from './EmailAccountQuestion';

function Consent({ value, error, onChange }) {
  const { t } = useTranslation();
  return (
    <Labelled error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.consent}
      >
        <Icon
          path={value ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
          size={26}
          color={error ? 'danger' : 'action'}
        />
        <Text variant="note" grow>
          {t('profile.setup.consent')}
        </Text>
      </Touchable>
    </Labelled>
  );
}

export default function ProfileSetupScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { provenPhone, numberToProve } = useSession(session => session.account) ?? {};
  const save = useMutation({
    mutationFn: createProfile,
    onSuccess: (nothing, { phone, birthDate }) =>
      provenPhone || openScreen('ChangeNumber', { phone, birthDate }),
  });
  const [isNewcomer, setNewcomer] = useState(!provenPhone);
  useProfileMadeElsewhere();
  const form = useReadForm(
    { ...PERSON_READERS, phone: readPhone, consent: readConsent },
    { ...personDefaults(), phone: maskPhone(provenPhone ?? numberToProve ?? ''), consent: false },
  );
  const submit = form.submit(({ consent, weightKg, notes, ...profile }) =>
    save.mutate({
      ...profile,
      // A blank must not erase what another phone may have saved meanwhile.
      notes: notes ?? undefined,
      language: i18n.language,
      consentVersion: CONSENT_VERSION,
    }),
  );
  const proven = { readOnly: true, after: <Icon path={mdiCheckCircle} size={20} color="good" /> };
  if (!isNewcomer)
    return <EmailAccountQuestion phone={provenPhone} onNone={() => setNewcomer(true)} />;

  return (
    <Screen
      head={<TopBar onBack={provenPhone ? () => setNewcomer(false) : signOut} />}
      footer={
        <>
          <FormField form={form} name="consent" as={Consent} />
          <FailureNotice error={save.error} />
          <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <PageIntro title={t('profile.setup.title')} text={t('profile.setup.why')} />
      {numberToProve && !provenPhone && <Notice text={t('auth.twin.notFound')} />}
      <PersonFields form={form} isSelf>
        <FormField form={form} name="phone" as={PhoneField} {...(provenPhone && proven)} />
      </PersonFields>
      <Button
        variant="link"
        label={t('profile.setup.readNotice')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  consent: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: GAPS.md },
});
