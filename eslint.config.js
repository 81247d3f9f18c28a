const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];
const SOURCE_FILES = [
  'index.ts',
  '{app,components,constants,dev,domain,helpers,services,state}/**/*.{ts,tsx}',
];

/** For each source directory, the other directories that it must not import. */
const FORBIDDEN_DIRECTORIES = {
  app: ['services/expo'],
  components: ['app', 'services/expo'],
  state: ['app', 'components', 'services/expo'],
  helpers: ['app', 'components', 'state', 'services/expo'],
  constants: ['app', 'components', 'state', 'services', 'helpers'],
  services: ['app', 'components', 'state', 'helpers', 'constants'],
  domain: ['app', 'components', 'state', 'services', 'helpers', 'constants'],
};

const PARENT_IMPORTS = { group: ['../*'], message: 'Import through the @/ alias.' };
const PLATFORM_IMPORTS = {
  regex: '^(react|@react|expo|@expo|@legendapp)',
  message: 'domain/ is pure TypeScript.',
};

const importBoundaries = Object.entries(FORBIDDEN_DIRECTORIES).map(([directory, forbidden]) => ({
  files: [`${directory}/**`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [...forbidden, 'dev', 'test', 'e2e', 'bench'].map((name) => `@/${name}/*`),
            message: `${directory}/ must not depend on this directory; see docs/architecture.md.`,
          },
          PARENT_IMPORTS,
          ...(directory === 'domain' ? [PLATFORM_IMPORTS] : []),
        ],
      },
    ],
  },
}));

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const ITERATOR_HELPERS =
  '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';
const HERMES_SYNTAX = [
  'MemberExpression[property.name=/^(toSorted|fromAsync|toBase64|fromBase64)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="RegExp"][property.name="escape"]',
  `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const WORKLET_SYNTAX = {
  selector:
    'CallExpression[callee.name=/^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)$/]',
  message: 'Declare worklets in components/worklets/, where they are tested in isolation.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.*/', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          pathGroups: [{ pattern: '@/**', group: 'parent' }],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'FinalizationRegistry', 'Iterator'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, WORKLET_SYNTAX],
    },
  },
  {
    files: ['components/worklets/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_SYNTAX] },
  },
  importBoundaries,
]);
