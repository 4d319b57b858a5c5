import { NUMBER_SEPARATORS } from '@/formatting/numbers';

import { getNumberError, toNumberText, toNumberValue } from './numbers';

describe.each(['.', ','])('typed numbers with the decimal separator "%s"', (separator) => {
  it.each([
    ['12.50', '12.50'],
    ['12,50', '12.50'],
    ['0', '0'],
    [' 42 ', '42'],
    ['007', '7'],
    ['.5', '0.5'],
    ['12,', '12'],
    ['-3,5', '-3.5'],
    ['−3.5', '-3.5'],
    ['+3', '3'],
    ['-0.00', '0.00'],
    ['1,2345', '1.2345'],
    ['999999999999999.999999', '999999999999999.999999'],
  ])('parses %p as %p', (text, expected) => {
    expect(toNumberValue(text, separator)).toBe(expected);
  });

  it.each([
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1,234.567', '1234.567'],
    ['1,234,567', '1234567'],
    ['1.234.567', '1234567'],
    ['1 234,50', '1234.50'],
    ['1\u202f234', '1234'],
    ["1'234.50", '1234.50'],
    ['1,23,456.78', '123456.78'],
  ])('removes the unambiguous grouping of %p', (text, expected) => {
    expect(toNumberValue(text, separator)).toBe(expected);
  });

  it.each(['', '-', '.', 'abc', '1e5', 'NaN', '1.2.3', '1,234,56', '12,34.5', '1 2', '--1', '$5'])(
    'refuses %p',
    (text) => {
      expect(getNumberError(toNumberValue(text, separator))).toBe('invalid_number');
    },
  );

  it.each([
    ['1000000000000000', 'too_many_digits'],
    ['0,1234567', 'too_many_decimals'],
  ])('refuses the digit count of %p', (text, expected) => {
    expect(getNumberError(toNumberValue(text, separator))).toBe(expected);
  });

  it.each(['1,234', '1.234', '1.2.3', 'ten'])('shows %p again as it was typed', (text) => {
    expect(toNumberText(toNumberValue(text, separator), separator)).toBe(text);
  });
});

describe('a single separator before exactly three digits', () => {
  it.each([
    ['en', '1.005'],
    ['vi', '1,005'],
  ])('is decimal in %s for %p', (language, text) => {
    expect(toNumberValue(text, NUMBER_SEPARATORS[language].decimal)).toBe('1.005');
  });

  it.each([
    ['en', '1,234'],
    ['vi', '1.234'],
  ])('is ambiguous in %s for %p', (language, text) => {
    const value = toNumberValue(text, NUMBER_SEPARATORS[language].decimal);

    expect(getNumberError(value)).toBe('ambiguous_number');
  });
});
