import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as rules from '../index.js';

const NOW = '2027-01-07T10:00:00Z';
const refused = code => ({ refused: code });

// prettier-ignore
const CASES = {
  readPhone: [
    ...['0544332211', '05 44 33 22 11', '05.44.33.22.11', '05–44–33–22–11', '(+225) 05 44 33 22 11', '00225 0544332211', '2250544332211',
      '\u202a+225\u00a005\u202f44 33 22 11\u202c'].map(typed => [typed, '+2250544332211']),
    ['44 33 22 11', refused('phone_old_format')], ['+225 44 33 22 11', refused('phone_old_format')], ['22 52 11 11', refused('phone_old_format')],
    ['27 22 44 33 22', refused('phone_landline')], ['05 44 33 22 1', refused('phone_too_short')], ['05 44 33 22 110', refused('phone_too_long')],
    ['08 44 33 22 11', refused('phone_not_mobile')], ['+33 6 44 33 22 11', refused('phone_foreign')], ['O5 44 33 22 11', refused('phone_not_digits')],
    [' ', refused('phone_empty')],
  ],
  readEmail: [
    ['\u200b Awa.T+sante@Exemple.CI\n', 'awa.t+sante@exemple.ci'], ['awa.exemple.ci', refused('email_missing_at')],
    ['awa@exemple,ci', refused('email_comma')], ['a@exemple.ci, b@exemple.ci', refused('email_several')],
    ['awa@exemple', refused('email_malformed')], ['awa@exemple.ci\nBcc: x', refused('email_malformed')],
  ],
  readAddress: [['05 44 33 22 11', '+2250544332211'], ['awa.exemple.ci', refused('email_missing_at')]],
  readSignInCode: [
    ...['007 310', '007‑310', 'Nogoya : votre code est 007310. Il expire dans 10 min.'].map(typed => [typed, '007310']),
    ['00731', refused('code_too_short')], ['0073100', refused('code_too_long')], ['007310 ou 112233', refused('code_too_long')],
  ],
  readFullName: [
    [' N’Dri   Marie‑Ange ', "N'Dri Marie-Ange"], ['KONE\u0301', 'KONÉ'], ['Nɔgɔ J.', 'Nɔgɔ J.'], ['\u00a0', refused('name_empty')],
    ...['Yao, Aya', 'Bɛ\u1dc5tɛ Aya', '\u07de\u07ca\u07ec\u07d5\u07cd\u07eb', 'अनिता'].map(typed => [typed, typed]),
    [', ,', refused('name_malformed')], ['\u07eb \u07ec', refused('name_malformed')], ['Awa ٢', refused('name_has_digits')],
    ['Awa 2', refused('name_has_digits')], ['<b>Awa', refused('name_malformed')], ['...', refused('name_malformed')], ['A', refused('name_length')],
  ],
  readBirthDate: [
    ...['05/06/1992', '5-6-92', '5.6.1992', '05 06 1992', '05061992', '050692', '1992-06-05', '5 juin 1992', '5th June 92'].map(typed => [typed, '1992-06-05']),
    ['1er AOÛT 1960', '1960-08-01'], ['12 févr. 2001', '2001-02-12'], ['07/01/27', '2027-01-07'], ['08/01/27', '1927-01-08'],
    ...['1958', 'Vers 1958', 'née vers 1958', 'en 1958', 'about 1958', '1958 environ'].map(typed => [typed, '1958-01-01']), ['2009', '2009-01-01'],
    ['2010', refused('birth_date_needs_day')], ['2028', refused('birth_date_future')], ['1900', refused('birth_date_too_old')], ['0506', refused('birth_date_malformed')],
    ['29/02/2001', refused('birth_date_impossible')], ['06/13/1992', refused('birth_date_impossible')], ['5 jui 1992', refused('birth_date_malformed')],
    ['5061992', refused('birth_date_malformed')], ['08/01/2027', refused('birth_date_future')], ['07/01/1906', refused('birth_date_too_old')],
  ],
  readWeight: [['12,5', 12.5], ['12.5 kg', 12.5], ['', null], ['0,4', refused('weight_malformed')], ['douze', refused('weight_malformed')]],
  readPromoCode: [[' santé\u00a020', 'SANTE20'], ['', refused('promo_empty')], ['20%', refused('promo_malformed')]],
  readVerifyCode: [[' k7m4–q9xt ', 'K7M4Q9XT'], ['K7M4 Q9X', refused('verify_code_too_short')], ['K7M4Q9XT2', refused('verify_code_too_long')]],
  readReason: [
    [' Toux > 3 jours\r\n& fièvre ', 'Toux > 3 jours\n& fièvre'], ['Mal dents🦷', 'Mal dents🦷'], ['Mal\u0000 au dos\ud83e', 'Mal au dos'],
    ['Mal 👩🏿‍⚕️👩🏿‍⚕️👩🏿‍⚕️', refused('reason_too_short')], ['🤒'.repeat(500), '🤒'.repeat(500)], ['é'.repeat(501), refused('reason_too_long')],
  ],
  readDocumentTitle: [[' NFS  &\nCRP <1/2> ', 'NFS & CRP <1/2>'], ['\u200b', refused('title_empty')]],
};

function outcomeOf(read, typed) {
  try {
    return read(typed, NOW);
  } catch (error) {
    if (!(error instanceof rules.Refusal)) throw error;
    expect(error.messageIn('en')).not.toBe(error.messageIn('fr'));
    return refused(error.code);
  }
}

describe.each(Object.entries(CASES))('%s', (name, cases) => {
  const read = rules[name];

  it('reads what people type, or names what is wrong with it', () => {
    expect(cases.map(([typed]) => [typed, outcomeOf(read, typed)])).toEqual(cases);
  });

  it('never fails otherwise than by a refusal, and reads its own result unchanged', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom(...cases.map(([typed]) => typed)),
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 3 }), fragments => {
        const outcome = outcomeOf(read, fragments.join(''));
        if (!outcome?.refused) expect(read(outcome, NOW)).toEqual(outcome);
      }),
      { seed: 225, numRuns: 300 },
    );
  });
});
