const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];
const FEATURE_DIRECTORIES = ['screens', 'hooks', 'services', 'stores', 'realtime', 'forms', 'pdf'];

function forbidImports(directory, forbiddenDirectories) {
  return {
    target: `./src/${directory}`,
    from: forbiddenDirectories.map((forbiddenDirectory) => `./src/${forbiddenDirectory}`),
    message: 'Imports go one way: see docs/architecture.md.',
  };
}

const importZones = [
  { target: ['./src', './index.ts'], from: './dev', message: 'Only tests may import dev/.' },
  forbidImports('components', FEATURE_DIRECTORIES),
  forbidImports('components/primitives', ['components/composites', 'components/layouts']),
  forbidImports('components/composites', ['components/layouts']),
  forbidImports('hooks', ['screens']),
  forbidImports('services', ['screens', 'hooks', 'components']),
  forbidImports('forms', ['screens', 'hooks', 'components', 'stores']),
  forbidImports('pdf', ['screens', 'hooks', 'components', 'stores']),
];

// Each of these works in the browser preview and fails on a phone, or the reverse.
const restrictedSyntax = [
  {
    selector:
      "JSXOpeningElement[name.name='Pressable'] > JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    message: 'NativeWind drops a function passed as style. Use an active: class.',
  },
  {
    selector:
      "JSXOpeningElement:matches([name.name=/^(Image|BlurView|Picker|Svg|KeyboardAwareScrollView|KeyboardStickyView|GestureHandlerRootView)$/], [name.object.name='Animated']) > JSXAttribute[name.name=/[cC]lassName$/]",
    message: 'NativeWind ignores className on a third-party component. Use style.',
  },
  {
    selector: "JSXAttribute[name.name='adjustsFontSizeToFit']",
    message: 'With a fixed line height, iOS can shrink the text to 4 pt. Let it wrap or truncate.',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Pass a stand-in from dev/ instead of branching on the browser.',
  },
  {
    selector: "MemberExpression[object.name='Alert'][property.name='alert']",
    message: "Use the app's own sheet.",
  },
];

const restrictedImports = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Metro bundles every module that this index exports. Import a subpath.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/generated',
    'android',
    'ios',
    'server/.*',
    'playwright-report',
  ]),
  expoConfig,
  { rules: { 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'no-restricted-imports': ['error', ...restrictedImports],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  // A Playwright fixture's `use` callback is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
