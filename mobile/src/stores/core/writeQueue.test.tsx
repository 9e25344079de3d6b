import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createKeyValueStorage } from '@/platform/keyValueStorage';

import { createWriteQueue } from './writeQueue';
import { registerCleanup } from '../../../../tests/support/cleanup';

const UNAVAILABLE = { code: 'unavailable' };

async function setUpQueue(sendWrite, handlerOptions = {}, limitEndsAt = 0) {
  const errorReporter = { reportError: jest.fn() };
  const context = {
    userId: 'hannah',
    auth: { authStateReady: async () => {}, currentUser: { uid: 'hannah' } },
    dependencies: { errorReporter, storage: createKeyValueStorage(errorReporter) },
    release: { isOutdated: createStore(() => false), checkSupport: async () => true },
    standing: {
      state: createStore(() => ({})),
      getData: () => ({ limitEndsAt }),
      checkAllowance: async () => limitEndsAt <= Date.now(),
    },
    isDisposed: () => false,
    onDispose: registerCleanup,
  };
  const handler = { name: 'test', payloadSchema: z.string(), sendWrite, ...handlerOptions };
  return createWriteQueue(context, handler);
}

const getSentPayloads = (sendWrite) => sendWrite.mock.calls.map(([write]) => write.payload);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
afterEach(() => jest.useRealTimers());

describe('createWriteQueue', () => {
  it('sends the latest autosave once the first one has waited its delay', async () => {
    const sendWrite = jest.fn();
    const queue = await setUpQueue(sendWrite);

    await queue.enqueueWrite('note', 'first', 30_000);
    await jest.advanceTimersByTimeAsync(20_000);
    await queue.enqueueWrite('note', 'second', 30_000);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getSentPayloads(sendWrite)).toEqual(['second']);
  });

  it('sends a held autosave when the app goes to the background', async () => {
    const sendWrite = jest.fn();
    const queue = await setUpQueue(sendWrite);
    await queue.enqueueWrite('note', 'text', 30_000);

    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(1);

    expect(getSentPayloads(sendWrite)).toEqual(['text']);
  });

  it('retries a transient failure without limit', async () => {
    const sendWrite = jest.fn().mockRejectedValue(UNAVAILABLE);
    const queue = await setUpQueue(sendWrite);

    await queue.enqueueWrite('note', 'text');
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(sendWrite.mock.calls.length).toBeGreaterThan(50);
    expect(queue.state.getState().note.isRefused).toBe(false);
  });

  it('holds back only the writes that share the ordering key of a failing one', async () => {
    const sendWrite = jest.fn(async ({ payload }) => {
      if (payload === 'a1') throw UNAVAILABLE;
    });
    const queue = await setUpQueue(sendWrite, { getOrderingKey: ({ payload }) => payload[0] });

    for (const payload of ['a1', 'a2', 'b1']) await queue.enqueueWrite(payload, payload);
    await jest.advanceTimersByTimeAsync(100);

    expect(getSentPayloads(sendWrite)).toEqual(['a1', 'b1']);
  });

  it('sends a backlog four writes at a time, in order', async () => {
    onlineManager.setOnline(false);
    const sendWrite = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
    const queue = await setUpQueue(sendWrite);
    for (const payload of 'abcdefghij') await queue.enqueueWrite(payload, payload);

    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(150);

    expect(getSentPayloads(sendWrite)).toEqual([...'abcdefgh']);
  });

  it('keeps an edit that arrives while the earlier one is being sent', async () => {
    const sendWrite = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
    const queue = await setUpQueue(sendWrite);

    await queue.enqueueWrite('note', 'first');
    await queue.enqueueWrite('note', 'second');
    await jest.advanceTimersByTimeAsync(300);

    expect(getSentPayloads(sendWrite)).toEqual(['first', 'second']);
  });

  it('loses only the corrupt one of its stored writes', async () => {
    onlineManager.setOnline(false);
    const firstQueue = await setUpQueue(jest.fn());
    await firstQueue.enqueueWrite('whole', 'text');
    await AsyncStorage.setItem('data/v1/hannah/queue-test/corrupt', '{"payload":');

    const secondQueue = await setUpQueue(jest.fn());

    expect(Object.keys(secondQueue.state.getState())).toEqual(['whole']);
  });

  it('drops the caches to store a write when storage is full', async () => {
    onlineManager.setOnline(false);
    await AsyncStorage.setItem('cache/v1/hannah/queries/feed', '{}');
    const queue = await setUpQueue(jest.fn());
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

    await queue.enqueueWrite('note', 'text');

    expect(await AsyncStorage.getAllKeys()).toEqual(['data/v1/hannah/queue-test/note']);
  });
});

describe('during the daily limit', () => {
  const LIMIT_DURATION_MS = 3_600_000;

  async function setUpLimitedQueue() {
    const limitEndsAt = Date.now() + LIMIT_DURATION_MS;
    const storedPayloads = [];
    const sendWrite = jest.fn(async ({ payload }) => {
      if (payload !== 'deletion' && Date.now() < limitEndsAt) throw { code: 'permission-denied' };
      storedPayloads.push(payload);
    });
    const queue = await setUpQueue(sendWrite, { getOrderingKey: () => 'chat' }, limitEndsAt);
    await queue.enqueueWrite('a', 'first');
    await queue.enqueueWrite('b', 'second');
    return { queue, sendWrite, storedPayloads };
  }

  it('tries each write once, and sends them in order when the limit ends', async () => {
    const { sendWrite, storedPayloads } = await setUpLimitedQueue();

    await jest.advanceTimersByTimeAsync(LIMIT_DURATION_MS + 1);

    expect(storedPayloads).toEqual(['first', 'second']);
    expect(sendWrite).toHaveBeenCalledTimes(4);
  });

  it('sends a deletion ahead of the deferred writes', async () => {
    const { queue, storedPayloads } = await setUpLimitedQueue();

    await queue.enqueueWrite('c', 'deletion');
    await jest.advanceTimersByTimeAsync(1);

    expect(storedPayloads).toEqual(['deletion']);
  });
});
