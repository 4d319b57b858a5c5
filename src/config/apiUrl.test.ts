import { getReleaseApiUrl } from './apiUrl';

it('accepts an HTTPS address', () => {
  expect(getReleaseApiUrl('https://countersign.test')).toBe('https://countersign.test');
});

it.each(['http://countersign.test', 'http://localhost:8000', 'countersign.test', ''])(
  'refuses the address "%s"',
  (apiUrl) => {
    expect(() => getReleaseApiUrl(apiUrl)).toThrow('must start with https://');
  },
);
