const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'lucide-react-native',
];

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      // Rules, SQL, services and stores need no React Native runtime.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/platform/expo/'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx', '**/src/platform/expo/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
      ],
      // The CommonJS builds of these packages contain worklets that crash outside Metro.
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
        '^react-native-draggable-flatlist$':
          '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
      },
    },
  ],
};
