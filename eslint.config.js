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
  'react-native-image-crop-picker',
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

const QUERY_HOOKS = {
  group: ['@tanstack/react-query'],
  importNamePattern: '^use',
  message: 'Put queries and mutations in src/queries/.',
};
const REACT = {group: ['react'], message: 'This layer runs without a mounted screen.'};
const REACT_NATIVE = {group: ['react-native'], message: 'src/domain/ is pure.'};

/** The directories of src/, from the top. Each imports values only from those after it. */
const LAYERS = {
  navigation: [],
  screens: [OTHER_SCREENS],
  components: [],
  hooks: [],
  runtime: [REACT],
  queries: [],
  services: [REACT],
  utils: [],
  platform: [],
  theme: [],
  core: [],
  domain: [REACT, REACT_NATIVE],
  locales: [],
};

function buildLayerConfig(layer, directory = layer) {
  const layers = Object.keys(LAYERS);
  const upperModules = ['App', 'registerApp', ...layers.slice(0, layers.indexOf(layer))];
  const upperLayers = {
    regex: `^(\\.\\./)+(${upperModules.join('|')})(/|$)`,
    caseSensitive: true,
    allowTypeImports: true,
    message: `Imports run one way: ${layers.join(', ')}.`,
  };
  const patterns = [
    DEV_CODE,
    upperLayers,
    ...LAYERS[layer],
    ...(layer === 'queries' ? [] : [QUERY_HOOKS]),
    ...(directory === 'platform/native' ? [] : [NATIVE_CODE]),
  ];
  return {files: [`src/${directory}/**`], rules: {'no-restricted-imports': ['error', {patterns}]}};
}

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
    files: ['src/registerApp.tsx'],
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_CODE]}]},
  },
  ...Object.keys(LAYERS).map(layer => buildLayerConfig(layer)),
  buildLayerConfig('platform', 'platform/native'),
];
