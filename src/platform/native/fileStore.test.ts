import { File } from 'expo-file-system';

import { fileStore } from './fileStore';

const DOWNLOAD_REQUEST = {
  fileId: 'attachment-1',
  name: '領収書 März.pdf',
  url: 'https://api.test/attachments/attachment-1',
  headers: { Authorization: 'Bearer token' },
};

const createTextFile = (name = 'note.txt') =>
  fileStore.createTemporaryFile(name, 'text/plain', 'aGk=');

function mockDownload(error?: Error) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('content');
    if (error) {
      throw error;
    }
    return destination;
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteKeptFiles();
  await fileStore.deleteTemporaryFiles();
});

describe('kept files', () => {
  it('outlive the temporary files', async () => {
    await fileStore.keepFile('file-1', await createTextFile());

    await fileStore.deleteTemporaryFiles();

    expect(await fileStore.readBase64(await fileStore.getKeptFileUri('file-1'))).toBe('aGk=');
  });

  it('have no URI after deletion', async () => {
    await fileStore.keepFile('file-1', await createTextFile());

    await fileStore.deleteKeptFile('file-1');

    expect(await fileStore.getKeptFileUri('file-1')).toBeNull();
  });
});

describe('downloadFile', () => {
  it('sends the request headers', async () => {
    const download = mockDownload();

    await fileStore.downloadFile(DOWNLOAD_REQUEST);

    expect(download).toHaveBeenCalledWith(DOWNLOAD_REQUEST.url, expect.any(File), {
      headers: DOWNLOAD_REQUEST.headers,
    });
  });

  it('stores the file under its name', async () => {
    mockDownload();

    const uri = await fileStore.downloadFile(DOWNLOAD_REQUEST);

    expect(new File(uri).name).toBe('領収書 März.pdf');
  });

  it('downloads a file once', async () => {
    const download = mockDownload();

    await fileStore.downloadFile(DOWNLOAD_REQUEST);
    await fileStore.downloadFile(DOWNLOAD_REQUEST);

    expect(download).toHaveBeenCalledTimes(1);
  });

  it('does not return the partial file of a failed download', async () => {
    mockDownload(new Error('connection reset'));
    await expect(fileStore.downloadFile(DOWNLOAD_REQUEST)).rejects.toThrow();

    await expect(fileStore.downloadFile(DOWNLOAD_REQUEST)).rejects.toThrow('connection reset');
  });
});

describe('names on disk', () => {
  it('contain no path separator', async () => {
    const file = await createTextFile('../../Q1/Q2 [final].txt');

    expect(new File(file.uri).name).toBe('.._.._Q1_Q2 _final_.txt');
  });

  it('are shortened to 255 bytes and keep their extension', async () => {
    const file = await createTextFile(`${'領'.repeat(200)}.txt`);

    expect(new File(file.uri).name).toBe(`${'領'.repeat(81)}.txt`);
  });
});

it("appends a part in React Native's file shape", async () => {
  const formData = { append: jest.fn() };
  const file = await createTextFile();

  await fileStore.appendToFormData(formData, 'file', file);

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: file.uri,
    name: 'note.txt',
    type: 'text/plain',
  });
});
