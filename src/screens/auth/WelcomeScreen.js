import {
  mdiCellphone,
  mdiEmailOutline,
  mdiFileDocumentCheckOutline,
  mdiTagCheckOutline,
  mdiTranslate,
  mdiVideoOutline,
} from '@mdi/js';
import { EMERGENCY_NUMBER } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Mark from '@components/art/Mark';
import VillageCall from '@components/art/VillageCall';
import SupportLink from '@components/SupportLink';
import { Button, Chip, Icon, Notice, Row, Screen, Stack, Text, Touchable } from '@components/ui';
import { LANGUAGE_NAMES } from '@i18n';
import { callNumber } from '@services/navigation/phoneCall';
import { useSession } from '@store/session';
import { useSettings } from '@store/settings';
import { GAPS } from '@theme';

const PROMISES = {
  price: mdiTagCheckOutline,
  consult: mdiVideoOutline,
  prescription: mdiFileDocumentCheckOutline,
};

export default function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const wasCutOff = useSession(session => session.wasCutOff);
  const language = i18n.language === 'fr' ? 'en' : 'fr';

  return (
    <Screen>
      <Row spread>
        <Row gap="sm">
          <Mark size={40} />
          <Text variant="title" color="deep" role="heading" maxFontSizeMultiplier={1}>
            Nogoya
          </Text>
        </Row>
        <Chip
          icon={mdiTranslate}
          label={LANGUAGE_NAMES[language]}
          onPress={() => useSettings.setState({ language })}
        />
      </Row>
      {wasCutOff && <Notice tone="waiting" text={t('auth.welcome.cutOff')} />}

      <View style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <VillageCall />
        </View>
      </View>
      <Stack gap="sm" center>
        <Text variant="figure" center>
          {t('auth.welcome.promise')}
        </Text>
        <Text variant="label" color="deep" center>
          {t('auth.welcome.runBy')}
        </Text>
        {Object.entries(PROMISES).map(([key, icon]) => (
          <Row key={key} gap="sm" style={styles.promise}>
            <Icon path={icon} size={18} color="action" />
            <Text variant="note" color="soft" style={styles.promiseText}>
              {t(`auth.welcome.${key}`)}
            </Text>
          </Row>
        ))}
      </Stack>

      <Touchable onPress={() => callNumber(EMERGENCY_NUMBER)}>
        <Notice
          tone="danger"
          title={t('auth.welcome.emergency')}
          text={t('auth.welcome.disclaimer')}
        />
      </Touchable>
      <Stack gap="sm" style={styles.actions}>
        <Button
          icon={mdiCellphone}
          label={t('auth.phone.start')}
          onPress={() => navigation.navigate('SignIn', { channel: 'phone' })}
        />
        <Button
          variant="tinted"
          icon={mdiEmailOutline}
          label={t('auth.email.start')}
          onPress={() => navigation.navigate('SignIn', { channel: 'email' })}
        />
        <SupportLink />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 96 },
  promise: { maxWidth: '100%' },
  promiseText: { flexShrink: 1 },
  actions: { marginBottom: -GAPS.sm },
});
