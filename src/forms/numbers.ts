type NumberError = 'invalid_number' | 'ambiguous_number' | 'too_many_digits' | 'too_many_decimals';

type ParsedNumber = { value: string; error?: never } | { value?: never; error: NumberError };

export const MAX_INTEGER_DIGIT_COUNT = 15;
export const MAX_FRACTION_DIGIT_COUNT = 6;

const CANONICAL_PATTERN = /^-?\d+(\.\d+)?$/;
const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
// Groups have three digits; the leading ones may have two, as in India (1,23,456).
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * Converts typed or pasted `text` to the API's decimal format, such as `-1234.50`.
 * Text that does not parse is kept, so that a draft loses nothing; `getNumberError` reports it.
 */
export function toNumberValue(text: string, decimalSeparator: string): string {
  const normalizedText = swapSeparators(text, decimalSeparator);
  return parseNumber(normalizedText).value ?? normalizedText;
}

/** Returns the text that an input shows for a `value` from `toNumberValue`. */
export function toNumberText(value: string, decimalSeparator: string): string {
  return swapSeparators(value, decimalSeparator);
}

export function getNumberError(value: string): NumberError | null {
  return parseNumber(value).error ?? (CANONICAL_PATTERN.test(value) ? null : 'invalid_number');
}

/** Converts between a locale's notation and that of the decimal point, in either direction. */
function swapSeparators(text: string, decimalSeparator: string): string {
  if (decimalSeparator === '.') {
    return text;
  }
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}

/** Parses `text` from a locale whose decimal separator is the point. */
function parseNumber(text: string): ParsedNumber {
  const sign = /^\s*[-−]/.test(text) ? '-' : '';
  const unsignedText = text.trim().replace(/^[-+−]/, '');

  const ungroupedMatch = UNGROUPED_PATTERN.exec(unsignedText);
  if (ungroupedMatch) {
    const [, integerDigits = '', separator, fractionDigits = ''] = ungroupedMatch;
    const isAmbiguous = separator === ',' && fractionDigits.length === 3;
    return isAmbiguous
      ? { error: 'ambiguous_number' }
      : joinDigits({ sign, integerDigits, fractionDigits });
  }

  const groupedMatch = GROUPED_PATTERN.exec(unsignedText);
  if (groupedMatch) {
    const [, groups = '', , fractionDigits = ''] = groupedMatch;
    return joinDigits({ sign, integerDigits: groups.replace(/\D/g, ''), fractionDigits });
  }

  return { error: 'invalid_number' };
}

interface NumberParts {
  sign: string;
  integerDigits: string;
  fractionDigits: string;
}

function joinDigits({ sign, integerDigits, fractionDigits }: NumberParts): ParsedNumber {
  if (integerDigits === '' && fractionDigits === '') {
    return { error: 'invalid_number' };
  }
  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  if (integerPart.length > MAX_INTEGER_DIGIT_COUNT) {
    return { error: 'too_many_digits' };
  }
  if (fractionDigits.length > MAX_FRACTION_DIGIT_COUNT) {
    return { error: 'too_many_decimals' };
  }
  const magnitude = fractionDigits ? `${integerPart}.${fractionDigits}` : integerPart;
  const isZero = !/[1-9]/.test(magnitude);
  return { value: isZero ? magnitude : sign + magnitude };
}
