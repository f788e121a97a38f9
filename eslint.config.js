import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: "Import from 'date-fns/addDays' and so on. The index takes Node 1.6 s and 200 MB to load.",
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.tools/', '.data/', 'test-results/', '**/*.generated.ts']),
  {
    ignores: ['apps/mobile/**'],
    extends: [typescript.configs.strict],
    rules: { 'no-restricted-imports': ['error', DATE_FNS_INDEX] },
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: {
      // The compiler checks imports already, and these rules parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': [
        'error',
        DATE_FNS_INDEX,
        { name: 'lucide-react-native', message: 'Import icons one by one.', allowTypeImports: true },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{app,features}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.name='api'] > Literal:first-child[value=/^(?!GET)/]",
          message: 'Use `write` or `queueWrite`, which bring the shown answers up to date.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await it, or the test ends before its property is checked.',
        },
      ],
    },
  },
);
