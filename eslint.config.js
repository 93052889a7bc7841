import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const CORE = ['src/{geo,hazards,roads,ahead,watch,sources,storage,feedback,i18n}/**', 'src/services.ts'];

const standIns = {
  regex: '^\\.\\.?/(.*/)?(dev|test|bench|tools)/',
  message: 'The app ships without tooling.',
};
const migrator = { regex: '^kysely/migration', message: 'Hermes rejects its dynamic import.' };
const userInterface = {
  regex: '^(@?expo|@?react|@xstate/react|@tanstack/react)|/(screens|phone|app)/',
  message: 'The core runs with no screen mounted, so it imports neither React nor Expo.',
};
const node = { regex: '^node:', message: 'A phone has no Node modules.' };
const push = {
  regex: '^expo-notifications$',
  importNamePattern: 'Push|Topic|AutoServerRegistration',
  message: 'The app never registers for push.',
};
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const NO_CLOCK = 'Time arrives with fixes and ticks: JS timers freeze on a locked Android phone.';

const PROPERTY_TEST = 'CallExpression[callee.object.name="fc"][callee.property.name="assert"]';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', '**/expo-env.d.ts']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-params': ['error', 4],
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.tsx'],
    ignores: TESTS,
    rules: {
      ...forbidImports(standIns, migrator, node, push),
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  {
    files: CORE,
    ignores: TESTS,
    rules: {
      ...forbidImports(standIns, migrator, node, userInterface),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame', 'performance'].map(
          (name) => ({
            name,
            message: NO_CLOCK,
          }),
        ),
        { name: 'fetch', message: 'The entry hands HTTP in.' },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name=/^(Date|DateTime)$/][property.name="now"]',
          'MemberExpression[object.name="AbortSignal"][property.name="timeout"]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'Property[key.name="after"]',
        ].map((selector) => ({ selector, message: NO_CLOCK })),
      ],
    },
  },
  // Feedback is sent only from a screen, where timers run.
  {
    files: ['src/feedback/http-sender.ts'],
    rules: { 'no-restricted-globals': 'off', 'no-restricted-syntax': 'off' },
  },
  {
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `ExpressionStatement > ${PROPERTY_TEST}`,
          message: 'Await it, or the test passes before it has run.',
        },
        {
          selector: `${PROPERTY_TEST}:not(:has(Property[key.name="seed"]))`,
          message: 'Give it a seed, so that a failure can be repeated.',
        },
      ],
    },
  },
);
