const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEVELOPMENT_LAYERS = ['dev', 'test', 'e2e'];
const VIEW_LAYERS = ['screens', 'stacks', 'components', 'hooks', 'context'];
const DEVICE_LIBRARIES = [
  '@callstack/liquid-glass',
  '@dr.pogodin/react-native-fs',
  '@react-native-documents/picker',
  'react-native-bootsplash',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-sound',
];
const FRAMEWORK_LIBRARIES = [
  'react',
  'react-*',
  '@react-navigation/*',
  '@reduxjs/*',
];
const ICON_INDEX = {
  name: '@fortawesome/free-solid-svg-icons',
  message: 'Import each icon from its own module; the index adds 1 MB.',
};

const restrictImports = (files, layers, libraries) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [ICON_INDEX],
        patterns: [
          {
            regex: `^\\.{1,2}/(\\.\\./)*(src/)?(${[...DEVELOPMENT_LAYERS, ...layers].join('|')})(/|$)`,
            message: 'This import runs against the layer order.',
          },
          ...libraries.map(library => ({
            regex: `^${library.replace('*', '.*')}(/|$)`,
            message: 'This layer may not import this library.',
          })),
        ],
      },
    ],
  },
});

module.exports = [
  { ignores: ['android/', 'ios/', '**/.build/', 'coverage/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.jsx'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    languageOptions: { globals: { Intl: 'readonly', globalThis: 'readonly' } },
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.js', '{scripts,e2e,test,dev,benchmark}/**'],
    languageOptions: { globals: { Buffer: 'readonly' } },
  },
  {
    files: ['{dev,e2e,scripts,benchmark}/**'],
    languageOptions: { globals: { localStorage: 'readonly' } },
  },
  {
    files: ['test/**'],
    languageOptions: {
      globals: { jest: 'readonly', expect: 'readonly', beforeEach: 'readonly' },
    },
  },
  {
    // Binary audio formats are defined in bit operations.
    files: ['{src,test}/domain/audio/**', 'scripts/sounds/**'],
    rules: { 'no-bitwise': 'off' },
  },
  {
    files: ['src/**', 'App.jsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset)$/]',
          message:
            'Hermes keeps the old zone in local Date fields. Use domain/localTime.',
        },
      ],
    },
  },
  restrictImports(['index.js', 'src/services/**'], [], []),
  restrictImports(
    ['App.jsx', 'src/{screens,stacks}/**'],
    ['services'],
    DEVICE_LIBRARIES,
  ),
  restrictImports(
    ['src/{components,hooks,context}/**'],
    ['services', 'screens', 'stacks'],
    DEVICE_LIBRARIES,
  ),
  restrictImports(
    ['src/{store,localization}/**'],
    ['services', ...VIEW_LAYERS],
    DEVICE_LIBRARIES,
  ),
  restrictImports(
    ['src/{domain,utils}/**'],
    ['services', 'store', 'localization', ...VIEW_LAYERS],
    [...DEVICE_LIBRARIES, ...FRAMEWORK_LIBRARIES],
  ),
  restrictImports(
    ['src/constants/**'],
    ['services', 'store', 'domain', 'localization', 'utils', ...VIEW_LAYERS],
    [...DEVICE_LIBRARIES, ...FRAMEWORK_LIBRARIES],
  ),
];
