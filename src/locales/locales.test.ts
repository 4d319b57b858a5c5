import { createInstance } from 'i18next';

import { en } from './en';
import { vi } from './vi';

function flattenTexts(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(texts: object) {
  return flattenTexts(texts).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]);
}

const englishKeys = flattenTexts(en).map(([key]) => key);

it('has the same keys in both languages', () => {
  const vietnameseKeys = flattenTexts(vi).map(([key]) => key);

  expect(new Set(vietnameseKeys)).toEqual(new Set(englishKeys));
});

it('has no empty text', () => {
  const emptyTexts = flattenTexts({ en, vi }).filter(([, text]) => text.trim() === '');

  expect(emptyTexts).toEqual([]);
});

it('uses the same placeholders in both languages', () => {
  // An English singular may spell out its count, as in "One day".
  const isComparable = ([key]) => !key.endsWith('_one');

  expect(Object.fromEntries(listPlaceholders(vi).filter(isComparable))).toEqual(
    Object.fromEntries(listPlaceholders(en).filter(isComparable)),
  );
});

it('defines both forms of every plural', () => {
  const listStems = (suffix: string) =>
    englishKeys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

describe('without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  beforeEach(() => Object.assign(Intl, { PluralRules: undefined }));
  afterEach(() => Object.assign(Intl, { PluralRules }));

  it.each([
    ['en', 1, '1 hour ago'],
    ['en', 2, '2 hours ago'],
    ['vi', 1, '1 giờ trước'],
  ])('selects the %s plural for %d', async (lng, count, expected) => {
    const t = await createInstance().init({ lng, resources: { en, vi } });

    expect(t('common:time.hoursAgo', { count })).toBe(expected);
  });
});
