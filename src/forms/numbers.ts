export type DecimalSeparator = '.' | ',';

export type NumberError = 'invalid_number' | 'ambiguous_number' | 'number_too_long';

export type ParsedNumber = { value: string; error?: never } | { value?: never; error: NumberError };

export const MAX_INTEGER_DIGITS = 15;
export const MAX_FRACTION_DIGITS = 6;

const CANONICAL_PATTERN = /^-?\d+(\.\d+)?$/;
const SIGN_PATTERN = /^[-+−]/;
const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
// Groups have three digits; the leading ones may have two, as in India (1,23,456).
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/** Returns whether `text` has the API's decimal format, such as `-1234.50`. */
export function isCanonicalNumber(text: string): boolean {
  return CANONICAL_PATTERN.test(text);
}

/** Parses typed or pasted `text` into the API's decimal format, keeping its trailing zeros. */
export function parseTypedNumber(text: string, decimalSeparator: DecimalSeparator): ParsedNumber {
  const signedText = text.trim();
  const isNegative = /^[-−]/.test(signedText);
  const unsignedText = signedText.replace(SIGN_PATTERN, '');

  const ungroupedMatch = UNGROUPED_PATTERN.exec(unsignedText);
  if (ungroupedMatch) {
    const [, integerDigits = '', separator, fractionDigits = ''] = ungroupedMatch;
    if (fractionDigits.length === 3 && separator !== decimalSeparator) {
      return { error: 'ambiguous_number' };
    }
    return joinDigits({ isNegative, integerDigits, fractionDigits });
  }

  const groupedMatch = GROUPED_PATTERN.exec(unsignedText);
  if (groupedMatch) {
    const [, groups = '', , fractionDigits = ''] = groupedMatch;
    return joinDigits({ isNegative, integerDigits: groups.replace(/\D/g, ''), fractionDigits });
  }

  return { error: 'invalid_number' };
}

interface NumberParts {
  isNegative: boolean;
  integerDigits: string;
  fractionDigits: string;
}

function joinDigits({ isNegative, integerDigits, fractionDigits }: NumberParts): ParsedNumber {
  if (integerDigits === '' && fractionDigits === '') {
    return { error: 'invalid_number' };
  }
  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  if (integerPart.length > MAX_INTEGER_DIGITS || fractionDigits.length > MAX_FRACTION_DIGITS) {
    return { error: 'number_too_long' };
  }
  const magnitude = fractionDigits ? `${integerPart}.${fractionDigits}` : integerPart;
  const isZero = !/[1-9]/.test(magnitude);
  return { value: isNegative && !isZero ? `-${magnitude}` : magnitude };
}
