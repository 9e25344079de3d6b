import { createHash } from 'node:crypto';

/** SHA-256 as hex. Keys documents by an email or IP address without storing it in the id. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
