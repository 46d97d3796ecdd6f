import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';

import { createEmitter } from './emitter';

/** Starts a loopback proxy between one device and the API, so that a test can break the network. */
export async function startFakeNetwork(apiBaseUrl) {
  const { subscribe, emitEvent } = createEmitter();
  let isOnline = true;

  const server = createServer((request, response) => {
    const fault = isOnline ? network.chooseFault(request) : 'drop_request';
    if (fault === 'drop_request') return response.destroy();
    network.forwardedRequests.push(`${request.method} ${request.url}`);

    const { method, headers } = request;
    const upstream = createRequest(apiBaseUrl + request.url, { method, headers }, (apiResponse) => {
      if (fault === 'drop_response') return response.destroy();
      apiResponse.pipe(response.writeHead(apiResponse.statusCode, apiResponse.headers));
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => response.writableFinished || upstream.destroy());
    request.pipe(upstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const network = {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    forwardedRequests: [],
    /** A test replaces this to return `drop_request` or `drop_response` for a request. */
    chooseFault: (_request) => undefined,
    subscribe,
    setOnline(value) {
      isOnline = value;
      if (!isOnline) server.closeAllConnections();
      emitEvent();
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return network;
}
