import { expect, it } from 'vitest';
import { readSettings } from '../platform/settings.js';
import { parseSettingsFile } from './settingsFile.js';

it.each([
  ['A=#144*82#', '#144*82#'],
  ['A=pass#word # from Orange', 'pass#word'],
  ['\ufeff# A=1\r\n\r\nexport A = b=c \r\n', 'b=c'],
  ['A= # to fill in', ''],
  ['A=\'"Nogoya" <a # b>\' #why', '"Nogoya" <a # b>'],
  ["A=Côte d'Ivoire", "Côte d'Ivoire"],
])('reads %j whole', (text, A) => expect(parseSettingsFile(text)).toEqual({ A }));

it.each(['A=hunter #2', 'A="hunter" <2>', 'A="hunter', 'hunter'])(
  'names the line, and not the value, of the unclear %s',
  line => {
    const parse = () => parseSettingsFile(`B=1\n${line}`);
    expect(parse).toThrow('Line 2');
    expect(parse).not.toThrow('hunter');
  },
);

it('refuses an address that a # would cut', () =>
  expect(() => readSettings({ SMTP_URL: 'smtp://user:123#4@mail.example.ci' })).toThrow(
    /SMTP_URL must .*%23/,
  ));
