import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{js,ts,tsx}'];

// The directories of src/, lowest layer first. A directory imports only from earlier layers.
const layers = [
  ['api', 'theme'],
  ['i18n', 'native'],
  ['components', 'state'],
  ['cache'],
  ['realtime', 'transfers'],
  ['outbox'],
  ['account', 'connection', 'push', 'users'],
  ['rooms', 'scanner', 'work'],
  ['messages', 'safety'],
  ['forwarding', 'links', 'reactions', 'receipts'],
  ['media'],
  ['calls', 'cards'],
  ['albums', 'checklist', 'notes', 'search', 'sharing', 'summary'],
  ['approvals', 'contacts', 'games', 'important', 'voice'],
  ['auth', 'devices', 'invites', 'notifications', 'status'],
  ['groups', 'handovers', 'mentions', 'settings'],
  ['chat'],
  ['records', 'tasks'],
  ['screens', 'session'],
  ['navigation', 'services'],
];

// These combine the features, and so declare the types of the routes, the store and the engine.
const compositionDirectories = ['navigation', 'services', 'session'];

const importRestrictions = {
  devCode: {
    regex: '^(\\.\\.?/)+(dev|desktop|e2e)(/|$)|^react-(dom|native-web)(/|$)',
    message: 'Phone code must not import browser or development code.',
  },
  testCode: {
    regex: '^(\\.\\./)+(dev|e2e)(/|$)',
    message: 'The computer client is shipped, so it must not import development code.',
  },
  iconBarrel: {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/<name>; the index adds 1.9 MB.',
  },
  flashList: {
    regex: '^@shopify/flash-list$',
    allowTypeImports: true,
    message: 'Render VirtualList from src/components instead.',
  },
  nativeLibraries: {
    group: [
      '@dr.pogodin/react-native-fs',
      '@react-native-async-storage/async-storage',
      '@react-native-clipboard/clipboard',
      '@react-native-community/netinfo',
      '@react-native-community/push-notification-ios',
      '@react-native-documents/*',
      'react-native-haptic-feedback',
      'react-native-image-picker',
      'react-native-incall-manager',
      'react-native-keychain',
      'react-native-nitro-sound',
      'react-native-notify-kit',
      'react-native-permissions',
      'react-native-share',
      'react-native-video',
      'react-native-vision-camera*',
      'react-native-webrtc',
    ],
    message: 'Only src/native/phone imports this library. Call useNativeModules instead.',
  },
  phoneModules: {
    regex: '(^|/)native/phone(/|$)',
    message: 'Only index.js imports src/native/phone. Call useNativeModules instead.',
  },
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

/** Returns the patterns for a file under `directory` that is `depth` directories below src/. */
function getLayerRestrictions(directory, depth) {
  const index = layers.findIndex(layer => layer.includes(directory));
  const sourceRoot = `^(\\.\\./){${depth}}(?!\\.)`;
  const earlierNames = layers.slice(0, index).flat();
  const typeOnlyNames = compositionDirectories.filter(name => !earlierNames.includes(name));
  const allowedNames = [...earlierNames, ...typeOnlyNames];
  const message = 'Import only from earlier layers, which eslint.config.mjs lists.';
  return [
    { regex: `${sourceRoot}(?!(${allowedNames.join('|')})(/|$))`, message },
    { regex: `${sourceRoot}(${typeOnlyNames.join('|')})/`, allowTypeImports: true, message },
  ];
}

const { devCode, testCode, iconBarrel, flashList, nativeLibraries, phoneModules } =
  importRestrictions;
const appRestrictions = [devCode, iconBarrel, flashList, nativeLibraries, phoneModules];

const layerConfigs = layers
  .flat()
  .flatMap(directory =>
    [1, 2, 3].map(depth =>
      restrictImports(
        [`src/${directory}${'/*'.repeat(depth)}`],
        [...appRestrictions, ...getLayerRestrictions(directory, depth)]
      )
    )
  );

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'server', 'vendor', 'src/api/schema.d.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'dev/tsconfig.json', 'e2e/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['jest.setup.js', ...testFiles], languageOptions: { globals: globals.jest } },
  // Playwright requires a fixture without dependencies to destructure an empty object.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['{src,dev,desktop}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'sessionStorage', 'location', 'navigator'],
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'src/ is phone code. Inject what differs through NativeModules.',
        },
      ],
    },
  },
  // For each file, the last matching entry applies.
  restrictImports(['src/**'], appRestrictions),
  layerConfigs,
  restrictImports(
    ['src/components/VirtualList.tsx'],
    [devCode, ...getLayerRestrictions('components', 1)]
  ),
  restrictImports(['src/native/phone/**'], [devCode, ...getLayerRestrictions('native', 2)]),
  restrictImports(['desktop/**'], [testCode, iconBarrel, nativeLibraries, phoneModules]),
  restrictImports(['index.js'], [devCode])
);
