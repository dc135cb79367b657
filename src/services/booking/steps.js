import { isHoldLapsed } from '@nogoya/rules';

/** The latest try, unless the price has changed since. */
export function currentPayment({ payments }) {
  const latest = payments?.at(-1);
  return latest?.unwanted ? undefined : latest;
}

export const hasOpenPayment = ({ payments }) =>
  Boolean(payments?.some(payment => payment.status === 'pending'));

/** Where a booking stands by the server's word: 'form', 'pending', 'failed', 'confirmed' or 'closed'. */
export function stepOf(appointment, now) {
  const { status } = appointment;
  if (status === 'confirmed' || status === 'in_progress') return 'confirmed';
  if (status !== 'pending_payment' || isHoldLapsed(appointment, now)) return 'closed';
  const payment = currentPayment(appointment);
  return payment?.status === 'pending' || payment?.status === 'failed' ? payment.status : 'form';
}
