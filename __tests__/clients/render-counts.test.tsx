import { render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/app';
import { ClientTags } from '@/components/clients/client-tags';
import { pressTab } from '@/test/interactions';
import { createDevice } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

// Each render of a client row renders its tags once, so their calls count the row's renders.
jest.mock('@/components/clients/client-tags', () => ({ ClientTags: jest.fn(() => null) }));

const api = setUpTestApi();
const handleCommit = jest.fn();
let agent;
let device;

function countLongPolls() {
  return device.network.forwardedRequests.filter((request) => request.includes('timeoutSeconds=10'))
    .length;
}

/** A connectivity event starts a sync; the next long poll follows once it has been applied. */
async function completeSync() {
  const initialCount = countLongPolls();
  device.network.setOnline(true);
  await waitFor(() => expect(countLongPolls()).toBeGreaterThan(initialCount));
}

beforeEach(async () => {
  agent = await api.createAgent();
  await agent.createNote({ clientId: (await agent.createClient()).id, body: 'First note' });
  device = await createDevice(api, agent);
  render(
    <Profiler id="app" onRender={handleCommit}>
      <App adapters={device} />
    </Profiler>,
  );
  await screen.findByText('First note');
  await pressTab('Clients');
  await screen.findByText('1 client');
  await completeSync();
  jest.clearAllMocks();
});

test('a changed client renders its row', async () => {
  const [client] = await agent.getItems('/clients');
  await agent.put(`/clients/${client.id}`, { ...client, lastName: 'Barrière' });
  await screen.findByText('Léo Barrière');
  expect(ClientTags).toHaveBeenCalledTimes(1);
});

test('a new note renders no client row', async () => {
  const [client] = await agent.getItems('/clients');
  await agent.createNote({ clientId: client.id, body: 'Second note' });
  await screen.findByText('Second note', { includeHiddenElements: true });
  expect(ClientTags).toHaveBeenCalledTimes(0);
});

test('a sync with no change renders nothing', async () => {
  await completeSync();
  expect(handleCommit).toHaveBeenCalledTimes(0);
});
