const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo(-google-fonts)?',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  'jose',
  'sql-template-tag',
];

const babel = platform => ({
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform }, plugins: [require.resolve('./test/importAsRequire')] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED.join('|')}))`],
});

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  ...babel(platform),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', ['**/*.test.ts?(x)']),
    // Rules and SQL are the same on both phones. Screens and device modules are not.
    project('android', ['**/*.test.tsx', '**/services/device/**/*.test.ts']),
    { displayName: 'functions', roots: ['<rootDir>/supabase/functions'], ...babel('web') },
  ],
};
