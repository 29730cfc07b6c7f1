import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const UNTYPED_FILES = [
  '**/*.js',
  '**/*.test.{ts,tsx}',
  '**/test/**',
  'e2e/**',
  'bench/**',
  '*.config.ts',
];

function forbidImports(files, group) {
  return {
    files,
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: 'See the layering in docs/architecture.md.' }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  typescriptConfigs.recommendedTypeChecked,
  {
    files: ['apps/native/**', 'dev/app/**'],
    extends: [expo],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=Literal])',
          message: 'Text outside <Text> renders in a browser and throws on a phone.',
        },
      ],
    },
  },
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['apps/native/app.config.ts'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/metro.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbidImports(['packages/**'], ['@cutline/*', 'node:*']),
  forbidImports(
    ['apps/**'],
    ['@cutline/functions*', '@cutline/dev-*', '**/dev/**', '**/functions/**'],
  ),
  forbidImports(
    ['functions/**'],
    ['@cutline/native*', '@cutline/dev-*', '**/dev/**', '**/apps/**'],
  ),
  { files: UNTYPED_FILES, extends: [typescriptConfigs.disableTypeChecked] },
);
