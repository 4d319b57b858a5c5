// Runs inside the web view. The app appends the PDF, in base64, as the element #document.
// The legacy build of pdf.js polyfills `Uint8Array.fromBase64`.

// Sharp at a moderate pinch zoom, and far below the canvas memory limit of iOS.
const CANVAS_PIXEL_COUNT = 4_000_000;

const resources = JSON.parse(document.getElementById('resources').textContent);

function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportError(error) {
  postToApp({ type: 'error', isPasswordProtected: error.name === 'PasswordException' });
}

class InlineDataFactory {
  async fetch({ filename }) {
    return Uint8Array.fromBase64(resources[filename]);
  }
}

async function drawPage(page, section) {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(CANVAS_PIXEL_COUNT / (width * height)) });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  section.replaceChildren(canvas);
  await page.render({ canvas, viewport }).promise;

  // Screen readers read a canvas's fallback content.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => item.str).join(' ');
}

function observeSection(section, rootMargin, onChange) {
  const observer = new IntersectionObserver((entries) => onChange(entries.at(-1).isIntersecting), {
    root: document,
    rootMargin,
  });
  observer.observe(section);
}

function appendPage(page, pageCount) {
  const { width, height } = page.getViewport({ scale: 1 });
  const section = document.createElement('section');
  section.style.aspectRatio = `${width} / ${height}`;
  document.querySelector('main').append(section);

  // Only the pages near the viewport hold a canvas, so memory does not grow with the page count.
  observeSection(section, '100% 0px', (isNear) => {
    if (isNear) {
      drawPage(page, section).catch(reportError);
    } else {
      section.replaceChildren();
    }
  });
  observeSection(section, '-50% 0px', (isCentered) => {
    if (isCentered) {
      postToApp({ type: 'page', pageNumber: page.pageNumber, pageCount });
    }
  });
}

async function showDocument() {
  const pdf = await window.pdfjsLib.getDocument({
    data: Uint8Array.fromBase64(document.getElementById('document').textContent),
    BinaryDataFactory: InlineDataFactory,
    isEvalSupported: false,
  }).promise;

  postToApp({ type: 'page', pageNumber: 1, pageCount: pdf.numPages });
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    appendPage(await pdf.getPage(pageNumber), pdf.numPages);
  }
}

showDocument().catch(reportError);
