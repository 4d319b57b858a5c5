import { parseCode } from './signInCode';

it.each([
  ['482913', '482913'],
  [' 048 291', '048291'],
  ['482-913\n', '482913'],
  ['4 8 2 9 1 3', '482913'],
  ['Valid for 10 minutes: your code is 482913.', '482913'],
  ['48', '48'],
  ['4829135', '482913'],
  ['no digits', ''],
])('parses %j as %j', (text, expectedCode) => {
  expect(parseCode(text)).toBe(expectedCode);
});

it('replaces the typed digits with a pasted code', () => {
  expect(parseCode('11482913', '11')).toBe('482913');
});
