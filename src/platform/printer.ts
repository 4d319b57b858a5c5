import type { LocalFile } from './fileStore';

export const PAGE_MARGIN_POINTS = 42;

export interface Printer {
  /** Whether a table that continues on the next page gets its header again. */
  repeatsTableHeaders: boolean;
  /** Renders `html` to a temporary A4 PDF called `name`. Images must be inline data URIs. */
  printToPdf(html: string, name: string): Promise<LocalFile>;
}
