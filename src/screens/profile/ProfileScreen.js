import {
  mdiAccountChildOutline,
  mdiBellOutline,
  mdiHelpCircleOutline,
  mdiLockOutline,
  mdiPencilOutline,
  mdiShieldLockOutline,
  mdiTranslate,
} from '@mdi/js';
import { formatAddress, LANGUAGES } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependants } from '@api/dependants';
import { useProfile } from '@api/profile';
import NotLoaded from '@components/NotLoaded';
import OfflineNotice from '@components/OfflineNotice';
import {
  Avatar,
  Button,
  Card,
  Choices,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Sheet,
  Stack,
  Text,
  TopBar,
} from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { LANGUAGE_NAMES } from '@i18n';
import { useSettingsToFix } from '@services/reminders/readiness';
import { useSession } from '@store/session';
import { useSettings } from '@store/settings';
import SignOutButton from './SignOutButton';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

function Identity({ profile, onPress }) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  return (
    <Card label={`${profile.fullName}, ${t('profile.edit.title')}`} onPress={onPress}>
      <Row>
        {!isLarge && <Avatar name={profile.fullName} size={56} />}
        <Stack grow>
          <Text variant="strong">{profile.fullName}</Text>
          <Text variant="small" color="soft">
            {profile.phoneProven ? formatAddress(profile.phone) : profile.email}
          </Text>
        </Stack>
        <Icon path={mdiPencilOutline} color="action" />
      </Row>
    </Card>
  );
}

export default function ProfileScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const profile = useProfile();
  const dependantNames = useDependants()
    .data?.map(({ fullName }) => fullName)
    .join(', ');
  const count = useSettingsToFix();
  const hasLock = useSession(session => Boolean(session.account?.lock));
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const opens = screen => () => navigation.navigate(screen);

  function chooseLanguage(language) {
    useSettings.setState({ language });
    setChoosingLanguage(false);
  }

  return (
    <Screen head={<TopBar title={t('profile.title')} />}>
      {profile.data ? <OfflineNotice query={profile} /> : <NotLoaded query={profile} cards={1} />}
      {profile.data && <Identity profile={profile.data} onPress={opens('EditProfile')} />}
      <RowGroup>
        <ListRow
          square
          tone="rose"
          icon={mdiAccountChildOutline}
          title={t('profile.dependants.title')}
          detail={dependantNames || t('profile.dependants.why')}
          onPress={opens('Dependants')}
        />
        <ListRow
          square
          tone="sun"
          icon={mdiBellOutline}
          title={t('reminders.title')}
          detail={count ? t('reminders.toFix', { count }) : t('reminders.allSet')}
          onPress={opens('Notifications')}
        />
        <ListRow
          square
          tone="sky"
          icon={mdiTranslate}
          title={t('profile.language')}
          detail={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setChoosingLanguage(true)}
        />
        <ListRow
          square
          tone="plum"
          icon={mdiLockOutline}
          title={t('lock.title')}
          detail={t(hasLock ? 'lock.isOn' : 'lock.why')}
          onPress={opens(hasLock ? 'LockSettings' : 'LockSetup')}
        />
        <ListRow
          square
          tone="leaf"
          icon={mdiShieldLockOutline}
          title={t('profile.privacy.title')}
          detail={t('profile.privacy.summary')}
          onPress={opens('Privacy')}
        />
        <ListRow
          square
          tone="teal"
          icon={mdiHelpCircleOutline}
          title={t('profile.help.title')}
          detail={t('profile.help.summary')}
          onPress={opens('Help')}
        />
      </RowGroup>
      <SignOutButton />
      <Button
        variant="dangerLink"
        label={t('profile.deletion.title')}
        onPress={opens('DeleteAccount')}
      />
      <Sheet
        open={isChoosingLanguage}
        title={t('profile.language')}
        onClose={() => setChoosingLanguage(false)}
      >
        <Choices
          stacked
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={chooseLanguage}
        />
      </Sheet>
    </Screen>
  );
}
