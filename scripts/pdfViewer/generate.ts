/**
 * Writes the page that previews PDF attachments. Android's WebView cannot show a PDF, so the page
 * carries pdf.js. As an asset, it works offline and stays out of the JavaScript bundle.
 */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const OUTPUT_PATH = path.join(__dirname, '../../src/assets/generated/pdfViewer.html');

// What pdf.js would otherwise fetch: decoders for scans, CJK encodings, and the two standard fonts
// that have no system substitute.
const RESOURCE_PATTERNS = {
  wasm: /^(jbig2|openjpeg)\.wasm$/,
  cmaps: /\.bcmap$/,
  standard_fonts: /^Foxit(Symbol|Dingbats)\.pfb$/,
};

function readResources(): Record<string, string> {
  const entries = Object.entries(RESOURCE_PATTERNS).flatMap(([directory, pattern]) =>
    readdirSync(path.join(PDFJS_DIRECTORY, directory))
      .filter((name) => pattern.test(name))
      .map((name) => [name, readFileSync(path.join(PDFJS_DIRECTORY, directory, name), 'base64')]),
  );
  return Object.fromEntries(entries);
}

function inlineModule(...pathSegments: string[]): string {
  return `<script type="module">${readFileSync(path.join(...pathSegments), 'utf8')}</script>`;
}

const page = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<meta http-equiv="Content-Security-Policy" content="connect-src 'none'">
<style>${readFileSync(path.join(__dirname, 'viewer.css'), 'utf8')}</style>
<main></main>
<script id="resources" type="application/json">${JSON.stringify(readResources())}</script>
${inlineModule(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.min.mjs')}
${inlineModule(PDFJS_DIRECTORY, 'legacy/build/pdf.min.mjs')}
${inlineModule(__dirname, 'viewer.js')}
`;

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, page);
