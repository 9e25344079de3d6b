import { randomUUID } from 'node:crypto';

/** The stored form of a highlight. `fields` may override any field. */
export function createHighlightData(ownerId: string, fields = {}, time = new Date()) {
  const address = { bookId: 'John', chapter: 15, verse: 4, passageLocale: 'en' };
  const stamp = { revision: 1, writeId: randomUUID(), deviceId: 'test-device', updatedAt: time };
  return {
    ownerId,
    status: 'active',
    color: 'green',
    createdAt: time,
    ...address,
    ...stamp,
    ...fields,
  };
}
