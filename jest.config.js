/** Jest only renders the screens as iOS and Android do. Every other test runs on node:test or Playwright. */
const { compilerOptions } = require('./tsconfig.json');

/** These ship TypeScript, JSX or ES modules only. */
const SOURCE_PACKAGES = [
  '(@?react-native|@?expo|jest-expo)',
  'toastify',
  'standard-navigation',
  'csv-stringify',
  'uuid',
];

module.exports = {
  testTimeout: 600_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    // expo-router's test helper turns fake timers on, and the sync code needs real ones.
    fakeTimers: {
      doNotFake: [
        'Date',
        'performance',
        'nextTick',
        'queueMicrotask',
        ...['Timeout', 'Interval', 'Immediate'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
      ],
    },
    roots: ['test/app'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', './test/app/phone.ts'],
    transform: { '\\.[jt]sx?$': ['./test/app/transform.js', { platform }] },
    transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/app/noStyles.json',
      ...Object.fromEntries(
        Object.entries(compilerOptions.paths).map(([alias, [path]]) => [
          `^${alias.replace('*', '(.*)')}$`,
          `<rootDir>/${path.replace('*', () => '$1')}`,
        ]),
      ),
    },
  })),
};
