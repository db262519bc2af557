import { createI18n } from './createI18n';
import { en } from './en';
import { th } from './th';

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenResource(value, `${prefix}${key}.`)
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.replace('buddhistYear', 'gregorianYear').match(/{{\w+/g))].sort();
}

const englishTexts = new Map(flattenResource(en).filter(([key]) => !key.endsWith('_one')));
const thaiTexts = new Map(flattenResource(th));

test('Thai and English have the same keys, apart from singular forms', () => {
  expect([...thaiTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

test('each Thai text has the placeholders of its English text', () => {
  const mismatches = [...thaiTexts].filter(
    ([key, text]) =>
      listPlaceholders(text).join() !== listPlaceholders(englishTexts.get(key)).join()
  );

  expect(mismatches).toEqual([]);
});

test('each error code of the contract has a text in Thai script', () => {
  // `en.errors.codes` is type-checked against the generated `ErrorCode` union.
  const untranslatedCodes = Object.keys(en.errors.codes).filter(
    code => !/[ก-ฮ]/.test(thaiTexts.get(`errors.codes.${code}`) ?? '')
  );

  expect(untranslatedCodes).toEqual([]);
});

test('interpolated text is kept as typed', () => {
  const email = 'm&e+{{x}}$t(common.back)@example.com';

  expect(createI18n('en').t('auth.linkPhone.emailPending', { email })).toContain(email);
});
