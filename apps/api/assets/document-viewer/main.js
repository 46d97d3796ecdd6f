import { showImage } from './image-view.js';
import { showPdf } from './pdf-view.js';

const ZOOM_STEP = 1.5;

const { formatName } = document.body.dataset;
const notice = document.getElementById('notice');

function showNotice(title, message) {
  notice.querySelector('h1').textContent = title;
  notice.querySelector('p').textContent = message;
  notice.hidden = false;
}

/** Downloads the whole file, so that no later request outlives the link. Null after a failure. */
async function fetchContent() {
  const response = await fetch('content', { cache: 'no-store' }).catch(() => null);
  const content = response?.ok ? await response.arrayBuffer().catch(() => null) : null;
  if (content) return content;

  const isExpired = response?.status === 410;
  showNotice(
    isExpired ? 'Link expired – reopen' : 'The document did not load',
    'Open the document again in the app.',
  );
  // A WebView reports HTTP errors of the page only, not those of its requests.
  window.ReactNativeWebView?.postMessage(isExpired ? 'expired' : 'failed');
  return null;
}

function showRenderingFailure(error) {
  if (error.name === 'NotSupportedError') {
    showNotice(
      'The PDF viewer did not start',
      'Reload the document. If this happens again, update “Android System WebView” in the Play Store.',
    );
  } else if (formatName === 'HEIC' || formatName === 'TIFF') {
    showNotice(
      `This device cannot show ${formatName} images`,
      'Open it on an iPad or iPhone, or upload it again as a JPEG or PDF.',
    );
  } else {
    showNotice(`This ${formatName} cannot be shown`, 'The file may be damaged. Upload it again.');
  }
}

function showToolbar({ multiplyZoom, resetZoom }) {
  document.getElementById('zoom-in').addEventListener('click', () => multiplyZoom(ZOOM_STEP));
  document.getElementById('zoom-out').addEventListener('click', () => multiplyZoom(1 / ZOOM_STEP));
  document.getElementById('zoom-reset').addEventListener('click', resetZoom);
  document.getElementById('toolbar').hidden = false;
}

async function showDocument() {
  const content = await fetchContent();
  if (!content) return;
  const showContent = formatName === 'PDF' ? showPdf : showImage;
  showToolbar(await showContent(content, document.getElementById('viewport')));
  notice.hidden = true;
}

showDocument().catch(showRenderingFailure);
