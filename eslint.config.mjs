import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const NOT_IN_HERMES = 'Hermes lacks this API, so the app would crash on a phone.';
const NOT_IN_NODE_20 = 'Node 20 lacks this API.';
const NO_NETWORK = 'The app makes no network request.';
const NO_BROWSER = 'The app has no code for a browser. Put it in dev/preview.';

const banNames = (message, names) => names.map((name) => ({ name, message }));
const banSelectors = (message, selectors) => selectors.map((selector) => ({ selector, message }));
/** A path is `Object.property`, or only `property` to ban it on every object. */
const banProperties = (message, paths) =>
  paths.map((propertyPath) => {
    const [property, object] = propertyPath.split('.').reverse();
    return { ...(object && { object }), property, message };
  });

const NODE_20_PROPERTY_BANS = banProperties(NOT_IN_NODE_20, [
  ...['Object.groupBy', 'Map.groupBy', 'Array.fromAsync', 'RegExp.escape', 'Iterator.from'],
  ...['Promise.withResolvers', 'Promise.try', 'getOrInsert', 'getOrInsertComputed'],
  ...['intersection', 'difference', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
  ...['toHex', 'fromHex', 'toBase64', 'fromBase64'],
]);

const NODE_20_SYNTAX_BANS = banSelectors(NOT_IN_NODE_20, [
  // Set.prototype.union, but not valibot's v.union.
  'MemberExpression[property.name="union"]:not([object.name="v"])',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
    '[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
]);

const APP_GLOBAL_BANS = [
  ...banNames(NO_NETWORK, ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator']),
  ...banNames(NO_BROWSER, ['window', 'document', 'location', 'localStorage', 'sessionStorage', 'indexedDB']),
  ...banNames(NOT_IN_HERMES, [
    ...['crypto', 'Temporal', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'Float16Array'],
    ...['DisposableStack', 'AsyncDisposableStack', 'Buffer', 'process'],
  ]),
  ...banNames('Name the global directly, so that the other bans apply.', ['global', 'globalThis', 'self']),
];

const APP_PROPERTY_BANS = banProperties(NOT_IN_HERMES, [
  'toSorted',
  'formatToParts',
  'transferToFixedLength',
  'Symbol.dispose',
  'Symbol.asyncDispose',
]);

const APP_SYNTAX_BANS = [
  ...banSelectors(NOT_IN_HERMES, [
    'MemberExpression[object.name="Intl"]' +
      ':not([property.name=/^(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)$/])',
    'Property[key.name=/^(notation|signDisplay)$/]',
    'Literal[regex.flags=/v/]',
    'VariableDeclaration[kind=/using/]',
  ]),
  ...banSelectors(NO_BROWSER, [
    'BinaryExpression[left.property.name="OS"][right.value="web"]',
    'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
  ]),
  ...banSelectors(NO_NETWORK, ['Property[key.name="uri"] > Literal[value=/^https?:/]']),
];

export default defineConfig(
  globalIgnores([
    '**/build/',
    '**/.build/',
    '**/dist/',
    '.dev-data/',
    'coverage/',
    'ios/',
    'android/',
    'vendor/',
  ]),
  {
    extends: [js.configs.recommended],
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', ...NODE_20_PROPERTY_BANS],
      'no-restricted-syntax': ['error', ...NODE_20_SYNTAX_BANS],
    },
  },
  {
    files: ['**/*.config.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: { allowDefaultProject: ['vite.config.mts'] } } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowBoolean: true },
      ],
    },
  },
  {
    // The code that runs on the phone.
    files: ['index.js', 'src/**/*.{ts,tsx}', 'modules/*/src/**/*.ts'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...APP_GLOBAL_BANS],
      'no-restricted-properties': ['error', ...NODE_20_PROPERTY_BANS, ...APP_PROPERTY_BANS],
      'no-restricted-syntax': ['error', ...NODE_20_SYNTAX_BANS, ...APP_SYNTAX_BANS],
    },
  },
);
