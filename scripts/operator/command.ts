import type { Firestore } from 'firebase-admin/firestore';

export interface CommandContext {
  firestore: Firestore;
  projectId: string;
  /** The value of `--reason`. */
  reason: string | undefined;
  printLine(line: string): void;
  /** Rejects unless the operator agrees. Call it before any change. */
  confirmChange(question: string): Promise<void>;
}

/** `argument` is empty for a command that takes none. */
export type Command = (context: CommandContext, argument: string) => Promise<void>;
