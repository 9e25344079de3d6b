import type { StoreContext } from '../core/storeContext';
import type { PostStore } from '../posts/postStore';

export type ResponseStore = object;

export async function createResponseStore(
  _context: StoreContext,
  _posts: PostStore,
): Promise<ResponseStore> {
  return {};
}
