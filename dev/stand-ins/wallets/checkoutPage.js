import { formatMoney, HOLD_MS, html, MINUTE, PROVIDER_NAMES } from '@nogoya/rules';

/** What the payer, or the provider on a bad day, can do on the page. */
export const ENDINGS = {
  pay: { label: 'Pay', outcome: 'succeeded' },
  fail: { label: 'Fail: not enough money', outcome: 'failed' },
  silent: { label: 'Pay, and send no callback', outcome: 'succeeded', callbacks: 0 },
  late: { label: 'Pay, and answer in 11 minutes', outcome: 'succeeded', delayMs: HOLD_MS + MINUTE },
  twice: { label: 'Pay, and call back twice', outcome: 'succeeded', callbacks: 2 },
};

const COLORS = { wave: '#1dc8ff', orange_money: '#ff7900' };

function choicesOf({ id, provider, outcome, isLapsed, pageUrl }) {
  if (outcome === 'succeeded') return html`<p>This checkout has been paid.</p>`;
  if (isLapsed) return html`<p>This checkout has expired.</p>`;
  return [
    Object.entries(ENDINGS).map(([name, { label }]) => html`<a href="${id}/${name}">${label}</a>`),
    provider === 'wave' && html`<a href="wave://capture/${pageUrl}">Open the Wave app</a>`,
  ];
}

export const checkoutPage = checkout =>
  html`<!doctype html>
    <html lang="en" style="--brand: ${COLORS[checkout.provider]}">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Stand-in checkout</title>
      <style>
        body {
          margin: 0;
          font:
            15px/1.4 system-ui,
            sans-serif;
          color: #111;
          background: white;
          text-align: center;
        }
        header {
          padding: 20px;
          background: var(--brand);
        }
        h1 {
          margin: 4px 0;
        }
        main {
          display: grid;
          gap: 8px;
          padding: 16px;
        }
        a {
          padding: 12px;
          border-radius: 24px;
          background: #eef1f3;
          color: inherit;
          text-decoration: none;
        }
        a:first-child {
          background: #111;
          color: white;
          font-weight: 600;
        }
      </style>
      <header>
        ${PROVIDER_NAMES[checkout.provider]} stand-in
        <h1>${formatMoney(checkout.amount)}</h1>
        to Nogoya. No real money moves.
      </header>
      <main>${choicesOf(checkout)}</main>
    </html>`;
