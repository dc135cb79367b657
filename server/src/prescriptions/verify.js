import { DAY, MINUTE, readBirthDate, readVerifyCode, Refusal, refusal } from '@nogoya/rules';
import { birthDateWrong } from '../accounts/refusals.js';
import { fields, text } from '../platform/input/shapes.js';
import { addressLimit, limit } from '../platform/limits.js';
import { verifyPage } from './verifyPage.js';

const unknownCode = refusal(404, 'unknown_prescription', {
  fr: 'Aucune ordonnance ne porte ce code. Vérifiez-le : il ne contient jamais 0, O, 1, I ni L.',
  en: 'No prescription has this code. Check it: it never holds 0, O, 1, I or L.',
});
const linesHidden = refusal(429, 'lines_hidden', {
  fr: 'Trop de dates incorrectes. Les médicaments de cette ordonnance sont masqués pendant 24 heures.',
  en: 'Too many wrong dates. The drugs of this prescription are hidden for 24 hours.',
});

const requests = addressLimit({ name: 'verify requests', max: 60, windowMs: MINUTE });
const unknownCodes = addressLimit({ name: 'verify unknown codes', max: 10, windowMs: MINUTE });
const wrongDates = limit({
  name: 'verify wrong dates',
  max: 5,
  windowMs: DAY,
  pauseMs: DAY,
  refuse: linesHidden,
});

async function findByCode(ctx, typed) {
  await unknownCodes.check(ctx);
  let code;
  try {
    code = readVerifyCode(typed);
  } catch (malformed) {
    throw Object.assign(malformed, { status: 404 });
  }
  const found = await ctx.db
    .selectFrom('prescriptions')
    .selectAll()
    .where('verifyCode', '=', code)
    .executeTakeFirst();
  if (found) return found;
  await unknownCodes.spend(ctx);
  throw unknownCode();
}

async function checkBirthDate(ctx, prescription, typed) {
  const birthDate = readBirthDate(typed, ctx.now);
  // Spent before the comparison, so that guesses sent together cannot all be tried.
  await wrongDates.spend(ctx, prescription.id);
  if (birthDate !== prescription.person.birthDate) throw birthDateWrong();
  await wrongDates.giveBack(ctx, prescription.id);
}

/** A person reads these answers, so a refusal is a page too. */
async function answer(ctx, { params, query, body }, reply) {
  const view = { typedCode: params.code ?? query.code, typedDate: body?.birthDate };
  try {
    await requests.spend(ctx);
    if (view.typedCode !== undefined) view.prescription = await findByCode(ctx, view.typedCode);
    if (body) await checkBirthDate(ctx, view.prescription, body.birthDate);
    view.showsLines = Boolean(body);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    reply.code(error.status);
    view.problem = error.messageIn(ctx.language);
  }
  reply.type('text/html; charset=utf-8').header('X-Robots-Tag', 'noindex, nofollow');
  return verifyPage(ctx, view);
}

const page = { answers: 'text/html', access: ['public'], handle: answer };
const ofCode = { ...page, url: '/verify/:code', params: fields({ code: text }) };

export const verifyRoutes = [
  {
    ...page,
    method: 'GET',
    url: '/verify',
    query: fields({}, { code: text }),
    summary: 'The page where a pharmacist types a verification code',
  },
  {
    ...ofCode,
    method: 'GET',
    summary: 'The public page that says whether a prescription is valid',
  },
  {
    ...ofCode,
    method: 'POST',
    body: fields({ birthDate: text }),
    summary: 'The same page with the drug lines, given the date of birth',
  },
];
