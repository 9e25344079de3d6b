import { z } from 'zod';

import { COLLECTIONS } from './collections';

export const RELEASE_DOCUMENT_PATH = `${COLLECTIONS.appConfig}/release`;

export const releaseSchema = z.object({ minimumAppVersion: z.string() });

/** Both versions are `major.minor.patch`. */
export function isOlderVersion(version: string, otherVersion: string): boolean {
  const otherParts = otherVersion.split('.').map(Number);
  const differences = version
    .split('.')
    .map((part, index) => Number(part) - (otherParts[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
