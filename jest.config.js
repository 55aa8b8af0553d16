// Runs each test in test/phone twice, with the module resolution and native mocks of iOS and of Android.

/** These packages are published as ES modules, JSX, Flow or TypeScript. Each entry matches the start of a name. */
const TRANSFORMED_PACKAGES = [
    '@?expo',
    '@?react-native',
    '@gorhom',
    '@noble',
    '@react-navigation',
    '@shopify/flash-list',
    'culori',
    'heroui-native',
    'lucide-react-native',
    'syllable',
    'uniwind',
    'uuid',
];

function createProject(platform) {
    const babelOptions = {
        caller: { name: 'metro', bundler: 'metro', platform },
        // Jest evaluates `import()` only under an experimental Node option.
        plugins: ['@babel/plugin-transform-dynamic-import'],
    };
    return {
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/test/phone'],
        testMatch: ['**/*.test.{ts,tsx}'],
        transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
        moduleNameMapper: { '\\.css$': '<rootDir>/test/phone/support/mocks/stylesheet.ts' },
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '<rootDir>/test/phone/support/mockNativeModules.ts',
            '<rootDir>/test/phone/support/mockMediaModules.ts',
        ],
        setupFilesAfterEnv: ['<rootDir>/test/phone/support/resetDevice.ts'],
    };
}

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    maxWorkers: 2,
    // With an empty cache, the first test of a file includes transforming the routes that it renders.
    testTimeout: 180_000,
};
