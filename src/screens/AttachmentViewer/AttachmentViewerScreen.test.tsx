import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters, createLocalFile } from '@/platform/testing/fakeAdapters';
import { createAttachment } from '@/testing/flowDetailFactories';
import { renderScreen } from '@/testing/renderScreen';

import { AttachmentViewerScreen } from './AttachmentViewerScreen';

const PDF = createAttachment();

function renderViewer(attachment, options = {}) {
  return renderScreen(AttachmentViewerScreen, { params: { attachment }, ...options });
}

async function postFromPage(message) {
  fireEvent(await screen.findByLabelText(PDF.name), 'message', JSON.stringify(message));
}

it("downloads the file with the user's token", async () => {
  const { adapters } = await renderViewer(PDF);

  await screen.findByLabelText(PDF.name);
  expect(adapters.fileStore.downloadFile).toHaveBeenCalledWith({
    fileId: PDF.id,
    name: PDF.name,
    url: 'https://countersign.test/attachments/attachment-1',
    headers: { Authorization: 'Bearer test-token' },
  });
});

it("shows a draft's own copy while offline", async () => {
  const adapters = createFakeAdapters();
  await adapters.fileStore.keepFile(PDF.id, createLocalFile());

  await renderViewer(PDF, { adapters, isOnline: false });

  expect(await screen.findByLabelText(PDF.name)).toBeOnTheScreen();
  expect(adapters.fileStore.downloadFile).not.toHaveBeenCalled();
});

it('downloads again on Retry', async () => {
  const adapters = createFakeAdapters();
  adapters.fileStore.downloadFile.mockRejectedValueOnce(new Error('status 500'));
  await renderViewer(PDF, { adapters });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText(PDF.name)).toBeOnTheScreen();
});

it('shows an image', async () => {
  await renderViewer(createAttachment({ name: 'Lunch.jpg', mimeType: 'image/jpeg' }));

  const image = await screen.findByLabelText('Lunch.jpg');

  expect(image.props.source).toMatchObject([{ uri: 'file:///cache/attachment-1/Lunch.jpg' }]);
});

it("shows the PDF's current page", async () => {
  await renderViewer(PDF);

  await postFromPage({ type: 'page', pageNumber: 2, pageCount: 4 });

  expect(screen.getByText('Page 2 of 4')).toBeOnTheScreen();
});

it.each([
  [false, /may be damaged/],
  [true, /protected with a password/],
])('explains a PDF that fails with isPasswordProtected %s', async (isPasswordProtected, text) => {
  await renderViewer(PDF);

  await postFromPage({ type: 'error', isPasswordProtected });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens an office document through the share sheet', async () => {
  const file = { name: 'Budget.xls', mimeType: 'application/vnd.ms-excel' };
  const { adapters } = await renderViewer(createAttachment(file));

  fireEvent.press(await screen.findByRole('button', { name: 'Open in another app' }));

  await waitFor(() =>
    expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith({
      ...file,
      uri: 'file:///cache/attachment-1/Budget.xls',
    }),
  );
});
