// Fails when the source map at argv[2] lists a development file.
const assert = require('node:assert');
const { readFileSync } = require('node:fs');

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));

assert(sources.includes('/index.ts'), 'The source map does not list /index.ts');
assert.deepStrictEqual(
	sources.filter((source) => /^\/(dev|test|bench|e2e)\//.test(source)),
	[]
);
console.log(`None of the bundle's ${sources.length} sources is a development file`);
