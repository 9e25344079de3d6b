import type { ReactNativeAsyncStorage } from 'firebase/auth';

import type { Biometrics } from './biometrics';
import type { CredentialProvider } from './credentialProvider';
import type { ErrorReporter } from './errorReporter';
import type { FileStore } from './fileStore';
import type { FirebaseClient } from './firebaseClient';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocalNotifier } from './localNotifier';
import type { MediaStore } from './mediaStore';
import type { PdfPrinter } from './pdfPrinter';
import type { PushGateway } from './pushGateway';
import type { ShareSheet } from './shareSheet';
import type { SystemUi } from './systemUi';

export interface OperatorConfig {
  supportEmail: string;
  /** The base address of the `publicPages` function, without a trailing slash. */
  pagesUrl: string;
  /** Where an outdated app sends its user to update; null until the app is published. */
  downloadUrl: string | null;
}

/** Everything that an entry point hands to `App`. */
export interface AppDependencies {
  /** As `major.minor.patch`. */
  appVersion: string;
  firebaseClient: FirebaseClient;
  storage: KeyValueStorage;
  /** The keychain or keystore. */
  secureStorage: ReactNativeAsyncStorage;
  biometrics: Biometrics;
  pdfPrinter: PdfPrinter;
  credentialProvider: CredentialProvider;
  mediaStore: MediaStore;
  pushGateway: PushGateway;
  localNotifier: LocalNotifier;
  errorReporter: ErrorReporter;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  systemUi: SystemUi;
  operatorConfig: OperatorConfig;
}
