import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';

import { createEmitter } from './emitter';

/**
 * Starts a loopback proxy between one device and the API, so that a test can break the network.
 * A fault is one of:
 * - `drop_request`: the API does not receive the request.
 * - `drop_response`: the API handles the request, and the device receives no response.
 * - `hold_response`: the API handles the request, and the response waits for `releaseResponses`.
 * - `{ status, contentType, body }`: the proxy responds in place of the API.
 */
export async function startFakeNetwork(apiBaseUrl) {
  const { subscribe, emitEvent } = createEmitter();
  let isOnline = true;

  const server = createServer((request, response) => {
    const fault = isOnline ? network.chooseFault(request) : 'drop_request';
    if (fault === 'drop_request') return response.destroy();
    if (fault?.status) {
      return response
        .writeHead(fault.status, { 'content-type': fault.contentType })
        .end(fault.body);
    }
    network.forwardedRequests.push(`${request.method} ${request.url}`);

    const { method, headers } = request;
    const upstream = createRequest(apiBaseUrl + request.url, { method, headers }, (apiResponse) => {
      function sendResponse() {
        apiResponse.pipe(response.writeHead(apiResponse.statusCode, apiResponse.headers));
      }
      if (fault === 'drop_response') response.destroy();
      else if (fault === 'hold_response') network.heldResponses.push(sendResponse);
      else sendResponse();
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => response.writableFinished || upstream.destroy());
    request.pipe(upstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const network = {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    forwardedRequests: [],
    heldResponses: [],
    /** A test replaces this to return a fault for a request. */
    chooseFault: (_request) => undefined,
    /** Applies `fault` to the next request whose `METHOD /url` starts with `requestPrefix`. */
    injectFault(requestPrefix, fault) {
      network.chooseFault = ({ method, url }) => {
        if (!`${method} ${url}`.startsWith(requestPrefix)) return undefined;
        network.chooseFault = () => undefined;
        return fault;
      };
    },
    releaseResponses() {
      for (const sendResponse of network.heldResponses.splice(0)) sendResponse();
    },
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
