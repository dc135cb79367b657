import { judgeLink } from '@services/booking/checkoutLinks';

const CHECKOUT = 'https://pay.wave.com/c/cos-1';

it.each([
  [`${CHECKOUT}?step=2`, 'load'],
  ['https://mpayment.orange-money.com/ci/pay', 'load'],
  ['https://nogoya.example/payments/return?id=1', 'return'],
  [`${CHECKOUT}?next=https://nogoya.example/payments/return`, 'load'],
  [`wave://capture/${CHECKOUT}`, 'wave'],
  ['intent://capture/x#Intent;scheme=wave;package=com.wave.personal;end', 'wave'],
  ['tel:%23144*82%23', 'system'],
  ['https://pay.wave.com.example.org/c/cos-1', 'system'],
  ['https://pay.wave.com@example.org/', 'system'],
  ['http://pay.wave.com/c/cos-1', 'ignore'],
  ['intent://other#Intent;scheme=other;end', 'ignore'],
  ['file:///data/user/0/', 'ignore'],
])('a checkout that leads to %s gets the verdict "%s"', (url, verdict) => {
  expect(judgeLink(url, CHECKOUT)).toBe(verdict);
});
