import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { editProfile, useProfile } from '@api/profile';
import FailureNotice from '@components/FailureNotice';
import PinResetNotice from '@components/PinResetNotice';
import { Button, Card, Stack, Text, Touchable } from '@components/ui';
import { CONSENT_VERSION } from '@config/consent';
import { closeGate } from '@services/lock/gate';

function ConsentRequest() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const agree = useMutation({ mutationFn: () => editProfile({ consentVersion: CONSENT_VERSION }) });
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong" role="heading">
          {t('family.consent.title')}
        </Text>
        <Text variant="small" color="soft">
          {t('profile.setup.consent')}
        </Text>
      </Stack>
      <FailureNotice error={agree.error} />
      <Stack>
        <Button
          variant="tinted"
          label={t('family.consent.agree')}
          busy={agree.isPending}
          onPress={() => agree.mutate()}
        />
        <Button
          variant="link"
          label={t('profile.setup.readNotice')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Stack>
    </Card>
  );
}

/** What the account itself needs of her: the PIN to cancel its reset, or a consent never given. */
export default function AccountNews() {
  const { pinResetAt, consentedAt } = useProfile().data ?? {};
  return (
    <>
      {pinResetAt && (
        <Touchable onPress={closeGate}>
          <PinResetNotice resetAt={pinResetAt} />
        </Touchable>
      )}
      {consentedAt === null && <ConsentRequest />}
    </>
  );
}
