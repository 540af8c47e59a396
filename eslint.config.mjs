import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// Each layer may import only from itself and the layers after it.
const LAYERS = [
    'navigation',
    'screens',
    'components',
    'hooks',
    'state',
    'data',
    'storage',
    'platform',
    'theme',
    'i18n',
    'core',
];

const forbidLayers = (layers) => ({
    regex: `^(@src/|(\\.\\./)+(src/)?)(${layers.join('|')})(/|$)`,
    message: `Imports point down the layers: ${LAYERS.join(' > ')}.`,
});
const forbidOutside = {
    regex: '(^|/)(server|dev)/',
    message: 'The app imports neither the backend nor development tools.',
};
const forbidLibraryFiles = {
    regex: '^[^.].*/(build|dist|lib|src)/',
    message: "Use the library's public entry point.",
};
const forbidLogbookParts = {
    regex: 'storage/(head|history)/',
    message: 'Heads, indexes and pages stay behind the logbook.',
};
const forbidFrameworks = {
    regex: '^(react|expo|@expo|@react|zustand|i18next|node:)',
    message: 'The core is pure TypeScript.',
};

const layerRules = LAYERS.map((layer, depth) => {
    const patterns = [forbidOutside, forbidLibraryFiles];
    if (depth > 0) patterns.push(forbidLayers(LAYERS.slice(0, depth)));
    if (layer !== 'storage') patterns.push(forbidLogbookParts);
    if (layer === 'core') patterns.push(forbidFrameworks);
    return {
        files: [`src/${layer}/**`],
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
});

export default defineConfig(
    globalIgnores(['dist', 'build', '.expo', 'android', 'ios', 'data', 'coverage', 'test-results']),
    js.configs.recommended,
    { rules: { 'func-style': ['error', 'expression'], eqeqeq: 'error' } },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['tests/**'],
        extends: [tseslint.configs.strictTypeChecked, tseslint.configs.stylisticTypeChecked],
        languageOptions: {
            parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
        },
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/switch-exhaustiveness-check': 'error',
            '@typescript-eslint/no-confusing-void-expression': [
                'error',
                { ignoreArrowShorthand: true },
            ],
            '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },
    {
        files: ['tests/**/*.{ts,tsx}'],
        extends: [tseslint.configs.recommended],
        rules: {
            '@typescript-eslint/no-explicit-any': 'off',
            '@typescript-eslint/no-require-imports': 'off',
        },
    },
    { files: ['src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
    layerRules,
    {
        files: ['src/core/**'],
        rules: {
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now', message: 'The core takes the time as input.' },
                { object: 'Math', property: 'random', message: 'The core takes a seed as input.' },
            ],
        },
    },
    {
        files: ['server/**'],
        rules: {
            'no-restricted-imports': ['error', { patterns: [forbidLayers(LAYERS.slice(0, -1))] }],
        },
    },
);
