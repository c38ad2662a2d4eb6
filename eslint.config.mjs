import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const UI_DIRECTORIES = 'screens,components,navigation,context,hooks';

const DEV_IMPORTS = {
  regex: '^[./]+/(dev|test)/',
  message: 'Shipped code imports nothing from dev/ or test/.',
};
const ADAPTER_IMPORTS = {
  regex:
    '^([./]+/(lib|modules)/|expo-(asset|audio|crypto|document-picker|file-system|haptics|keep-awake|location|sharing)|onnxruntime-react-native|react-native-(share|watch-connectivity)|@react-native-(async-storage|community)/)',
  message: 'Device adapters are reached through Services.',
};
const FRAMEWORK_IMPORTS = {
  regex: `^(@?react|@?expo|[./]+/(${UI_DIRECTORIES.replaceAll(',', '|')})/)`,
  message: 'Domain code imports neither React nor a native library.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,.venv,test-results}/',
    'mobile/{ios,android}/',
    'mobile/assets/{model,reference}/',
    'dev/public/',
  ]),
  eslint.configs.recommended,
  expoConfig,
  // The type checker resolves imports.
  { rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptConfigs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/assets/**'],
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Metro bundles an asset only where it is passed to require().
  { files: ['{mobile,dev}/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['{mobile,server}/**'], ignores: TEST_FILES, rules: restrictImports(DEV_IMPORTS) },
  {
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/lib/**', 'mobile/src/types/services.ts'],
    rules: restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS, FRAMEWORK_IMPORTS),
  },
  {
    files: ['mobile/App.tsx', `mobile/src/{${UI_DIRECTORIES}}/**`],
    ignores: TEST_FILES,
    rules: { ...restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS), 'react/jsx-no-literals': 'error' },
  },
);
