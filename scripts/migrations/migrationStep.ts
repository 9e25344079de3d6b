import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** One pass over a collection. It must be safe to run again, and while the app is in use. */
export interface MigrationStep {
  description: string;
  queryDocuments(firestore: Firestore): Query;
  /** Whether the document still needs the step. */
  isPending(snapshot: QueryDocumentSnapshot, firestore: Firestore): boolean | Promise<boolean>;
  migrateDocument(snapshot: QueryDocumentSnapshot, firestore: Firestore): Promise<unknown>;
}
