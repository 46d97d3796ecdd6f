import { screen } from '@testing-library/react-native';

import { PDF_BYTES } from '@/apps/api/test/document-uploads';

import { openClient, pressButton } from './interactions';
import { launchApp } from './render-app';

export const DOCUMENT_TITLE = 'Contrat signé Médard.pdf';

/** Launches the app on the Documents tab of a new client. */
export async function openDocumentsTab(api) {
  const agent = await api.createAgent();
  await agent.createClient();
  const device = await launchApp(api, agent);
  await openClient('Léo Barrère', 'Documents');
  return { agent, device };
}

export async function pickDocument(device, overrides = {}) {
  device.documentPicker.nextFile = { name: DOCUMENT_TITLE, bytes: PDF_BYTES, ...overrides };
  await pressButton('Upload document');
}

export async function uploadPdf(device) {
  await pickDocument(device);
  await screen.findByText('Document uploaded');
}

export function pressPdfRow() {
  return pressButton(/^PDF · /);
}

export function findLoadedDocument() {
  return screen.findByText(/^Loaded /);
}
