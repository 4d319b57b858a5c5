import { act, renderHook } from '@testing-library/react-native';

import { createLocalFile } from '@/platform/testing/fakeAdapters';
import { NETWORK_FAILURE } from '@/testing/fakeApi';
import { createTestEnvironment } from '@/testing/renderScreen';

import { useLeaveUploads } from './uploads';

async function uploadLeaveFile(routes = {}) {
  const environment = createTestEnvironment({ routes: { 'POST /attachments': {}, ...routes } });
  const { result } = renderHook(() => useLeaveUploads('request-1', []), environment);
  const queue = result.current;
  await act(() => queue.addFile(createLocalFile(), null));
  return { ...environment, queue, fileId: queue.uploads[0].id };
}

describe('useLeaveUploads', () => {
  it('uploads under the id of the request', async () => {
    const { api } = await uploadLeaveFile();

    const [{ body }] = api.getRequests('POST /attachments');
    expect([body.get('ownerType'), body.get('ownerId')]).toEqual(['leave', 'request-1']);
  });

  it('deletes a removed file from the server', async () => {
    const { api, queue, fileId } = await uploadLeaveFile({ 'DELETE /attachments/*': {} });

    await queue.removeFile(fileId);

    expect(api.getRequests(`DELETE /attachments/${fileId}`)).toHaveLength(1);
  });

  it('keeps a file attached if the server could not delete it', async () => {
    const { queue, fileId } = await uploadLeaveFile({ 'DELETE /attachments/*': NETWORK_FAILURE });

    await expect(queue.removeFile(fileId)).rejects.toThrow();

    expect(queue.uploads).toHaveLength(1);
  });
});
