import { getFileError, getMaxFileCount } from './attachmentLimits';

const SIZE_LIMIT = 15 * 1024 * 1024;

describe('getFileError', () => {
  it.each([
    ['領収書 März.pdf', SIZE_LIMIT, null],
    ['SCAN.JPG', 1, null],
    ['receipt.pdf', SIZE_LIMIT + 1, 'file_too_large'],
    ['logo.svg', 1, 'file_type_not_allowed'],
    ['receipt.pdf.exe', 1, 'file_type_not_allowed'],
    ['pdf', 1, 'file_type_not_allowed'],
  ])('judges %p of %p bytes as %p', (name, sizeBytes, expected) => {
    expect(getFileError({ name, sizeBytes })).toBe(expected);
  });
});

it('reserves an attachment slot for each signature field', () => {
  expect(getMaxFileCount([{ type: 'file' }, { type: 'signature' }, { type: 'signature' }])).toBe(8);
});
