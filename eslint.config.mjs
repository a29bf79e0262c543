import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import { configs as typescript } from 'typescript-eslint'

/** Top to bottom. A layer imports only from itself and the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'utils',
  'types',
  'constants',
]
const TESTS = ['**/*.test.ts', 'test/**', 'playwright.config.ts']

const noTooling = {
  regex: '^(@test/|(\\.{1,2}/)+(dev|test|bench)/)',
  message: 'A release must work with dev/, test/ and bench/ deleted.',
}
const noParents = { regex: '^\\.\\./', message: 'Use the @/ alias, so that the layer shows.' }
const noReact = { regex: '^(react|zustand)$', message: 'Services hold no React.' }
const noPlatform = {
  regex: '^(react|expo|@react-|firebase|zustand)',
  allowTypeImports: true,
  message: 'Rules are pure and run in plain Node.',
}
const noLayers = (names) => ({
  regex: `^@/(${names.join('|')})/`,
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
})
const above = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer))
const restrict = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [noTooling, ...patterns] }] },
})
const EXTRA = { services: [noReact], utils: [noPlatform], types: [noPlatform] }

/** The host globals that React Native or Expo installs on Hermes. */
const HERMES_HOST_GLOBALS = new Set([
  'AbortController',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'fetch',
  'Intl',
  'performance',
  'process',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'structuredClone',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
])
const HERMES_MESSAGE = 'Hermes lacks this API, so it can be used only in a .web file.'
const unsupportedGlobals = [
  ...Object.keys({ ...globals.browser, ...globals.node }),
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
].filter((name) => !HERMES_HOST_GLOBALS.has(name))
const unsupportedSyntax = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name=/^(Map|Object)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="RegExp"][property.name="escape"]',
  'MemberExpression[property.name=/^(toSorted|formatRange|getOrInsert|getOrInsertComputed)$/]',
  // An iterator helper, such as `map.values().filter()`.
  'MemberExpression[object.callee.property.name=/^(entries|keys|values|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  'Literal[regex.flags=/v/]',
]
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...unsupportedGlobals.map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...unsupportedSyntax.map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '{,dev/}{ios,android}/', 'test-results/']),
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // The type check and the bundler resolve imports; these rules would parse every package again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: ['src/**', 'App.tsx', 'index.ts'], rules: { 'no-console': 'error' } },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: hermesRules,
  },
  restrict(['App.tsx', 'index.ts'], []),
  restrict(['src/widgets/**'], [noParents, noLayers(above('utils'))]),
  LAYERS.map((layer) =>
    restrict(
      [`src/${layer}/**`],
      [noParents, noLayers([...above(layer), 'widgets']), ...(EXTRA[layer] ?? [])],
    ),
  ),
)
