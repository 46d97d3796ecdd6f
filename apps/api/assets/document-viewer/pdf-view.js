const PDFJS_URL = `${location.origin}/pdfjs`;
/** The limit that pdf.js's own viewer applies on mobile devices. */
const MAX_CANVAS_PIXELS = 5_242_880;
const MIN_SCALE = 0.25;
const MAX_SCALE = 8;
/** While the scale keeps changing, pages are stretched instead of redrawn. */
const REDRAW_DELAY_MS = 300;

async function importPdfjs() {
  try {
    // pdf_viewer.mjs reads a global that pdf.min.mjs sets, so the order matters.
    const core = await import(`${PDFJS_URL}/legacy/build/pdf.min.mjs`);
    return { ...core, ...(await import(`${PDFJS_URL}/legacy/web/pdf_viewer.mjs`)) };
  } catch (error) {
    throw new DOMException(`Importing pdf.js failed: ${error.message}`, 'NotSupportedError');
  }
}

function requestPassword(wasIncorrect) {
  const form = document.getElementById('password-form');
  document.getElementById('notice').hidden = true;
  document.getElementById('password-error').hidden = !wasIncorrect;
  form.hidden = false;
  form.elements.password.focus();

  return new Promise((resolve) => {
    form.onsubmit = (event) => {
      event.preventDefault();
      resolve(form.elements.password.value);
      form.reset();
      form.hidden = true;
    };
  });
}

function loadPdf(pdfjs, content) {
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/legacy/build/pdf.worker.min.mjs`;
  const loadingTask = pdfjs.getDocument({
    data: content,
    cMapUrl: `${PDFJS_URL}/cmaps/`,
    iccUrl: `${PDFJS_URL}/iccs/`,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
  });
  loadingTask.onPassword = (submitPassword, reason) =>
    requestPassword(reason === pdfjs.PasswordResponses.INCORRECT_PASSWORD).then(submitPassword);
  return loadingTask.promise;
}

/** PDFViewer draws only the pages near `viewport`, and releases the canvases of distant ones. */
function createViewer(pdfjs, viewport) {
  viewport.append(Object.assign(document.createElement('div'), { className: 'pdfViewer' }));
  return new pdfjs.PDFViewer({
    container: viewport,
    eventBus: new pdfjs.EventBus(),
    // Draws signatures and filled-in form fields without making them editable.
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
}

export async function showPdf(content, viewport) {
  const pdfjs = await importPdfjs();
  const pdf = await loadPdf(pdfjs, content);
  const viewer = createViewer(pdfjs, viewport);

  function showPageNumber() {
    const text = `Page ${viewer.currentPageNumber} of ${pdf.numPages}`;
    document.getElementById('page-indicator').textContent = text;
  }

  function multiplyZoom(factor, origin = [viewport.clientWidth / 2, viewport.clientHeight / 2]) {
    const isAtLimit =
      factor > 1 ? viewer.currentScale >= MAX_SCALE : viewer.currentScale <= MIN_SCALE;
    if (isAtLimit) return;
    viewer.updateScale({ scaleFactor: factor, origin, drawingDelay: REDRAW_DELAY_MS });
  }

  function resetZoom() {
    viewer.currentScaleValue = 'page-width';
  }

  // PDFViewer rounds its scale to 1%, which would drop the small steps of a slow pinch.
  let pinchScale;
  new pdfjs.TouchManager({
    container: viewport,
    signal: new AbortController().signal,
    onPinchStart: () => (pinchScale = viewer.currentScale),
    onPinching(origin, previousDistance, distance) {
      pinchScale *= distance / previousDistance;
      multiplyZoom(pinchScale / viewer.currentScale, origin);
    },
  });
  window.addEventListener('resize', () => {
    if (viewer.currentScaleValue === 'page-width') resetZoom();
    viewer.update();
  });
  viewer.eventBus.on('pagesinit', resetZoom);
  viewer.eventBus.on('pagechanging', showPageNumber);

  viewer.setDocument(pdf);
  await pdf.getPage(1);
  showPageNumber();
  return { multiplyZoom, resetZoom };
}
