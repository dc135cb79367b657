import { expect, it } from 'vitest';
import { html } from './html.js';

it('keeps every value as text, and its own fragments as markup', () => {
  const items = ['<b>&', `"'`].map(item => html`<i>${item}</i>`);
  expect(String(html`<p>${items}${null}${false}${0}</p>`)).toBe(
    '<p><i>&lt;b&gt;&amp;</i><i>&quot;&#39;</i>0</p>',
  );
});
