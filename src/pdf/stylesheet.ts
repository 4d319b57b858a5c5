import { PAGE_MARGIN_POINTS } from '@/platform/printer';
import tokens from '@/theme/tokens.json';

const colors = tokens.colors.light;

// System fonts, because they cover every script that a name can be written in.
const FONT_FAMILY = "-apple-system, Roboto, 'Noto Sans', sans-serif";

const CONTENT_STYLES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { font: 9.5pt/1.45 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere; }
  bdi { white-space: pre-wrap; }
  .muted, dt, footer { color: ${colors.textMuted}; }

  header, .heading { display: flex; justify-content: space-between; gap: 18pt; }
  header { align-items: baseline; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.selected}; }
  header .muted, .status { flex: none; }
  .organization { font-size: 13pt; font-weight: 700; color: ${colors.selected}; }
  .heading { align-items: flex-start; margin: 20pt 0 14pt; }
  h1 { font-size: 22pt; line-height: 1.2; }
  .subtitle { margin-top: 2pt; font-size: 12pt; color: ${colors.textMuted}; }
  .status { margin-top: 4pt; padding: 3pt 10pt; border-radius: 12pt; font-weight: 700;
    color: ${colors.success}; background: ${colors.successTint}; }
  h2 { margin: 22pt 0 6pt; font-size: 12.5pt; break-after: avoid; }
  h3 { margin-top: 12pt; font-size: 10pt; break-after: avoid; }
  footer { margin-top: 16pt; font-size: 8pt; }

  .summary { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 8pt 18pt;
    padding: 12pt 14pt; border-radius: 8pt; background: ${colors.background}; }
  .summary dt { font-size: 8pt; }
  .summary dd { font-weight: 700; }
  .summary .muted { font-weight: 400; }
  .summary .total { text-align: right; }
  .summary .total dd { font-size: 15pt; line-height: 1.2; }

  .field { display: flex; gap: 14pt; padding: 5pt 0; border-bottom: 0.5pt solid ${colors.divider}; }
  .field dt { flex: 0 0 28%; }
  .field dd { flex: 1; min-width: 0; }
  .file + .file { margin-top: 2pt; }
  figure { display: inline-block; max-width: 100%; margin: 3pt 8pt 3pt 0; vertical-align: top;
    break-inside: avoid; }
  img { display: block; max-width: 100%; max-height: 240pt; border-radius: 4pt; }
  figcaption { margin-top: 3pt; font-size: 8pt; }
  .signature-field { break-inside: avoid; }
  .signature-field img { max-width: 200pt; max-height: 80pt; }
  .signature-field figcaption { display: none; }

  table { width: 100%; margin: 6pt 0 10pt; border-collapse: collapse; font-size: 9pt; }
  tr { break-inside: avoid; }
  th, td { padding: 4.5pt 6pt; text-align: left; vertical-align: top; }
  th { font-size: 8pt; color: ${colors.onSelected}; background: ${colors.selected};
    overflow-wrap: break-word; }
  td { border-bottom: 0.5pt solid ${colors.divider}; }
  .index, .decision, .timestamp { width: 1%; white-space: nowrap; }
  .block { break-inside: avoid; }
  .block table { table-layout: fixed; }
  .block .index { width: 38pt; }
  .text { min-width: 60pt; }
  .number { min-width: 76pt; text-align: right; font-variant-numeric: tabular-nums; }
  td.date bdi { white-space: nowrap; }
  .total-row { font-weight: 700; background: ${colors.background}; break-before: avoid; }
  .total-row td { border-bottom: none; }

  .timeline td { padding-top: 7pt; padding-bottom: 7pt; }
  .decision { padding-right: 18pt; font-weight: 700; color: ${colors.textMuted}; }
  .decision.approved { color: ${colors.success}; }
  blockquote { margin: 3pt 0; padding-left: 7pt; border-left: 2pt solid ${colors.divider}; }
`;

export function buildStylesheet(flowNumber: number | null): string {
  const marginStyle = `font: 8pt ${FONT_FAMILY}; color: ${colors.textMuted};`;
  return `
    @page {
      size: A4;
      margin: ${PAGE_MARGIN_POINTS}pt;
      @bottom-left { content: '#${flowNumber}'; ${marginStyle} }
      @bottom-right { content: counter(page) ' / ' counter(pages); ${marginStyle} }
    }
    ${CONTENT_STYLES}
  `;
}
