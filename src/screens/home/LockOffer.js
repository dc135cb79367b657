import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Stack, Text } from '@components/ui';
import { savePreferences, usePreferences } from '@store/preferences';
import { useSession } from '@store/session';

const markOffered = () => savePreferences({ wasOfferedLock: true });

export default function LockOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLock = useSession(session => Boolean(session.account?.lock));
  if (usePreferences(preferences => preferences.wasOfferedLock) || hasLock) return null;

  function accept() {
    markOffered();
    navigation.navigate('LockSetup');
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{t('home.lock.title')}</Text>
        <Text variant="small" color="soft">
          {t('home.lock.why')}
        </Text>
      </Stack>
      <Row gap="sm" wrap>
        <Button grow variant="tinted" label={t('home.lock.accept')} onPress={accept} />
        <Button grow variant="link" label={t('home.lock.decline')} onPress={markOffered} />
      </Row>
    </Card>
  );
}
