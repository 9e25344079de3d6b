const mobileManifest = require('./mobile/package.json');

// knip loads mobile/app.config.ts, which needs the release variables.
process.loadEnvFile('mobile/.env.example');

// Tests and the dev entry point run the app, so they use its libraries at the versions it pins.
const appLibraries = Object.keys(mobileManifest.dependencies);

module.exports = {
  workspaces: {
    '.': {
      entry: [
        'babel.config.js',
        'tests/support/jest/*.js',
        'benchmarks/*.benchmark.tsx',
        'benchmarks/jest.config.js',
        'benchmarks/support/*.js',
        'benchmarks/support/measureJoins.ts',
        'benchmarks/support/runTriggers.ts',
        'benchmarks/support/countPostCost.ts',
      ],
      ignoreDependencies: appLibraries,
    },
    // Every module is a subpath export, so its exports must be checked like any others.
    domain: { entry: ['src/**/*.test.ts'], includeEntryExports: true },
    functions: { entry: ['src/index.ts', 'src/**/*.test.ts'] },
    mobile: { entry: ['src/**/*.test.{ts,tsx}'] },
    dev: { ignoreDependencies: [...appLibraries, '@streamside/mobile', /^@types\//] },
  },
  ignoreExportsUsedInFile: { interface: true, type: true },
};
