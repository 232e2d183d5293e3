const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Outermost first. A layer imports only the layers after it. */
const LAYERS = [
	'./app',
	'./src/components',
	'./src/hooks',
	'./src/application',
	'./src/database',
	'./src/domain',
];

const inwardImportZones = LAYERS.slice(1).map((layer, index) => ({
	target: layer,
	from: LAYERS.slice(0, index + 1),
	message: 'Imports point inward; see docs/architecture.md.',
}));

const boundaryZones = [
	{
		target: ['./app/screens', './app/navigation', './src/components'],
		from: ['./src/application', './src/database'],
		message: 'Components reach services and stores through src/hooks.',
	},
	{
		target: './src/hooks',
		from: './src/database',
		message: 'Hooks reach the database through services.',
	},
	{
		target: [...LAYERS, './lib'],
		from: ['./src/infrastructure', './modules'],
		message: 'Only entry points import device adapters.',
	},
	{
		target: './src/infrastructure',
		from: ['./app', './src/components', './src/hooks'],
		message: 'Adapters run with no screen mounted.',
	},
	{
		target: ['./index.ts', './app', './lib', './src', './modules'],
		from: ['./dev', './test', './bench', './e2e'],
		message: 'The phone app builds without development code.',
	},
];

module.exports = defineConfig([
	globalIgnores(['android', 'dist', '**/.expo', 'playwright-report', 'test-results']),
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
		rules: {
			'import/no-restricted-paths': [
				'error',
				{ zones: [...inwardImportZones, ...boundaryZones] },
			],
			'no-empty': 'error',
			'no-nested-ternary': 'error',
		},
	},
	{
		files: ['**/*.ts', '**/*.tsx'],
		ignores: ['test/**', 'e2e/**'],
		rules: {
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
			'@typescript-eslint/no-explicit-any': 'error',
		},
	},
	{
		files: ['src/application/**', 'src/database/**', 'src/domain/**'],
		rules: {
			'no-restricted-imports': [
				'error',
				{
					patterns: [
						{
							regex: '^(react|expo|@expo|@react|node:)',
							message: 'Platform APIs belong behind a port.',
						},
					],
				},
			],
		},
	},
]);
