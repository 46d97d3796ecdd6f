import { screen } from '@testing-library/react-native';

import {
  DOCUMENT_TITLE,
  findLoadedDocument,
  openDocumentsTab,
  pickDocument,
  pressPdfRow,
  uploadPdf,
} from '@/test/document-interactions';
import { enterText, pressButton, waitForTextRemoval } from '@/test/interactions';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let agent;
let device;
beforeEach(async () => {
  ({ agent, device } = await openDocumentsTab(api));
});

function injectFault(pathSuffix, fault) {
  device.network.chooseFault = ({ url }) => (url.endsWith(pathSuffix) ? fault : undefined);
}

test('an uploaded file is listed with its title, type, size, date and uploader', async () => {
  await uploadPdf(device);

  expect(screen.getByText(DOCUMENT_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('PDF · 1 KB')).toBeOnTheScreen();
  expect(screen.getByText('1 Mar 2025 · Paul Roche')).toBeOnTheScreen();
});

test('a file of another type is refused in plain words', async () => {
  await pickDocument(device, { bytes: Buffer.from('<svg/>') });

  expect(await screen.findByText(/^Not uploaded: choose a PDF, or an image/)).toBeOnTheScreen();
});

test('an oversize file of unreported size is refused in plain words', async () => {
  await pickDocument(device, { bytes: Buffer.alloc(26_214_401), sizeBytes: null });

  expect(await screen.findByText('Not uploaded: the file is larger than 25 MB.')).toBeOnTheScreen();
});

test('a failed upload can be sent again without picking the file again', async () => {
  injectFault('/documents', 'drop_request');
  await pickDocument(device);
  await screen.findByText('Not uploaded');
  injectFault('/documents', undefined);

  await pressButton('Upload again');

  expect(await screen.findByText('PDF · 1 KB')).toBeOnTheScreen();
});

test('cancelling removes the row of an upload', async () => {
  injectFault('/documents', 'drop_request');
  await pickDocument(device);
  await screen.findByText('Not uploaded');

  await pressButton('Cancel upload');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('an upload whose response was lost is listed once', async () => {
  injectFault('/documents', 'drop_response');

  await uploadPdf(device);

  expect(screen.getAllByText(DOCUMENT_TITLE)).toHaveLength(1);
});

test('a document can be renamed', async () => {
  await uploadPdf(device);

  await pressButton(`Actions for ${DOCUMENT_TITLE}`);
  await pressButton('Rename');
  await enterText('Title', 'Contract 2025');
  await pressButton('Save');

  expect(await screen.findByText('Contract 2025')).toBeOnTheScreen();
  expect(await agent.getItems('/documents')).toMatchObject([{ title: 'Contract 2025' }]);
});

test('a document is deleted only after confirmation', async () => {
  await uploadPdf(device);

  await pressButton(`Actions for ${DOCUMENT_TITLE}`);
  await pressButton('Delete');
  await screen.findByText('Delete this document?');
  expect(await agent.getItems('/documents')).toHaveLength(1);

  await pressButton('Delete document');
  await screen.findByText('No documents yet');
  expect(await agent.getItems('/documents')).toEqual([]);
});

test('offline, a document is listed but does not open', async () => {
  await uploadPdf(device);
  device.network.setOnline(false);
  await screen.findByText('Documents cannot be opened offline.');

  await pressPdfRow();

  expect(screen.getByRole('button', { name: DOCUMENT_TITLE })).toBeDisabled();
  expect(screen.queryByRole('heading', { name: DOCUMENT_TITLE })).toBeNull();
});

test('the viewer offers another try when the link request fails', async () => {
  await uploadPdf(device);
  injectFault('/link', 'drop_request');
  await pressPdfRow();
  await screen.findByText('The document did not open');
  injectFault('/link', undefined);

  await pressButton('Try again');

  expect(await findLoadedDocument()).toBeOnTheScreen();
});

test('the viewer closes a document that was deleted on another device', async () => {
  await uploadPdf(device);
  await pressPdfRow();
  await findLoadedDocument();
  const [document] = await agent.getItems('/documents');

  await agent.delete(`/documents/${document.id}`);

  await waitForTextRemoval(/^Loaded /);
  expect(screen.getByText('This document has been deleted')).toBeOnTheScreen();
});
