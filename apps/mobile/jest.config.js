const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@siteed',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'suncalc',
  '@exodus/bytes',
  'read-excel-file',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  // Those run in Vitest, beside the real server.
  testPathIgnorePatterns: ['\\.server\\.test\\.ts$'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/src/testing/setup.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
