import { init } from '@sentry/react-native';

import { createSentryErrorReporter } from './sentryErrorReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const PRIVATE_TEXT = 'hannah@example.com prays for her father';
const STACKTRACE = { frames: [{ function: 'savePost', lineno: 12 }] };
const EVENT = {
  message: PRIVATE_TEXT,
  user: { email: PRIVATE_TEXT },
  extra: { __serialized__: { body: PRIVATE_TEXT } },
  breadcrumbs: [{ message: PRIVATE_TEXT }],
  contexts: { device: { name: PRIVATE_TEXT, model: 'Pixel 9' } },
  exception: { values: [{ type: 'FirebaseError', value: PRIVATE_TEXT, stacktrace: STACKTRACE }] },
};

function getSentryOptions() {
  createSentryErrorReporter('https://key@sentry.example/1');
  return jest.mocked(init).mock.lastCall[0];
}

describe('the Sentry error reporter', () => {
  it('is off in development', () => {
    expect(getSentryOptions().enabled).toBe(false);
  });

  it('sends no user text or address', () => {
    const event = getSentryOptions().beforeSend(EVENT, {
      originalException: { code: PRIVATE_TEXT },
    });

    expect(JSON.stringify(event)).not.toContain(PRIVATE_TEXT);
  });

  it('sends no native crash report, which it could not redact', () => {
    expect(getSentryOptions().enableNativeCrashHandling).toBe(false);
  });

  it('keeps the error’s type, code and stack', () => {
    const event = getSentryOptions().beforeSend(EVENT, { originalException: { code: 'aborted' } });

    expect(event.exception.values).toEqual([
      { type: 'FirebaseError', value: 'aborted', stacktrace: STACKTRACE },
    ]);
  });
});
