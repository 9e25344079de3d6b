import type { ClientRequest, IncomingMessage, ServerResponse } from 'node:http';

import type { createChannelTracker } from './channelTracker';

const IDLE_TIMEOUT_MS = 8000;

/** On this answer, the SDK opens a new channel at once. */
export function refuseClosedChannel({ headers }: IncomingMessage, response: ServerResponse) {
  response.writeHead(400, {
    'access-control-allow-origin': headers.origin ?? '*',
    'access-control-allow-credentials': 'true',
  });
  response.end('Error: Unknown SID');
}

/**
 * Closes a client's listen channels once it has stopped adding and removing listeners. The emulator
 * never reports a commit that runs while it adds a listener. On a new channel, the SDK adds its
 * listeners again and gets their current state.
 */
export function createIdleChannelCloser(
  tracker: ReturnType<typeof createChannelTracker>,
  isConnected: () => boolean,
) {
  const streams = new Map<ServerResponse, ClientRequest>();
  let timer: NodeJS.Timeout | undefined;

  async function closeChannels() {
    if (!isConnected()) return;
    // Ended first, since the SDK fails on the removal of a listener that it did not ask for.
    for (const [response, upstream] of streams) {
      upstream.destroy();
      response.end();
    }
    await tracker.closeChannels();
  }

  return {
    trackStream(response: ServerResponse, upstream: ClientRequest) {
      streams.set(response, upstream);
      response.once('close', () => streams.delete(response));
    },
    startTimer() {
      timer = setTimeout(closeChannels, IDLE_TIMEOUT_MS).unref();
    },
    stopTimer: () => clearTimeout(timer),
  };
}
