import { mdiCloudOffOutline, mdiOpenInNew, mdiRefresh } from '@mdi/js';
import { PROVIDER_NAMES } from '@nogoya/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findAppointment, useAppointment } from '@api/appointments';
import OfflineNotice from '@components/OfflineNotice';
import {
  Button,
  IconButton,
  Notice,
  Outcome,
  Screen,
  Skeleton,
  Stack,
  Text,
  TopBar,
} from '@components/ui';
import { openOutside, WebPage } from '@device/webPage';
import { useLargeText } from '@hooks/useLargeText';
import { formatInlineMoney } from '@i18n/format';
import { judgeLink } from '@services/booking/checkoutLinks';
import { showFailure } from '@services/navigation/toast';
import { COLORS, GAPS } from '@theme';
import OrangeHint from './OrangeHint';

const renderLoading = () => (
  <View style={[StyleSheet.absoluteFill, styles.cover]}>
    <Skeleton cards={2} />
  </View>
);

/** True once the server says that there is nothing left to pay at this address. */
function useIsOver(appointmentId, url) {
  const appointment = useAppointment(appointmentId).data;
  const isAwaited = Boolean(appointment?.payments?.some(payment => payment.checkoutUrl === url));
  const [wasAwaited, setWasAwaited] = useState(false);
  if (isAwaited && !wasAwaited) setWasAwaited(true);
  return appointment?.status !== 'pending_payment' || (wasAwaited && !isAwaited);
}

function PaidFor({ appointmentId, url }) {
  const { t } = useTranslation();
  const { payments, personName, reason } = useAppointment(appointmentId).data ?? {};
  const payment = payments?.find(({ checkoutUrl }) => checkoutUrl === url);
  if (!payment) return null;
  return (
    <Text variant="note" color="soft" numberOfLines={2}>
      {[
        formatInlineMoney(payment.amountXof),
        t('appointments.forPerson', { name: personName }),
        reason,
      ].join(' · ')}
    </Text>
  );
}

/** The provider's own page. However it ends, the booking behind it asks the server what happened. */
export default function CheckoutScreen({ route, navigation }) {
  const { appointmentId, url, provider } = route.params;
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const [hasReturned, setReturned] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [isWaveMissing, setWaveMissing] = useState(false);
  const isOver = useIsOver(appointmentId, url);
  const { refetch } = useAppointment(appointmentId);

  useFocusEffect(
    useCallback(() => {
      // The socket's news of the payment may have come since this was drawn.
      const isUnpaid = findAppointment(appointmentId)?.status === 'pending_payment';
      if (hasReturned && isUnpaid) refetch({ cancelRefetch: false });
      if (hasReturned || isOver) navigation.goBack();
    }, [appointmentId, hasReturned, isOver, refetch, navigation]),
  );

  function mayLoad(link) {
    const verdict = judgeLink(link, url);
    if (verdict === 'return') setReturned(true);
    if (verdict === 'system') openOutside(link).catch(showFailure);
    if (verdict === 'wave') {
      openOutside(link.startsWith('wave:') ? link : `wave://capture/${url}`).catch(() =>
        setWaveMissing(true),
      );
    }
    return verdict === 'load';
  }

  const onArrive = link => judgeLink(link, url) === 'return' && setReturned(true);

  // Android loads a link that it had no answer about in 250 ms, and then fails on another app's.
  function onFailure(link) {
    if (link) mayLoad(link);
    setFailed(true);
  }

  // Orange's page has a form, which needs the room above the keyboard.
  const hasFooter = provider === 'wave' && !isLarge;
  const inBrowser = {
    icon: mdiOpenInNew,
    label: t('booking.checkout.inBrowser'),
    onPress: () => openOutside(url).catch(showFailure),
  };

  return (
    <Screen
      scroll={false}
      head={
        <TopBar
          title={PROVIDER_NAMES[provider]}
          end={!hasFooter && <IconButton {...inBrowser} />}
        />
      }
      footer={hasFooter && <Button variant="link" {...inBrowser} />}
    >
      <Stack gap="sm" style={styles.notes}>
        <PaidFor appointmentId={appointmentId} url={url} />
        <OfflineNotice />
        <OrangeHint provider={provider} isBrief={isLarge} />
        {isWaveMissing && (
          <Notice tone="waiting" role="alert" text={t('booking.checkout.noWave')} />
        )}
      </Stack>
      {hasFailed ? (
        <Outcome
          icon={mdiCloudOffOutline}
          tone="waiting"
          title={t('booking.checkout.notLoaded')}
          style={styles.cover}
        >
          <Button icon={mdiRefresh} label={t('booking.retry')} onPress={() => setFailed(false)} />
        </Outcome>
      ) : (
        <Stack grow>
          <WebPage
            url={url}
            mayLoad={mayLoad}
            onArrive={onArrive}
            onFailure={onFailure}
            renderLoading={renderLoading}
          />
        </Stack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: GAPS.lg, paddingBottom: GAPS.sm },
  cover: { paddingHorizontal: GAPS.lg, backgroundColor: COLORS.page },
});
