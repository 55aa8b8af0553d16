// Expo's rules for every file, type-aware rules for source, and the direction in which imports may run.

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** From the top down. A directory may import from its own layer and from the layers below it. */
const APP_LAYERS = [['app'], ['providers', 'components'], ['hooks'], ['stores', 'native'], ['services'], ['domain']];
/** Values without behaviour, which every layer but `domain` may import. */
const APP_RESOURCE_DIRECTORIES = ['assets', 'config', 'constants', 'locales', 'styles'];
const APP_DIRECTORIES = [...APP_LAYERS.flat(), ...APP_RESOURCE_DIRECTORIES].filter((name) => name !== 'domain');
const PRODUCT_DIRECTORIES = [...APP_DIRECTORIES, 'domain', 'server'];
const TOOLING_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'test'];
/** The directories that tsconfig.json excludes. */
const UNTYPED_DIRECTORIES = ['bench', 'e2e', 'test'];

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];

function toGlobs(directories) {
    return directories.map((directory) => `${directory}/**/*.{js,ts,tsx}`);
}

function describeBarrel(modulePath) {
    return `Metro would bundle the whole package. Import from ${modulePath}.`;
}

const importZones = [
    ...APP_LAYERS.slice(1).map((layer, index) => ({
        target: layer,
        from: APP_LAYERS.slice(0, index + 1).flat(),
        message: `Imports run one way: ${APP_LAYERS.map((directories) => directories.join(', ')).join(' → ')}.`,
    })),
    { target: ['domain', 'server'], from: APP_DIRECTORIES, message: 'Move code that the server shares to domain/.' },
    { target: ['domain', ...APP_DIRECTORIES], from: 'server', message: 'Move code that the app shares to domain/.' },
    { target: PRODUCT_DIRECTORIES, from: TOOLING_DIRECTORIES, message: 'Product code must not import tooling.' },
];

module.exports = defineConfig(
    globalIgnores(['.data', '.expo', 'android', 'dist', 'ios', 'playwright-report', 'public', 'test-results']),
    globalIgnores(['expo-env.d.ts', 'styles/uniwind.d.ts'], 'Generated declarations'),
    expoConfig,
    {
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        rules: {
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
            'max-lines': ['error', 300],
            // These rules parse every imported package to repeat checks that TypeScript makes.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: TYPESCRIPT_FILES,
        rules: {
            '@typescript-eslint/consistent-type-imports': [
                'error',
                { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
            ],
            '@typescript-eslint/naming-convention': [
                'error',
                { selector: 'interface', format: ['PascalCase'], prefix: ['I'] },
                { selector: 'typeAlias', format: ['PascalCase'], prefix: ['T'] },
            ],
        },
    },
    {
        files: TYPESCRIPT_FILES,
        ignores: toGlobs(UNTYPED_DIRECTORIES),
        extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
        languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
        },
    },
    {
        // A declaration that extends a library's interface must use the library's name for it.
        files: ['**/*.d.ts'],
        rules: { '@typescript-eslint/naming-convention': 'off' },
    },
    {
        files: toGlobs(PRODUCT_DIRECTORIES),
        rules: { 'no-console': 'error' },
    },
    {
        files: TYPESCRIPT_FILES,
        rules: {
            '@typescript-eslint/no-restricted-imports': [
                'error',
                { name: 'heroui-native', allowTypeImports: true, message: describeBarrel('heroui-native/NAME') },
                {
                    name: 'lucide-react-native',
                    allowTypeImports: true,
                    message: describeBarrel('lucide-react-native/icons/NAME'),
                },
            ],
        },
    },
    {
        files: toGlobs(['domain', 'server', 'services']),
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(react|react-native.*|@react-native.*|expo|expo-.*)$',
                            message: 'This code runs under Node. Declare an interface and implement it in native/.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['**/*.js'],
        languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    },
    {
        // Only `npm run bench` installs the peer's packages.
        files: toGlobs(['bench/peer']),
        rules: { 'import/no-unresolved': ['error', { ignore: ['^@nozbe/'] }] },
    },
    {
        // A `jest.mock` factory runs before the file's imports, so it has to use `require`.
        files: toGlobs(['test/phone']),
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
);
