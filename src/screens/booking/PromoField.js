import { mdiCheckCircle } from '@mdi/js';
import { readPromoCode } from '@nogoya/rules';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { explain } from '@api/ApiError';
import { usePromo } from '@api/appointments';
import { Button, FormField, Icon } from '@components/ui';
import { useLargeText } from '@hooks/useLargeText';
import { useReadForm } from '@hooks/useReadForm';
import { formatInlineMoney } from '@i18n/format';
import { GAPS } from '@theme';

const UNANSWERED = 'unanswered';

/** `keptCode` is the one that she had on an earlier hold, which is applied again. */
export function usePromoField({ id, promoCode, discountXof }, keptCode) {
  const { mutate, isPending } = usePromo(id);
  const form = useReadForm({ code: readPromoCode }, { code: keptCode ?? '' });
  const { reset, setError, formState } = form;
  const typed = form.watch('code').trim();

  const change = useCallback(
    code =>
      mutate(code, {
        onSuccess: saved => reset({ code: saved.promoCode ?? '' }),
        onError(error) {
          const type = error.status >= 400 && error.status < 500 ? 'refused' : UNANSWERED;
          setError('code', { type, message: explain(error) }, { shouldFocus: true });
        },
      }),
    [mutate, reset, setError],
  );

  useEffect(() => {
    if (keptCode) change(keptCode);
  }, [change, keptCode]);

  // The server may take a code off, or have applied one whose answer was lost.
  useEffect(() => {
    if (!promoCode) return undefined;
    reset({ code: promoCode });
    return () => reset({ code: '' });
  }, [reset, promoCode]);

  const isRefused = formState.errors.code && formState.errors.code.type !== UNANSWERED;
  return {
    form,
    isPending,
    discountXof,
    isApplied: typed === promoCode,
    isWaiting: Boolean(typed) && typed !== promoCode && !isRefused,
    apply: form.submit(({ code }) => change(code)),
    remove: () => change(null),
  };
}

export default function PromoField({
  promo: { form, isPending, isApplied, discountXof, apply, remove },
  disabled,
}) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const action = (
    <Button
      variant={isLarge ? 'tinted' : 'link'}
      label={t(isApplied ? 'booking.promo.remove' : 'booking.promo.apply')}
      busy={isPending}
      disabled={disabled}
      onPress={isApplied ? remove : apply}
      style={styles.action}
    />
  );

  return (
    <>
      <FormField
        form={form}
        name="code"
        aria-label={t('booking.promo.label')}
        placeholder={t('booking.promo.label')}
        hint={isApplied && t('booking.promo.saving', { amount: formatInlineMoney(discountXof) })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={disabled ? undefined : apply}
        before={isApplied && <Icon path={mdiCheckCircle} size={20} color="good" />}
        after={!isLarge && action}
      />
      {isLarge && action}
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: GAPS.xs },
});
