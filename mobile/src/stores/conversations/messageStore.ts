import type { StoreContext } from '../core/storeContext';

export interface MessageStore {
  startListener(): void;
}

export async function createMessageStore(_context: StoreContext): Promise<MessageStore> {
  return { startListener: () => undefined };
}
