export const CODE_LENGTH = 6;

const CODE_PATTERN = /(?:^|\D)((?:\d[\s-]?){6})(?!\d)/;

/**
 * Returns the digits of typed or pasted text, such as "048 291" or a sentence from the mail.
 * A whole code that is pasted after `previousCode` replaces it.
 */
export function parseCode(text: string, previousCode = ''): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const codeText = CODE_PATTERN.exec(addedText)?.[1] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
