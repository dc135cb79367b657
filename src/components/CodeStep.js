import { mdiLockOutline } from '@mdi/js';
import { formatAddress, isEmail, SECOND, SIGN_IN_CODE_LENGTH, toMs } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buzz } from '@device/haptics';
import { useNow } from '@hooks/useNow';
import { formatTimer } from '@i18n/format';
import { showToast } from '@services/navigation/toast';
import CodeBoxes from './CodeBoxes';
import FailureNotice from './FailureNotice';
import PageIntro from './PageIntro';
import { Button, Notice, Screen, Stack, Text, TopBar } from './ui';

function Resend({ resendAt, busy, onPress }) {
  const { t } = useTranslation();
  const waitMs = toMs(resendAt) - useNow(SECOND);
  if (waitMs <= 0)
    return <Button variant="link" label={t('auth.code.resend')} busy={busy} onPress={onPress} />;
  return (
    <Text variant="small" color="soft">
      {t('auth.code.resendIn', { timer: formatTimer(waitMs) })}
    </Text>
  );
}

/** Asks for the code that was `sent`. `verify(code)` and `resend()` each give a promise. */
export default function CodeStep({ sent: firstSent, verify, resend, onBack }) {
  const { t } = useTranslation();
  const [sent, setSent] = useState(firstSent);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [busyWith, setBusyWith] = useState(null);
  const channel = isEmail(sent.to) ? 'email' : 'phone';

  async function attempt(action, work) {
    if (busyWith) return;
    setError(null);
    setBusyWith(action);
    await work().catch(failure => {
      buzz.failure();
      setError(failure);
      if (failure.code?.startsWith('sign_in_code')) setCode('');
    });
    setBusyWith(null);
  }

  const submit = whole => attempt('verify', () => verify(whole));
  const askAgain = () =>
    attempt('resend', async () => {
      setSent(await resend());
      showToast(t('auth.code.resent'));
    });

  const isUnfinished = code.length < SIGN_IN_CODE_LENGTH;
  return (
    <Screen
      head={<TopBar onBack={onBack} />}
      isFooterIdle={isUnfinished}
      footer={
        <Button
          label={t('auth.code.submit')}
          disabled={isUnfinished}
          busy={busyWith === 'verify'}
          onPress={() => submit(code)}
        />
      }
    >
      <PageIntro
        title={t('auth.code.title')}
        text={t(`auth.${channel}.sentTo`, { to: formatAddress(sent.to).replace(/ /g, '\u00a0') })}
      />
      <CodeBoxes
        value={code}
        isWrong={Boolean(error) && !code}
        onChange={setCode}
        onComplete={submit}
        onUnreadable={setError}
      />
      <FailureNotice error={error} />
      <Stack style={styles.links}>
        <Resend resendAt={sent.resendAt} busy={busyWith === 'resend'} onPress={askAgain} />
        <Button variant="link" label={t(`auth.${channel}.change`)} onPress={onBack} />
      </Stack>
      <Notice icon={mdiLockOutline} text={t('auth.code.secret')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexGrow: 1, alignItems: 'flex-start', paddingTop: 8 },
});
