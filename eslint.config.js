const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const SHIPPED = ['index.ts', '{app,src}/**/*.{ts,tsx}'];
const SOURCE = [...SHIPPED, '{bench,dev,plugins,scripts}/**/*.{ts,tsx}'];

const OFFLINE = 'Nothing leaves the device.';
const HERMES = 'Hermes lacks this, though Node and Chromium have it.';
const INTL_DATES = 'Intl ignores the 24-hour switch and may change the calendar: use date-fns.';
const COLLATOR = 'It can stall on Android: keep one Intl.Collator.';
const TRANSACTION = "It can commit half a write or skip foreign keys: use the store's own queue.";

// A folder imports from its own row and the rows below it.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/contexts', 'src/state'],
  ['src/data', 'src/services'],
  ['src/domain'],
  ['src/utils', 'src/constants', 'src/types'],
];

const ZONES = [
  ...LAYERS.slice(1).map((target, above) => ({
    target,
    from: LAYERS.slice(0, above + 1).flat(),
    message: 'Imports run down the layers.',
  })),
  {
    target: [
      'app/**',
      'src/!(components|services)/**',
      'src/components/*',
      'src/components/!(native)/**',
    ],
    from: ['src/services', 'src/components/native'],
    message: "An entry point hands the phone's parts to App.",
  },
  {
    target: ['index.ts', 'app', 'src'],
    from: ['bench', 'dev', 'plugins', 'scripts', 'test'],
    message: 'That folder does not ship.',
  },
];

const CONFINED = {
  navigation: { regex: '^@react-navigation/', message: 'Only app/ navigates: take an onX prop.' },
  queries: { regex: '^@tanstack/', message: 'Queries belong in src/hooks.' },
  sqlite: { regex: '^expo-sqlite', message: 'The database is opened in src/services.' },
  settings: { regex: '^@react-native-async-storage/', message: 'It belongs in src/services.' },
};

const BANNED = [
  { regex: '^date-fns(/fp|/locale)?$', message: 'The root brings every function: use a subpath.' },
  { regex: '^@expo/vector-icons(?!/Ionicons$)', message: 'Import only the Ionicons subpath.' },
  {
    regex: '^expo(/fetch|-(clipboard|linking|mail-composer|print|sharing|updates|web-browser))',
    message: OFFLINE,
  },
  { regex: '^react-native$', importNames: ['Clipboard', 'Linking', 'Share'], message: OFFLINE },
  { regex: '^react-native/', message: "Use React Native's public exports." },
];

const SYNTAX = [
  {
    selector:
      'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
      '[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!="Object"]',
    message: `Iterator helper. ${HERMES}`,
  },
  {
    selector: 'Literal[value=/^(http|ws)s?:/], TemplateElement[value.raw=/^(http|ws)s?:/]',
    message: `Web address. ${OFFLINE}`,
  },
  { selector: 'ImportExpression', message: 'Keep one bundle: import statically.' },
];

const COLOUR = '/^(#[\\da-f]{3,8}$|(rgb|hsl)a?\\()/i';
const COLOUR_LITERAL = {
  selector: [
    `Literal[value=${COLOUR}]`,
    `TemplateElement[value.raw=${COLOUR}]`,
    'Property[key.name=/color$/i] > Literal[value=/^(?!transparent)[a-z]+$/]',
  ].join(),
  message: 'Colours come from src/constants.',
};

const restrictImports = (files, { allow = [], ban = [] }) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [...BANNED, ...Object.values(CONFINED), ...ban].filter((p) => !allow.includes(p)),
      },
    ],
  },
});
const globals = (message, names) => names.map((name) => ({ name, message }));
const properties = (message, names) => names.map((property) => ({ property, message }));

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'sendBeacon'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json', 'tsconfig.node.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // A shape's own x and y share their names with a deprecated transform shorthand.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowBoolean: false, allowNullish: false, allowRegExp: false },
      ],
    },
  },
  {
    files: SHIPPED,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: ZONES }],
      // A log line could carry health data into the system's logs.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...globals(OFFLINE, NETWORK),
        ...globals(HERMES, ['Iterator', 'Temporal']),
      ],
      'no-restricted-properties': [
        'error',
        ...properties(OFFLINE, NETWORK),
        ...properties(HERMES, ['toSorted', 'groupBy', 'Segmenter', 'PluralRules']),
        ...properties(HERMES, ['RelativeTimeFormat', 'ListFormat', 'Locale']),
        ...properties(INTL_DATES, ['DateTimeFormat', 'toLocaleDateString', 'toLocaleTimeString']),
        ...properties(COLLATOR, ['localeCompare']),
        ...properties(TRANSACTION, ['withTransactionAsync', 'withExclusiveTransactionAsync']),
      ],
      'no-restricted-syntax': ['error', ...SYNTAX, COLOUR_LITERAL],
    },
  },
  { files: ['src/constants/**/*.ts'], rules: { 'no-restricted-syntax': ['error', ...SYNTAX] } },
  restrictImports(SHIPPED, {}),
  restrictImports(['app/**'], { allow: [CONFINED.navigation] }),
  restrictImports(['app/App.tsx'], { allow: [CONFINED.navigation, CONFINED.queries] }),
  restrictImports(['src/hooks/**'], { allow: [CONFINED.queries] }),
  restrictImports(['src/services/**'], { allow: [CONFINED.sqlite, CONFINED.settings] }),
  restrictImports(['src/domain/**'], {
    ban: [{ regex: '^(@?expo|@?react|zustand)', message: 'The domain is plain TypeScript.' }],
  }),
]);
