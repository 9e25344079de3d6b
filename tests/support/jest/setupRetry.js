// CI shares its cores with the emulators. It retries a failed test once and logs the first error.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
