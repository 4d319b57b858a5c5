import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import viewerPage from '@/assets/generated/pdfViewer.html';
import { QueryFallback } from '@/components/composites/QueryFallback';
import { LOCAL_FILE_QUERY_OPTIONS } from '@/hooks/attachments';
import { queryKeys } from '@/hooks/queryKeys';
import type { FileStore } from '@/platform/fileStore';
import { usePlatform } from '@/platform/PlatformProvider';

import { LoadingPreview } from './LoadingPreview';

export interface PdfPosition {
  pageNumber: number;
  pageCount: number;
}

export type PreviewFailure = 'unreadable' | 'passwordProtected';

/** What scripts/pdfViewer/viewer.js posts. */
type ViewerMessage =
  ({ type: 'page' } & PdfPosition) | { type: 'error'; isPasswordProtected: boolean };

interface PdfPreviewProps {
  uri: string;
  name: string;
  onPositionChange: (position: PdfPosition) => void;
  onFailure: (failure: PreviewFailure) => void;
}

async function buildViewerHtml(fileStore: FileStore, uri: string): Promise<string> {
  const [html, base64] = await Promise.all([
    fileStore.readAssetText(viewerPage),
    fileStore.readBase64(uri),
  ]);
  return `${html}<script id="document" type="text/plain">${base64}</script>`;
}

export function PdfPreview({ uri, name, onPositionChange, onFailure }: PdfPreviewProps) {
  const { fileStore, WebView } = usePlatform();
  const [isRendered, setIsRendered] = useState(false);
  const query = useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    queryKey: queryKeys.pdfPreview(uri),
    queryFn: () => buildViewerHtml(fileStore, uri),
  });

  function handleMessage(json: string) {
    const message: ViewerMessage = JSON.parse(json);
    if (message.type === 'error') {
      onFailure(message.isPasswordProtected ? 'passwordProtected' : 'unreadable');
    } else {
      setIsRendered(true);
      onPositionChange(message);
    }
  }

  if (!query.data) return <QueryFallback query={query} skeleton={<LoadingPreview />} />;
  return (
    <>
      <WebView
        html={query.data}
        accessibilityLabel={name}
        onMessage={handleMessage}
        onError={() => onFailure('unreadable')}
      />
      {!isRendered && <LoadingPreview />}
    </>
  );
}
