import { Timestamp } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  highlightRecordSchema,
  type HighlightFields,
  type HighlightRecord,
} from '@streamside/domain/scripture/highlight';

import type { RecordSource } from '../firebase/revisions';

export const HIGHLIGHT_SOURCE: RecordSource<HighlightRecord, HighlightFields> = {
  collectionName: COLLECTIONS.highlights,
  ownerField: 'ownerId',
  schema: highlightRecordSchema,
  createChange: (ownerId, { createdAt, ...fields }) => ({
    mode: 'replace',
    data: { ...fields, createdAt: Timestamp.fromMillis(createdAt), ownerId, status: 'active' },
  }),
};
