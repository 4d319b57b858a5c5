export const MIN_PASSWORD_LENGTH = 10;

export const PASSWORD_RULES = [
  { name: 'length', isMet: (password: string) => [...password].length >= MIN_PASSWORD_LENGTH },
  { name: 'letter', isMet: (password: string) => /\p{L}/u.test(password) },
  { name: 'digit', isMet: (password: string) => /\p{Nd}/u.test(password) },
] as const;

export function meetsPasswordRules(password: string): boolean {
  return PASSWORD_RULES.every((rule) => rule.isMet(password));
}
