import { once } from 'node:events';
import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';

import { createChannelTracker, LISTEN_PATH } from './channelTracker';
import { createIdleChannelCloser, refuseClosedChannel } from './idleChannelCloser';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';

/** `refuse` resets every request; `stall` accepts it and never answers. */
export type ProxyMode = 'pass' | 'refuse' | 'stall';

/** A loopback proxy between one test device and the emulators. */
export async function createNetworkProxy() {
  const openResponses = new Set<ServerResponse>();

  const tracker = createChannelTracker();
  let mode: ProxyMode = 'pass';
  let commitResponsesToDrop = 0;
  let refusedPathPart: string | undefined;
  const idleCloser = createIdleChannelCloser(tracker, () => mode === 'pass');

  async function forwardRequest(request: IncomingMessage, response: ServerResponse, port: number) {
    const { url: path, method, headers } = request;
    const body = await readBuffer(request);
    if (tracker.isChannelClosed(path)) return refuseClosedChannel(request, response);
    tracker.trackRequest(path, body.toString());
    const isListenMessage = method === 'POST' && path.startsWith(LISTEN_PATH);
    if (isListenMessage) idleCloser.stopTimer();

    const isDropped = commitResponsesToDrop > 0 && path.includes(':commit');
    if (isDropped) commitResponsesToDrop -= 1;
    const options = { host: LOOPBACK_HOST, port, path, method, headers, agent: false };
    const upstream = sendRequest(options, (upstreamResponse) => {
      if (isDropped) return response.destroy();
      // Also when the device has abandoned the request, as it does when it resets its connection.
      upstreamResponse.once('data', (chunk) =>
        tracker.trackHandshake(path, body.toString(), String(chunk)),
      );
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
    upstream.on('error', () => response.writableEnded || response.destroy());
    // A response that the device never reads leaves its socket open, and Jest would not exit.
    upstream.once('socket', (socket) => socket.unref());
    // Only a listen stream would stay open; any other request runs to its end on the server.
    if (method === 'GET') response.once('close', () => upstream.destroy());
    if (method === 'GET' && path.startsWith(LISTEN_PATH))
      idleCloser.trackStream(response, upstream);
    upstream.end(body);
    await once(upstream, 'close');
    if (isListenMessage) idleCloser.startTimer();
  }

  async function startServer(targetPort: number) {
    const server = createServer((request, response) => {
      if (request.url.includes('TYPE=terminate')) {
        return void tracker.removeListeners(request.url).finally(() => response.end());
      }
      openResponses.add(response);
      response.once('close', () => openResponses.delete(response));
      if (refusedPathPart && request.url.includes(refusedPathPart)) return void response.destroy();
      if (mode === 'refuse') response.destroy();
      if (mode !== 'pass') return;
      tracker
        .runChannelRequest(request, () => forwardRequest(request, response, targetPort))
        .catch(() => response.destroy());
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return server;
  }

  /** Also ends the open requests, as a change of network does. */
  function setMode(nextMode: ProxyMode) {
    if (nextMode === mode) return;
    mode = nextMode;
    for (const response of openResponses) response.destroy();
  }

  const { ports } = TEST_ENVIRONMENT;
  const servers = await Promise.all(
    [ports.auth, ports.firestore, ports.functions].map(startServer),
  );
  const [auth, firestore, functions] = servers.map(
    (server) => (server.address() as AddressInfo).port,
  );

  return {
    ports: { ...ports, auth, firestore, functions },
    removeListeners: tracker.removeListeners,
    setMode,
    /** Refuses the requests that it would stall, until `action` has settled. */
    async runWithoutStall(action: () => Promise<void>) {
      if (mode !== 'stall') return action();
      setMode('refuse');
      await action();
      setMode('stall');
    },
    /** The server stores the next `count` commits, but the device never hears of it. */
    dropCommitResponses(count: number) {
      commitResponsesToDrop = count;
    },
    /** Resets only the requests whose URL contains `pathPart`; with none, it stops. */
    refusePath(pathPart?: string) {
      refusedPathPart = pathPart;
    },
    close() {
      idleCloser.stopTimer();
      for (const server of servers) {
        server.close();
        server.closeAllConnections();
      }
    },
  };
}
