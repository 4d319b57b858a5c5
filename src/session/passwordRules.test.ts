import { meetsPasswordRules } from './passwordRules';

it.each(['abcdefghi1', 'đường phố 12', '领収書领収書领収書1'])('accepts %j', (password) => {
  expect(meetsPasswordRules(password)).toBe(true);
});

it.each(['abcdefgh1', 'abcdefghij', '1234567890', '😀😀😀😀a1'])('refuses %j', (password) => {
  expect(meetsPasswordRules(password)).toBe(false);
});
