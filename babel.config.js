module.exports = {
	presets: ['babel-preset-expo'],
	// music-metadata loads its parsers and writers with `import()`, which Jest's module system rejects.
	env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
