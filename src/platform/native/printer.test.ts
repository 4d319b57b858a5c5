import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { fileStore } from './fileStore';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(async () => {
  const { uri } = await fileStore.createTemporaryFile('0F3A.pdf', 'application/pdf', 'aGk=');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
});

it('prints on A4 pages', async () => {
  await printer.printToPdf('<p>Text</p>', 'Claim.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Text</p>', width: 595, height: 842 }),
  );
});

it('gives the file the name that the share sheet shows', async () => {
  const pdf = await printer.printToPdf('<p>Text</p>', 'Expense claim 1042.pdf');

  expect(new File(pdf.uri).name).toBe('Expense claim 1042.pdf');
});
