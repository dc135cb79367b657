import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import { requestPinReset } from '@api/signIn';
import ForgottenPin from '@components/ForgottenPin';
import PageIntro from '@components/PageIntro';
import PinPad from '@components/PinPad';
import PinResetNotice from '@components/PinResetNotice';
import SupportLink from '@components/SupportLink';
import { Button, Screen, Stack, TopBar } from '@components/ui';
import { buzz } from '@device/haptics';
import { signIn } from '@services/session/signIn';

export default function PinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { answers, resetAt } = route.params;
  const { mutate, error, isPending } = useMutation({
    mutationFn: pin => signIn({ ...answers, pin }),
    onError: buzz.failure,
  });
  const hasLapsed = error?.code === 'sign_in_code_lapsed';

  return (
    <Screen
      head={<TopBar />}
      footer={
        hasLapsed && (
          <Button label={t('auth.birthDate.newCode')} onPress={() => navigation.pop(3)} />
        )
      }
    >
      <PageIntro title={t('lock.enter')} text={t('auth.pin.why')} />
      <PinResetNotice resetAt={resetAt} />
      <PinPad
        problem={hasLapsed ? t('auth.pin.codeLapsed') : error && explain(error)}
        busy={isPending}
        onComplete={mutate}
      />
      <Stack>
        <ForgottenPin
          resetAt={resetAt}
          askForReset={() => requestPinReset(answers).then(navigation.setParams)}
        />
        <SupportLink />
      </Stack>
    </Screen>
  );
}
