import { defineConfig } from 'vitest/config';

export default defineConfig({
	resolve: { alias: { '@': import.meta.dirname } },
	test: {
		include: ['test/**/*.test.ts'],
		exclude: ['test/interop/**'],
		setupFiles: ['test/support/vitest-setup.ts'],
		testTimeout: 60_000,
		hookTimeout: 60_000,
		// material-color-utilities omits file extensions in its imports, which Node rejects.
		server: { deps: { inline: ['@material/material-color-utilities'] } },
	},
});
