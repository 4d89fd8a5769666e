/** Each layer may import only the layers after it. */
const LAYERS = [['navigation'], ['screens'], ['components'], ['hooks'], ['backup', 'report'], ['storage'], ['diary']];

const toPaths = (layers) => layers.flat().map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(2).map((layer, index) => ({
  target: toPaths([layer]),
  from: toPaths(LAYERS.slice(0, index + 2)),
  message: 'Imports point one way: screens, components, hooks, backup and report, storage, diary.',
}));

const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/blur',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-documents/viewer',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
  'react-native-zip-archive',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', '!.ci', '!.eslintrc.js', '!.prettierrc.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    curly: 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: './src/diary', from: './src', except: ['./diary', './constants/limits.ts'] },
          { target: ['./src', './App.tsx', './index.js'], from: './dev', message: 'The release excludes dev/.' },
          {
            target: ['./src/!(services)/**/*', './App.tsx'],
            from: './src/services/native',
            message: 'Only an entry point imports the native adapters.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        // A log could contain diary content.
        'no-console': 'error',
        'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Buffer', 'structuredClone', 'Intl'],
        'no-restricted-syntax': [
          'error',
          {
            selector: "ImportDeclaration[source.value='date-fns']",
            message: "Import from 'date-fns/<function>'. The package's index evaluates every function at launch.",
          },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/services/native/**'],
      rules: { 'no-restricted-imports': ['error', ...NATIVE_LIBRARIES] },
    },
    { files: ['src/diary/**'], rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] } },
    { files: ['dev/**', 'e2e/**', 'benchmarks/**', '__tests__/**', '.ci/**'], env: { node: true, browser: true } },
  ],
};
