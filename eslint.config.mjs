import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{js,ts,tsx}'];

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
  screens: {
    regex: '^(\\.\\./)+(screens/|App$)',
    message: 'Imports point one way: entry point, navigation, screens, features.',
  },
  features: {
    regex: '^\\.\\./(?!\\.\\./|(api|components|i18n|native|theme)(/|$))',
    allowTypeImports: true,
    message: 'Shared code must not import a feature.',
  },
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const { devCode, testCode, iconBarrel, nativeLibraries, phoneModules, screens, features } =
  importRestrictions;
const appRestrictions = [devCode, iconBarrel, nativeLibraries, phoneModules];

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
  restrictImports(['src/**'], [...appRestrictions, screens]),
  restrictImports(['src/{navigation,screens}/**'], appRestrictions),
  restrictImports(['src/{api,components,theme}/*'], [...appRestrictions, features]),
  restrictImports(['src/native/phone/**'], [devCode, screens]),
  restrictImports(['desktop/**'], [testCode, iconBarrel, nativeLibraries, phoneModules]),
  restrictImports(['index.js'], [devCode])
);
