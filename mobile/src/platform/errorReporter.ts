export interface ErrorReporter {
  /** For an unexpected error that the user cannot act on. */
  reportError(error: unknown): void;
}
