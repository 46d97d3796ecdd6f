import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { expect as baseExpect } from '@playwright/test';

import { createLinkedDocument, PDF_BYTES, PNG_BYTES } from '../apps/api/test/document-uploads';
import { setUpTestServer } from '../apps/api/test/test-server';
import { buildPdf } from '../dev/server/demo/build-pdf';
import { setUpTestBrowser } from './test-browser';

const HEIC_HEADER_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
const PAGE_COUNT = 30;
const LONG_PDF_BYTES = buildPdf(
  Array.from({ length: PAGE_COUNT }, (_, index) => [
    `Article ${index + 1}.`,
    'https://club.example',
  ]),
);

const expect = baseExpect.configure({ timeout: 30_000 });
const browser = await setUpTestBrowser();
const server = await setUpTestServer();

function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

/** Opens a phone-sized page that records CSP violations and the messages posted to the app. */
async function openPage() {
  const page = await browser.newPage({
    viewport: { width: 390, height: 700 },
    isMobile: true,
    hasTouch: true,
  });
  await page.addInitScript(`
    window.violations = [];
    window.messages = [];
    window.ReactNativeWebView = { postMessage: (message) => messages.push(message) };
    addEventListener('securitypolicyviolation', (event) => violations.push(event.violatedDirective));
  `);
  return page;
}

async function openViewer(bytes, page?) {
  const { link } = await createLinkedDocument(server, bytes);
  const viewerPage = page ?? (await openPage());
  await viewerPage.goto(link.viewerUrl);
  return viewerPage;
}

function locatePdfPage(page, pageNumber) {
  return page.locator(`.page[data-page-number="${pageNumber}"]`);
}

async function waitForDrawnText(page, pageNumber) {
  const canvas = locatePdfPage(page, pageNumber).locator('canvas').first();
  const hasDarkPixel = () =>
    canvas.evaluate((element) => {
      const { data } = element.getContext('2d').getImageData(0, 0, element.width, element.height);
      return data[0] === 255 && data.some((value) => value < 100);
    });
  await expect.poll(hasDarkPixel).toBe(true);
}

async function getWidth(locator) {
  return (await locator.boundingBox()).width;
}

async function submitPassword(page, password) {
  await page.getByLabel('Document password').fill(password);
  await page.getByRole('button', { name: 'Open document' }).click();
}

test('a multi-page PDF renders its first and last page under the CSP', async () => {
  const page = await openViewer(LONG_PDF_BYTES);
  await waitForDrawnText(page, 1);

  await locatePdfPage(page, PAGE_COUNT).scrollIntoViewIfNeeded();

  await waitForDrawnText(page, PAGE_COUNT);
  await expect(page.getByText('Page 30 of 30')).toBeVisible();
  assert.deepEqual(await page.evaluate('violations'), []);
});

test('the CSP lets the pdf.js worker load its decoder for scanned pages', async () => {
  const page = await openViewer(PDF_BYTES);
  await waitForDrawnText(page, 1);
  const [worker] = page.workers();

  const decoder = await worker.evaluate(
    `WebAssembly.compileStreaming(fetch('/pdfjs/wasm/jbig2.wasm')).then(String)`,
  );

  assert.equal(decoder, '[object WebAssembly.Module]');
});

test('distant pages are not drawn', async () => {
  const page = await openViewer(LONG_PDF_BYTES);
  await waitForDrawnText(page, 1);
  assert.equal(await locatePdfPage(page, PAGE_COUNT).locator('canvas').count(), 0);
});

test('the bytes are fetched once', async () => {
  const page = await openViewer(LONG_PDF_BYTES);
  await locatePdfPage(page, PAGE_COUNT).scrollIntoViewIfNeeded();
  await waitForDrawnText(page, PAGE_COUNT);
  assert.equal(
    (await page.requests()).filter((request) => request.url().endsWith('/content')).length,
    1,
  );
});

test('a URL in a PDF is not a link', async () => {
  const page = await openViewer(LONG_PDF_BYTES);
  await expect(locatePdfPage(page, 2).getByText('https://club.example')).toBeAttached();
  assert.equal(await page.getByRole('link').count(), 0);
});

for (const [formatName, bytes, selector] of [
  ['PDF', PDF_BYTES, '.page'],
  ['PNG', PNG_BYTES, 'img'],
]) {
  test(`the buttons enlarge a ${formatName} and fit it again`, async () => {
    const page = await openViewer(bytes);

    await page.getByRole('button', { name: 'Zoom in' }).click();
    await expect.poll(() => getWidth(page.locator(selector))).toBeGreaterThan(550);

    await page.getByRole('button', { name: 'Fit to screen' }).click();
    await expect.poll(() => getWidth(page.locator(selector))).toBeLessThanOrEqual(390);
  });
}

test('a pinch enlarges a PDF', async () => {
  const page = await openViewer(PDF_BYTES);
  await waitForDrawnText(page, 1);
  const session = await page.context().newCDPSession(page);

  for (const offset of [20, 60, 100, 140]) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [195 - offset, 195 + offset].map((x, id) => ({ id, x, y: 200 })),
    });
  }

  await expect.poll(() => getWidth(locatePdfPage(page, 1))).toBeGreaterThan(500);
});

test('a protected PDF refuses a wrong password and opens with the correct one', async () => {
  const page = await openViewer(readFixture('password-lineout.pdf'));

  await submitPassword(page, 'incorrect');
  await expect(page.getByText('The password is not correct.')).toBeVisible();

  await submitPassword(page, 'lineout');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
});

test('a photo is shown in its EXIF orientation', async () => {
  const page = await openViewer(readFixture('16x8-exif-orientation-6.jpg'));
  const size = await page
    .getByRole('img')
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);
  assert.deepEqual(size, [8, 16]);
});

test('an image that the WebView cannot decode is explained by its format', async () => {
  const page = await openViewer(HEIC_HEADER_BYTES);
  await expect(page.getByText('This device cannot show HEIC images')).toBeVisible();
});

test('a damaged PDF is explained', async () => {
  const page = await openViewer('%PDF-1.4 truncated');
  await expect(page.getByText('This PDF cannot be shown')).toBeVisible();
});

test('a WebView that cannot parse pdf.js is told to update', async () => {
  const page = await openPage();
  await page.route('**/pdf.min.mjs', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: 'unsupported syntax' }),
  );

  await openViewer(PDF_BYTES, page);

  await expect(page.getByText(/update “Android System WebView”/)).toBeVisible();
});

test('a link that expires between the page and its bytes is reported to the app', async () => {
  const page = await openPage();
  await page.route('**/content', (route) => {
    server.clock.advanceTime(300_000);
    return route.continue();
  });

  await openViewer(PDF_BYTES, page);

  await expect.poll(() => page.evaluate('messages')).toEqual(['expired']);
});

test('a reload after 5 minutes shows that the link expired', async () => {
  const page = await openViewer(PNG_BYTES);
  server.clock.advanceTime(300_000);

  await page.reload();

  await expect(page.getByText('Link expired – reopen')).toBeVisible();
});
