import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import { z } from 'zod';

import type { ErrorReporter } from './errorReporter';

const codedErrorSchema = z.object({ code: z.string().regex(/^[\w/-]{1,64}$/) });

/**
 * Copies only the fields that cannot hold a user's text or address. An error's message can quote
 * the value that caused it, so the error's code takes its place.
 */
function redactEvent(event: ErrorEvent, hint: { originalException?: unknown }): ErrorEvent {
  const errorCode = codedErrorSchema.safeParse(hint.originalException).data?.code;
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism,
        value: errorCode ?? '[redacted]',
      })),
    },
  };
}

/** Also reports unhandled errors. It sends nothing in development or without a `dsn`. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  init({
    dsn,
    enabled: !__DEV__ && dsn !== undefined,
    sendDefaultPii: false,
    // A native crash report would bypass `beforeSend`. The stores collect those crashes.
    enableNativeCrashHandling: false,
    // Breadcrumbs record URLs, log lines and the labels of tapped controls.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
