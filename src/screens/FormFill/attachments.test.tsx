import { act, screen } from '@testing-library/react-native';

import { createDraft } from '@/testing/drafts';
import { createErrorResponse, NETWORK_FAILURE, neverRespond } from '@/testing/fakeApi';
import { setOnline } from '@/testing/renderScreen';

import {
  attachFiles,
  createField,
  createKeptUpload,
  flushTasks,
  getLocalDrafts,
  pressButton,
  RECEIPTS,
  renderFormFill,
  submitAndGetValues,
} from './testing/renderFormFill';

const getSubmitButton = () => screen.getByRole('button', { name: 'Submit' });

async function attachReceipt(routes) {
  const result = await renderFormFill([RECEIPTS], { routes });
  await attachFiles(result.adapters, {});
  return result;
}

describe('an upload', () => {
  it('is sent after the draft that refers to it', async () => {
    const { api } = await attachReceipt();

    const [draftRequest, uploadRequest] = api.requests.slice(-2);
    expect(uploadRequest.route).toBe('POST /attachments');
    expect(draftRequest.body.values).toEqual({ receipts: [uploadRequest.body.get('id')] });
  });

  it('shows its progress', async () => {
    const { api } = await attachReceipt({ 'POST /attachments': neverRespond });

    act(() => api.requests.at(-1).config.onUploadProgress({ progress: 0.6 }));

    const progressBar = screen.getByLabelText('Uploading receipt.pdf');
    expect(progressBar).toHaveAccessibilityValue({ now: 60 });
  });

  it('blocks Submit until it has finished', async () => {
    await attachReceipt({ 'POST /attachments': neverRespond });

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.getByText('Waiting for uploads to finish')).toBeOnTheScreen();
  });

  it('is cancelled by Remove', async () => {
    const { api } = await attachReceipt({ 'POST /attachments': neverRespond });

    await pressButton('Remove receipt.pdf');

    expect(api.getRequests('POST /attachments')[0].config.signal.aborted).toBe(true);
    expect(await submitAndGetValues(api)).toEqual({ receipts: [] });
  });

  it('waits while offline and starts on reconnection', async () => {
    const { api, adapters } = await renderFormFill([RECEIPTS]);
    setOnline(false);
    await attachFiles(adapters, {});
    expect(api.getRequests('POST /attachments')).toEqual([]);

    setOnline(true);
    await flushTasks();

    expect(api.getRequests('POST /attachments')).toHaveLength(1);
  });
});

describe('a failed upload', () => {
  it('blocks Submit and gives the server’s reason', async () => {
    const details = { maxMegabytes: 15 };

    await attachReceipt({
      'POST /attachments': createErrorResponse(413, 'file_too_large', { details }),
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/15 MB/);
    expect(getSubmitButton()).toBeDisabled();
  });

  it('is retried under the same id', async () => {
    const { api } = await attachReceipt({ 'POST /attachments': NETWORK_FAILURE });
    api.setRoute('POST /attachments', {});

    await pressButton('Retry receipt.pdf');

    const [firstId, secondId] = api
      .getRequests('POST /attachments')
      .map(({ body }) => body.get('id'));
    expect(secondId).toBe(firstId);
    expect(getSubmitButton()).toBeEnabled();
  });
});

describe('an app killed during an upload', () => {
  it('has already stored the file in its draft', async () => {
    await attachReceipt({ 'PUT /flows/*': neverRespond });

    expect(getLocalDrafts()).toMatchObject([
      { uploads: [{ name: 'receipt.pdf', isUploaded: false }] },
    ]);
  });

  it('resumes the upload when the draft opens', async () => {
    const { upload, adapters } = await createKeptUpload();

    const { api } = await renderFormFill([RECEIPTS], {
      draft: createDraft({ uploads: [upload] }),
      adapters,
    });

    expect(api.getRequests('POST /attachments')[0].body.get('id')).toBe(upload.id);
    expect(getSubmitButton()).toBeEnabled();
  });

  it('asks for the file again if the device has lost it', async () => {
    const { upload } = await createKeptUpload();

    await renderFormFill([RECEIPTS], { draft: createDraft({ uploads: [upload] }) });

    expect(screen.getByRole('alert')).toHaveTextContent(/no longer on your phone/);
  });
});

it('uploads a file again if the server no longer has it', async () => {
  const { upload, adapters } = await createKeptUpload({ isUploaded: true });
  const draft = createDraft({ uploads: [upload] });
  const { api } = await renderFormFill([RECEIPTS], { draft, adapters });

  await pressButton('Save draft');

  expect(api.getRequests('POST /attachments')).toHaveLength(1);
});

describe('picking files', () => {
  it.each([
    [{ name: 'scan.pdf', sizeBytes: 16 * 1024 * 1024 }, 'scan.pdf is larger than 15 MB.'],
    [{ name: 'logo.svg' }, 'logo.svg isn’t an image, a PDF or an office document.'],
  ])('refuses %p without a request', async (file, expected) => {
    const { api, adapters } = await renderFormFill([RECEIPTS]);

    await attachFiles(adapters, file);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(api.getRequests('POST /attachments')).toEqual([]);
  });

  it('leaves a slot for the signature', async () => {
    const { adapters } = await renderFormFill([RECEIPTS, createField('signature', 'Signature')]);
    const files = Array.from({ length: 10 }, (_, index) => ({ name: `${index + 1}.pdf` }));

    await attachFiles(adapters, ...files);

    expect(screen.getByRole('alert')).toHaveTextContent(
      '10.pdf wasn’t added: the attachment limit is 9.',
    );
  });

  it('reports full storage', async () => {
    const { adapters } = await renderFormFill([RECEIPTS]);
    adapters.fileStore.keepFile.mockRejectedValue(new Error('No space left on device'));

    await attachFiles(adapters, {});

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up space/);
  });

  it('links to the settings when camera access is denied', async () => {
    const { adapters } = await renderFormFill([RECEIPTS]);
    adapters.filePicker.takePhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Camera, for Receipts');
    await pressButton('Open settings');

    expect(screen.getByText(/needs camera access/)).toBeOnTheScreen();
    expect(adapters.filePicker.openSettings).toHaveBeenCalled();
  });

  it('offers no documents for an image field', async () => {
    await renderFormFill([createField('image', 'Photo')]);

    expect(screen.queryByRole('button', { name: 'Files, for Photo' })).toBeNull();
  });
});
