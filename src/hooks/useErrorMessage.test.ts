import { renderHook } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { errors } from '@/locales/en/errors';
import '@/locales/i18n';
import { ApiError } from '@/services/ApiError';

import { useErrorMessage } from './useErrorMessage';

const SERVER_DIRECTORY = path.join(__dirname, '../../server/countersign');
const WORKSPACE_FILE_PATTERN = /^(workspace|administration)\//;
const WORKSPACE_ONLY_CODES = ['entitlement_out_of_range', 'reason_required'];

function readServerErrorCodes() {
  return readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.py') && !WORKSPACE_FILE_PATTERN.test(file))
    .map((file) => readFileSync(path.join(SERVER_DIRECTORY, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(/^ {4}code = "(\w+)"$/gm)].map((match) => match[1]));
}

function getErrorMessage(error) {
  return renderHook(useErrorMessage).result.current(error);
}

it('has a message for every error code of the API', () => {
  const serverCodes = readServerErrorCodes();

  expect(serverCodes).toContain('already_decided');
  expect([...Object.keys(errors), ...WORKSPACE_ONLY_CODES]).toEqual(
    expect.arrayContaining(serverCodes),
  );
});

it('interpolates the details of an error', () => {
  const details = { retryAfterMinutes: 15 };
  const error = new ApiError(429, { code: 'throttled', message: '', details });

  expect(getErrorMessage(error)).toBe('Too many attempts. Try again in 15 min.');
});

it.each([
  ['an unknown code', new ApiError(422, { code: 'added_later', message: 'Technical text' })],
  ['a programming error', new TypeError('undefined is not a function')],
])('hides the technical text of %s', (_name, error) => {
  expect(getErrorMessage(error)).toBe(errors.unexpected);
});
