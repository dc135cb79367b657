export const CURRENCY = 'XOF';
export const PROVIDER_NAMES = { wave: 'Wave', orange_money: 'Orange Money' };

/** Where a provider sends the payer afterwards, whatever the outcome. */
export const CHECKOUT_RETURN_PATH = '/payments/return';

/** The price of a consultation in whole francs, with or without a promo code. */
export function priceOf(feeXof, promo) {
  const offered = !promo
    ? 0
    : promo.kind === 'percent'
      ? Math.floor((feeXof * promo.value) / 100)
      : promo.value;
  const discountXof = Math.min(feeXof, offered);
  return { priceXof: feeXof, discountXof, totalXof: feeXof - discountXof };
}

/** "12 000 FCFA" in both languages. Locale formatters would put in a comma or a narrow space. */
export const formatMoney = xof => `${String(xof).replace(/\B(?=(\d{3})+$)/g, ' ')} FCFA`;
