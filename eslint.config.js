const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const hermesRules = require('./scripts/hermes-rules');

const appFiles = ['index.ts', '{app,components,constants,contracts,hooks,src}/**/*.{ts,tsx}'];
const bySubpath = 'Import by subpath: the root import puts the whole package in the bundle.';
const heavyRoots = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  '@expo-google-fonts/inter',
  'zod',
].map((name) => ({ name, message: bySubpath, allowTypeImports: true }));

module.exports = defineConfig([
  { ignores: ['dist/', '**/.build/', '**/.expo/', 'android/', 'ios/', '**/test-results/'] },
  expo,
  {
    // These parse every imported package again, for faults that the type check reports.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      'no-empty': 'error',
    },
  },
  {
    files: appFiles,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        ...heavyRoots,
        { name: 'react-native', importNames: ['StyleSheet'], message: 'Styles stand in a .styles.ts file.' },
      ],
    },
  },
  { files: appFiles, ignores: ['**/*.web.{ts,tsx}'], rules: hermesRules },
  {
    files: ['**/*.styles.ts'],
    // A style factory's type is its sheet.
    rules: {
      'no-restricted-imports': ['error', ...heavyRoots],
      '@typescript-eslint/explicit-module-boundary-types': 'off',
    },
  },
  {
    files: ['{test,bench}/**/*.{ts,tsx}'],
    // Jest's mock factories must use require, and Playwright's fixtures are written `({}, use) =>`.
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': 'off',
    },
  },
]);
