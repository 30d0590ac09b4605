import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

// Directories of src/, from top to bottom. A layer imports no value from the
// layers above it.
const layers = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['redux'],
  ['services', 'device'],
  ['domain', 'theme', 'i18n'],
];

const developmentImports = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)/',
  message: 'The release must build without dev/, test/ and e2e/.',
};

const nativeAdapterImports = {
  regex: '/device/native/',
  message: 'Only index.js imports native adapters; call useDependencies().',
};

// Only a screen's directory has a capitalised name.
const crossScreenImports = {
  regex: '^(\\.\\./)+(screens/)?[A-Z]\\w*/',
  caseSensitive: true,
  message: 'Move a part that several screens use to components/ or hooks/.',
};

// These work in Jest and in the preview, and would fail only on a phone.
const unsupportedMessage = 'Missing or incomplete in React Native or Hermes.';
const unsupportedGlobals = [
  'Buffer',
  'crypto',
  'structuredClone',
  'TextDecoder',
  'URL',
];
const unsupportedProperties = [
  { object: 'AbortSignal' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
];

const nonTextParent =
  ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"])';
const rawTextSelectors = [
  `${nonTextParent} > JSXText[value=/\\S|^ +$/]`,
  `${nonTextParent} > JSXExpressionContainer > :matches(Literal, TemplateLiteral, CallExpression[callee.name="t"])`,
];

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [developmentImports, nativeAdapterImports, ...patterns] },
      ],
    },
  };
}

const layerConfigs = layers.slice(1).map((directories, index) => {
  const higherDirectories = layers.slice(0, index + 1).flat();
  return restrictImports(
    directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    {
      regex: `^(\\.\\./)+(${higherDirectories.join('|')})/`,
      allowTypeImports: true,
      message: 'Imports point down; see `layers` in eslint.config.mjs.',
    },
  );
});

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    'build',
    'coverage',
    '.dev',
    '**/*generated*',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] }),
      ],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...rawTextSelectors.map(selector => ({
          selector,
          message: 'React Native renders a string only inside <Text>.',
        })),
      ],
      'no-restricted-globals': [
        'error',
        ...unsupportedGlobals.map(name => ({
          name,
          message: unsupportedMessage,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...unsupportedProperties.map(restriction => ({
          ...restriction,
          message: unsupportedMessage,
        })),
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}']),
  restrictImports(['src/screens/**/*.{ts,tsx}'], crossScreenImports),
  layerConfigs,
  {
    // Playwright requires a fixture's first parameter to be an object pattern.
    files: ['e2e/**/*.ts'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['*.js'],
    languageOptions: {
      globals: {
        __DEV__: false,
        __dirname: false,
        module: false,
        require: false,
      },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
