const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only those after it.
const LAYERS = ['app', 'components', 'store', 'api', 'domain', 'types'];
const SHARED = ['constants', 'utils'];
const SHIPPED = [...LAYERS, ...SHARED, 'platform', 'modules'];
const TOOLING = ['lab', 'preview', 'mocks', 'bench', 'scripts', 'tests', 'e2e'];
const WITHOUT_REACT = ['api', 'domain', 'types', 'utils'];

// Inside api/local/, each row may import only the rows after it. Its top files may import them all.
const LOCAL_ROWS = [['change', 'adoption', 'monitor'], ['reconcile'], ['device'], ['state']].map((row) =>
  row.map((name) => `api/local/${name}`),
);

const folders = (names) => names.map((name) => `./${name}`);
const sources = (names) => names.map((name) => `${name}/**/*.{ts,tsx}`);
const forbid = (target, from) => ({ target: folders(target), from: folders(from) });

const MISSING_IN_HERMES = [
  ...['supportedValuesOf', 'DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
].map((call) => ({ ...call, message: 'Node and Chromium have this, but the phone does not.' }));

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '.expo', '.venv*', 'test-results', 'playwright-report', 'expo-env.d.ts']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => forbid([layer], LAYERS.slice(0, index + 1))),
            forbid([...WITHOUT_REACT, 'constants'], ['platform', 'modules']),
            forbid([...SHARED, 'platform', 'modules'], ['app', 'components', 'store']),
            forbid(SHARED, ['api', 'domain']),
            forbid(SHIPPED, TOOLING),
            ...LOCAL_ROWS.flatMap((row, index) =>
              row.map((folder) =>
                forbid(
                  [folder],
                  LOCAL_ROWS.slice(0, index + 1)
                    .flat()
                    .filter((other) => other !== folder),
                ),
              ),
            ),
            { target: folders(LOCAL_ROWS.flat()), from: './api/local/*.ts' },
            // Only state/ makes transitions, so only it changes what is stored.
            {
              target: ['./api/local/*.ts', ...folders(LOCAL_ROWS.slice(0, -1).flat())],
              from: './api/local/state/transition.ts',
            },
            forbid(['api/openwrt', 'api/restconf', 'api/dashboard'], ['api/local']),
            forbid(['lab'], [...SHIPPED, 'mocks', 'preview']),
          ],
        },
      ],
      // The type checker covers these, and they triple the time that linting takes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: sources(SHIPPED),
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'crypto'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
            { name: '@expo/vector-icons', message: 'Import one family by its path.' },
            { name: 'date-fns', message: 'Import date-fns/<function>.' },
            { name: 'react-native', importNames: ['Alert'], message: 'It does nothing on the web. Use a dialog.' },
          ],
          patterns: ['node:*'],
        },
      ],
    },
  },
  {
    files: [...sources(['app', 'components', 'platform', 'store', 'api/restconf']), 'api/dumps.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CatchClause[param=null], CallExpression[callee.property.name='catch'] > :function[params.length=0]",
          message: 'Record the error: .catch(log.catching(…)) or log.note(…).',
        },
      ],
    },
  },
  {
    files: sources(WITHOUT_REACT),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'date-fns', message: 'Import date-fns/<function>.' }],
          patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*', 'node:*'],
        },
      ],
    },
  },
]);
