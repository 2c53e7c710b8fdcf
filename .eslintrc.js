const TEST_FILES = ['*.test.ts', '*.test.tsx', '*.flow.ts'];
const APP_FILES = ['app/**', 'App.tsx', 'index.js', 'contracts/**'];
const UI_DIRECTORIES = ['components', 'navigation', 'providers', 'ui'].map(
  name => `./app/${name}`,
);

const IMPORT_ZONES = [
  {
    target: ['./app', './server', './contracts', './App.tsx', './index.js'],
    from: ['./dev', './e2e', './benchmarks', './scripts'],
    message: 'Production code does not import development code.',
  },
  {
    target: './app/domain',
    from: [...UI_DIRECTORIES, './app/services'],
    message: 'Imports run from components to services to domain.',
  },
  {
    target: './app/services/!(native)/**',
    from: UI_DIRECTORIES,
    message: 'Imports run from components to services to domain.',
  },
  {
    target: [
      ...UI_DIRECTORIES,
      './App.tsx',
      './app/services/!(native)/**',
      './app/{i18n,styles}/**',
    ],
    from: './app/services/native',
    message: 'Only an entry point imports the native adapters.',
  },
  {
    target: ['./app', './contracts'],
    from: './server',
    message: 'The app and the server share code through contracts/.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';

const HERMES_MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({object: 'Intl', property})),
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));

const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator first.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Use a theme token in place of a colour literal.',
};

const LITERAL_TEXT = {
  selector: [
    'JSXText[value=/[A-Za-z]/]',
    'JSXAttribute[name.name=/^(accessibilityHint|accessibilityLabel|aria-label|label|placeholder|title)$/] > Literal[value=/[A-Za-z]/]',
  ].join(', '),
  message: 'Use a translation key in place of literal text.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: [
    '/.cache/',
    '/android/',
    '/assets/generated/',
    '/coverage/',
    '/ios/',
    '/output/',
    '!.*.js',
  ],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.json', '.ts', '.tsx']}},
  },
  rules: {
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling'],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: [...APP_FILES, 'server/**'],
      excludedFiles: TEST_FILES,
      rules: {'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}]},
    },
    {
      files: APP_FILES,
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          'Buffer',
          'crypto',
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
        'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
      },
    },
    {
      files: ['app/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', 'react', 'react-native'],
      },
    },
    {
      files: ['app/{components,navigation,ui}/**/*.tsx', 'App.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-syntax': [
          'error',
          ITERATOR_HELPER_CALL,
          COLOR_LITERAL,
          LITERAL_TEXT,
        ],
      },
    },
  ],
};
