import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiCheckCircle } from '@mdi/js';
import { readConsent, readPhone } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfileMadeElsewhere, useSaveProfile } from '@api/profile';
import FailureNotice from '@components/FailureNotice';
import PageIntro from '@components/PageIntro';
import PersonFields, { PERSON_READERS, personDefaults } from '@components/PersonFields';
import PhoneField, { maskPhone } from '@components/PhoneField';
import { Button, FormField, Icon, Labelled, Screen, Text, TopBar, Touchable } from '@components/ui';
import { useReadForm } from '@hooks/useReadForm';
import { signOut } from '@services/session';
import { useSession } from '@store/session';
import { GAPS, SIZES } from '@theme';

/** Changes whenever the consent text or the privacy notice does. */
const CONSENT_VERSION = '2027-01';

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
  const provenPhone = useSession(session => session.account?.provenPhone);
  const save = useSaveProfile();
  useProfileMadeElsewhere();
  const form = useReadForm(
    { ...PERSON_READERS, phone: readPhone, consent: readConsent },
    { ...personDefaults(), phone: maskPhone(provenPhone ?? ''), consent: false },
  );
  const submit = form.submit(({ consent, ...profile }) =>
    save.mutate({ ...profile, language: i18n.language, consentVersion: CONSENT_VERSION }),
  );
  const proven = { readOnly: true, after: <Icon path={mdiCheckCircle} size={20} color="good" /> };

  return (
    <Screen
      head={<TopBar onBack={signOut} />}
      footer={
        <>
          <FormField form={form} name="consent" as={Consent} />
          <FailureNotice error={save.error} />
          <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <PageIntro title={t('profile.setup.title')} text={t('profile.setup.why')} />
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
