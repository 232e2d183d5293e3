/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGE_PREFIXES = [
	'react-native',
	'@react-native',
	'@react-navigation',
	'standard-navigation',
	'expo',
	'@expo',
	'@shopify/flash-list',
	'@gorhom',
	'@material',
	'@hookform',
	'react-error-boundary',
	'music-metadata',
	'strtok3',
	'token-types',
	'@tokenizer',
	'@borewit',
	'media-typer',
	'win-guid',
];

module.exports = {
	preset: 'jest-expo/android',
	roots: ['<rootDir>/test'],
	testMatch: ['**/*.test.tsx'],
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
	transformIgnorePatterns: [
		`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
		'/node_modules/react-native-reanimated/plugin/',
		'/node_modules/@react-native/babel-preset/',
	],
	// The first test in a file also loads the app, which takes a minute with a cold cache.
	testTimeout: 180_000,
};
