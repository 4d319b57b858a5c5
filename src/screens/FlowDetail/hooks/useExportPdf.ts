import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLanguage } from '@/locales/i18n';
import { buildFlowHtml, getPdfName } from '@/pdf/flowDocument';
import { ImageLoadError, loadInlineImages } from '@/pdf/inlineImages';
import { usePlatform } from '@/platform/PlatformProvider';
import type { FlowDetail } from '@/services/generated';

/** Prints the flow to a PDF, and opens the share sheet. */
export function useExportPdf(flow: FlowDetail) {
  const { t } = useTranslation('flowDetail', { keyPrefix: 'export' });
  const { fileStore, printer, shareSheet } = usePlatform();
  const { timeZone } = useCurrentUser().organization;
  const language = useLanguage();

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const images = await loadInlineImages(fileStore, flow.attachments);
      const { repeatsTableHeaders } = printer;
      const html = buildFlowHtml({ flow, images, language, timeZone, repeatsTableHeaders });
      await shareSheet.shareFile(await printer.printToPdf(html, getPdfName(flow)));
    },
  });

  const errorMessage =
    error instanceof ImageLoadError ? t('imageFailed', { name: error.imageName }) : t('failed');
  return { exportPdf: () => mutate(), isExporting: isPending, error: error && errorMessage };
}
