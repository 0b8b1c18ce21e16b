const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const boundaries = require('eslint-plugin-boundaries');

const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}', 'e2e/**'];

/** A layer imports the layers after it, and a slice only through its index.ts. */
const LAYERS = ['app', 'services', 'view', 'widget', 'entity', 'shared'];

const allowSlices = (types) => ({ to: { element: { types, fileInternalPath: 'index.ts' } } });

const layerPolicies = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    from: { element: { type: layer } },
    allow: allowSlices(LAYERS.slice(index + 1)),
  })),
  { from: { element: { types: ['shared', 'device'] } }, allow: allowSlices(['shared']) },
  {
    from: { element: { type: 'entity', captured: { slice: ['sync', 'balance'] } } },
    allow: allowSlices(['entity']),
  },
];

// On a phone these classes do nothing, apply in both directions, or differ from the preview.
const UNSUPPORTED_CLASSES =
  '/(^|\\s)(text-start|text-end|tabular-nums|space-[xy]-|divide-|rtl:|ltr:|hover:|-?[mp][lr]-[0-9ap[]|-?(left|right)-[0-9[])/';
const UNSUPPORTED_CLASS_MESSAGE =
  'This class behaves differently on a phone. Use gap-*, ms-*, me-*, ps-*, pe-*, start-* or end-*.';

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'coverage',
    'dev/.data',
    'test-results',
    'playwright-report',
    'src/shared/api/schema.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The type check covers these rules, which would parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        ...['app', 'services', 'device'].map((type) => ({ type, pattern: `src/${type}` })),
        ...['view', 'widget', 'entity', 'shared'].map((type) => ({
          type,
          pattern: `src/${type}/*`,
          capture: ['slice'],
        })),
      ],
    },
    rules: {
      'boundaries/dependencies': ['error', { default: 'disallow', policies: layerPolicies }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      // These pass the type check and the tests, then throw on a phone.
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({
          property,
          message: 'Hermes does not implement this method.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['~test/*', '**/dev/*', '**/test/*'],
              message: 'The release must build without dev/ and test/.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${UNSUPPORTED_CLASSES}]`, message: UNSUPPORTED_CLASS_MESSAGE },
        {
          selector: `TemplateElement[value.raw=${UNSUPPORTED_CLASSES}]`,
          message: UNSUPPORTED_CLASS_MESSAGE,
        },
        {
          selector: 'Literal[value=/^(?=.*shrink)(?=.*grow).*basis-/]',
          message: 'Yoga ignores basis-* on the only child that grows and shrinks. Remove shrink.',
        },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'src/ targets phones only. Put browser behavior in a stand-in under dev/.',
        },
      ],
    },
  },
]);
