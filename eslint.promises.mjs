// Rules that need types. They take as long as tsc and cannot be cached, so CI runs them and `npm test` does not.
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(globalIgnores(['**/*.test.*', '**/test/', '**/*.js', '**/.expo/', '**/expo-env.d.ts']), {
  files: ['**/*.{ts,tsx}'],
  extends: [typescript.configs.base],
  languageOptions: { parserOptions: { projectService: true } },
  linterOptions: { reportUnusedDisableDirectives: 'off' },
  rules: {
    '@typescript-eslint/await-thenable': 'error',
    '@typescript-eslint/no-floating-promises': 'error',
    '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
  },
});
