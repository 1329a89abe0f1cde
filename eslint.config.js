const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSortPlugin = require('eslint-plugin-simple-import-sort');

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@kingstinct/react-native-healthkit',
  '@mhpdev/react-native-speech',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-background-fetch',
  'react-native-ble-manager',
  'react-native-bootsplash',
  'react-native-date-picker',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-health-connect',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
];

const DEV_CODE = {
  group: ['**/dev/**', '**/test/**'],
  message: 'src/ ships without dev/ and test/.',
};
const NATIVE_CODE = {
  group: [...NATIVE_ONLY_LIBRARIES, '**/platform/native/**'],
  message: 'Use the capability through PlatformAdapters.',
};
const OTHER_SCREENS = {
  regex: '^\\.\\./[A-Z]',
  caseSensitive: true,
  message: 'Move code that two screen directories share to components/, hooks/ or utils/.',
};

function restrictImports(files, forbiddenImports, ...otherPatterns) {
  const layerPattern = {
    group: forbiddenImports,
    allowTypeImports: true,
    message: 'Imports run one way: navigation, screens, hooks and components, services, domain.',
  };
  const patterns = [DEV_CODE, NATIVE_CODE, layerPattern, ...otherPatterns];
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

const SCREEN_LAYERS = ['**/navigation/**', '**/screens/**'];
const REACT_LAYERS = [...SCREEN_LAYERS, '**/components/**', '**/hooks/**', 'react'];

module.exports = [
  {
    ignores: [
      '.cache/',
      'android/',
      'ios/',
      'server/.venv/',
      'server/var/',
      'server/waypace/web/static/vendor/',
      'vendor/',
      'src/services/api/schema.generated.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: {'simple-import-sort': importSortPlugin},
    rules: {
      'simple-import-sort/imports': 'error',
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {files: ['**/*.ts', '**/*.tsx'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', {patterns: [DEV_CODE, NATIVE_CODE]}],
    },
  },
  {
    files: ['src/platform/native/**'],
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_CODE]}]},
  },
  restrictImports(['src/screens/**'], ['**/navigation/**'], OTHER_SCREENS),
  restrictImports(['src/components/**', 'src/hooks/**'], SCREEN_LAYERS),
  restrictImports(['src/services/**'], REACT_LAYERS),
  restrictImports(
    ['src/domain/**'],
    [...REACT_LAYERS, '**/services/**', '**/core/**', '**/platform/**', 'react-native'],
  ),
];
