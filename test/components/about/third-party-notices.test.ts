import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import packageJson from '@/package.json';
import licenseTexts from '@/src/components/about/license-texts.json';
import notices from '@/src/components/about/third-party-notices.json';

const listedPackages = notices.flatMap(({ packageNames, licenseId }) =>
	packageNames.map((packageName) => ({ packageName, licenseId }))
);

function readDeclaredLicense(packageName: string): string {
	return JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8')).license;
}

describe('third-party-notices.json', () => {
	it('lists exactly the dependencies of package.json', () => {
		const packageNames = listedPackages.map(({ packageName }) => packageName);

		expect(packageNames.sort()).toEqual(Object.keys(packageJson.dependencies).sort());
	});

	it('states the license that each package declares', () => {
		const mismatches = listedPackages.filter(
			({ packageName, licenseId }) => !readDeclaredLicense(packageName).includes(licenseId)
		);

		expect(mismatches).toEqual([]);
	});

	it('refers only to licenses whose text is bundled', () => {
		const noticesWithoutText = notices.filter(({ licenseId }) => !(licenseId in licenseTexts));

		expect(noticesWithoutText).toEqual([]);
	});
});
