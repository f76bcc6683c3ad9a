import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** What each folder under src/ may import from the others. */
const MAY_IMPORT = {
  core: [],
  engine: ['core'],
  widget: ['core'],
  platform: [
    'core',
    'widget',
    'engine/ports.ts',
    'engine/device.ts',
    'engine/storage/open-error.ts',
  ],
  ui: [
    'core',
    'platform/locale.ts',
    'engine/engine.ts',
    'engine/device.ts',
    'engine/storage/open-error.ts',
  ],
  boot: ['core', 'engine', 'platform', 'widget'],
  app: ['ui', 'boot'],
};

const banned = (message, names) =>
  names.map((name) => {
    const [property, object] = name.split('.').reverse();
    return { object, property, message };
  });

const NOT_IN_HERMES = banned('Hermes lacks this, though Node has it.', [
  'toSorted',
  'Object.groupBy',
  'Map.groupBy',
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map(
    (name) => `Intl.${name}`,
  ),
]);

/** An iterator's helpers share their names with an array's methods, so it takes types to tell. */
const noIteratorHelpers = {
  create: (context) => ({
    'MemberExpression[computed=false]'({ property }) {
      const symbol = context.sourceCode.parserServices.getSymbolAtLocation(property);
      const isHelper = symbol?.declarations?.some(
        ({ parent }) => parent.name?.text === 'IteratorObject',
      );
      if (isHelper) context.report({ node: property, message: 'Hermes lacks iterator helpers.' });
    },
  }),
};

const SAYS_SOMETHING =
  /^(aria-(label|valuetext)|accessibility(Label|Hint)|alt|placeholder|label|heading|title|text|note|caption|problem)$/;

/** Whether a value ends up as an element's child, in a prop that is read out, or in a notice. */
function isShown(node, text) {
  const { parent } = node;
  // A `name` is a button's spoken name, but also an icon's or a route's.
  const isSaid = (key) => SAYS_SOMETHING.test(key) || (key === 'name' && /^\p{Lu}| /u.test(text));
  switch (parent.type) {
    case 'JSXElement':
    case 'JSXFragment':
      return true;
    case 'JSXAttribute':
      return isSaid(parent.name.name);
    case 'Property':
      return parent.value === node && isSaid(parent.key.name ?? parent.key.value);
    case 'CallExpression':
      return parent.callee.name === 'notify';
    case 'BinaryExpression':
      return parent.operator === '+' && isShown(parent, text);
    case 'ConditionalExpression':
    case 'JSXExpressionContainer':
    case 'LogicalExpression':
    case 'TemplateLiteral':
      return isShown(parent, text);
    default:
      return false;
  }
}

const noLiteralText = {
  create: (context) => ({
    'JSXText, Literal, TemplateElement'(node) {
      const text = node.value?.cooked ?? node.value;
      if (typeof text !== 'string' || !/\p{L}/u.test(text) || !isShown(node, text)) return;
      context.report({ node, message: 'Words belong in the catalogues: see docs/languages.md.' });
    },
  }),
};

export default defineConfig(
  { ignores: ['dist', 'ios', 'android', '.expo', '.stryker', 'test-results', '**/*.generated.js'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}', 'plugins/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [
        importX.createNodeResolver({ extensions: ['.ts', '.tsx', '.d.ts'] }),
      ],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'max-lines': ['error', 280],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
            target: `src/${folder}`,
            from: 'src',
            except: [folder, ...allowed],
          })),
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts', '**/*.web.*'],
    plugins: { hermes: { rules: { 'no-iterator-helpers': noIteratorHelpers } } },
    rules: {
      'hermes/no-iterator-helpers': 'error',
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': ['error', 'Temporal', 'Iterator'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[regex.flags=/v/], [callee.name="RegExp"][arguments.1.value=/v/]',
          message: 'Hermes lacks the v flag.',
        },
      ],
    },
  },
  {
    files: ['src/{app,boot,platform,ui,widget}/**/*.{ts,tsx}', 'src/core/widget/*.ts'],
    ignores: ['**/*.test.ts'],
    plugins: { words: { rules: { 'no-literal-text': noLiteralText } } },
    rules: { 'words/no-literal-text': 'error' },
  },
  {
    // A catalogue is looked up and not read through, and its type is that of the English one.
    files: ['src/core/words/*/*.ts'],
    rules: { 'max-lines': 'off', '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'tinybase*'] }],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES,
        ...banned('The core is given its time and its ids.', ['Date.now', 'Math.random']),
      ],
    },
  },
);
