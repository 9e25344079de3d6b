import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';

const FIRESTORE_ORIGIN = `http://${LOOPBACK_HOST}:${TEST_ENVIRONMENT.ports.firestore}`;
export const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

interface Channel {
  database: string;
  messageCount: number;
  targetIds: Set<number>;
}

const getSessionId = (url: string) => new URL(url, FIRESTORE_ORIGIN).searchParams.get('SID');

function applyMessages(channel: Channel, body: string) {
  const form = new URLSearchParams(body);
  const count = Number(form.get('count'));
  channel.messageCount = Math.max(channel.messageCount, Number(form.get('ofs')) + count);
  for (let index = 0; index < count; index++) {
    const { addTarget, removeTarget } = JSON.parse(form.get(`req${index}___data__`));
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    else channel.targetIds.delete(removeTarget);
  }
}

async function closeChannel(sessionId: string, { database, messageCount, targetIds }: Channel) {
  const query = new URLSearchParams({ VER: '8', database, SID: sessionId, RID: '999999' });
  const url = `${FIRESTORE_ORIGIN}${LISTEN_PATH}?${query}`;
  const form = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  [...targetIds].forEach((removeTarget, index) =>
    form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  // The emulator closes keep-alive sockets that fetch would then reuse.
  const headers = { 'content-type': 'application/x-www-form-urlencoded', connection: 'close' };
  await (await fetch(`${url}&AID=0`, { method: 'POST', headers, body: String(form) })).text();
  await (await fetch(`${url}&TYPE=terminate`, { headers })).text();
}

/**
 * Removes the listeners that one client leaves behind. The emulator keeps the listeners of a closed
 * channel and runs their queries on every later commit, which slows down the whole test run.
 */
export function createChannelTracker() {
  const channels = new Map<string, Channel>();
  const closedIds = new Set<string>();

  let lastTask: Promise<unknown> = Promise.resolve();

  /** A channel's messages are numbered, so a removal must not overtake a request of the client. */
  function runInOrder(task: () => Promise<unknown>) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  /** Closes the channel that `url` names, or every channel. */
  function removeListeners(url?: string) {
    const sessionId = url && getSessionId(url);
    return runInOrder(() => {
      const openChannels = [...channels].filter(([id]) => !sessionId || id === sessionId);
      for (const [id] of openChannels) channels.delete(id);
      return Promise.all(openChannels.map((entry) => closeChannel(...entry)));
    });
  }

  return {
    removeListeners,

    runChannelRequest(
      { method, url }: { method?: string; url?: string },
      sendRequest: () => Promise<void>,
    ) {
      return method === 'POST' && url.startsWith(LISTEN_PATH)
        ? runInOrder(sendRequest)
        : sendRequest();
    },

    /** Call with each request that reaches the emulator. */
    trackRequest(url: string, body: string) {
      const channel = channels.get(getSessionId(url));
      if (channel && body) applyMessages(channel, body);
    },

    /** The request that opens a channel has no session id; its response names it. */
    trackHandshake(url: string, body: string, responseText: string) {
      const sessionId = /\["c","([^"]+)"/.exec(responseText)?.[1];
      const { pathname, searchParams } = new URL(url, FIRESTORE_ORIGIN);
      if (pathname !== LISTEN_PATH || searchParams.has('SID') || !sessionId) return;
      const channel = {
        database: searchParams.get('database'),
        messageCount: 0,
        targetIds: new Set<number>(),
      };
      channels.set(sessionId, channel);
      applyMessages(channel, body);
    },

    isChannelClosed: (url: string) => closedIds.has(getSessionId(url)),

    /** Refuses every open channel from now on, and closes it. */
    closeChannels() {
      for (const id of channels.keys()) closedIds.add(id);
      return removeListeners();
    },
  };
}
