import type { Firestore } from 'firebase-admin/firestore';

import type { Message } from '@streamside/domain/conversations/message';
import { getVariantKeys } from '@streamside/domain/photos/photoKeys';

/** A message can name any photo of its conversation, so only its sender's own files are deleted. */
export async function deleteMessagePhoto(
  firestore: Firestore,
  { photo, senderId }: Message,
): Promise<void> {
  if (!photo) return;
  const refs = getVariantKeys(photo.key).map((key) => firestore.doc(key));
  const files = await firestore.getAll(...refs, { fieldMask: ['ownerId'] });
  const ownFiles = files.filter((file) => file.get('ownerId') === senderId);
  await Promise.all(ownFiles.map(({ ref }) => ref.delete()));
}
