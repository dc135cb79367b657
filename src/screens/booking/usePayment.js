import { formatMoney, PROVIDER_NAMES } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePay } from '@api/appointments';
import { shareText } from '@device/share';
import { formatHour } from '@i18n/format';
import { showFailure } from '@services/navigation/toast';

/** Asks the server for a checkout, then `open`s it here or `share`s it with somebody else. */
export function usePayment({ id, totalXof, heldUntil }, onStarted) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending, error } = usePay(id);

  const thenWithCheckout = deliver => order =>
    mutate(
      { ...order, seenTotalXof: totalXof },
      {
        onSuccess({ checkoutUrl }) {
          onStarted();
          if (checkoutUrl) deliver(checkoutUrl, order.provider);
        },
      },
    );

  return {
    isPending,
    error,
    open: thenWithCheckout((url, provider) =>
      navigation.navigate('Checkout', { appointmentId: id, url, provider }),
    ),
    share: thenWithCheckout((url, provider) =>
      shareText(
        t('booking.share.message', {
          url,
          provider: PROVIDER_NAMES[provider],
          amount: formatMoney(totalXof),
          time: formatHour(heldUntil),
        }),
      ).catch(showFailure),
    ),
  };
}
