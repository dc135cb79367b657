import { mdiAccountOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@api/profile';
import { Avatar, IconDisc, Row, Stack, Text, Touchable } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { partOfDay } from '@i18n/format';

export default function Greeting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useProfile().data?.fullName;
  const isDark = ['evening', 'night'].includes(partOfDay(useNow()));

  return (
    <Row>
      <Stack grow>
        <Text variant="small" color="soft">
          {t(isDark ? 'home.goodEvening' : 'home.hello')}
        </Text>
        <Text variant="title" role="heading" numberOfLines={2}>
          {name ?? t('home.welcome')}
        </Text>
      </Stack>
      <Touchable label={t('profile.title')} onPress={() => navigation.navigate('Profile')}>
        {name ? <Avatar name={name} /> : <IconDisc icon={mdiAccountOutline} size={48} />}
      </Touchable>
    </Row>
  );
}
