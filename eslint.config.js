const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const unshipped = ['dev', '__tests__', 'art', 'bench'];

/** Imports point one way: app → components → src. Nothing shipped imports the tooling. */
const mayNotImport = (files, folders) => ({
  files,
  rules: {
    'import/no-restricted-paths': [
      'error',
      { zones: [{ target: '.', from: folders.map((folder) => `./${folder}`) }] },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', 'functions/lib', '**/.expo'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['dev/index.tsx', 'src/services/deferred.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(['index.ts', 'app/**'], [...unshipped, 'functions']),
  mayNotImport(['components/**'], [...unshipped, 'functions', 'app']),
  mayNotImport(['src/**'], [...unshipped, 'functions', 'app', 'components']),
  mayNotImport(['functions/**'], [...unshipped, 'app', 'components']),
]);
