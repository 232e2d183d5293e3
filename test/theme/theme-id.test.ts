import { describe, expect, it } from 'vitest';

import { getThemeSeed, toThemeId } from '@/lib/theme/theme-id';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';

describe('themeId', () => {
	it('defaults to Cobalt', () => {
		expect(getThemeSeed(DEFAULT_SETTINGS.themeId).name).toBe('Cobalt');
	});

	it('encodes the last color in dark mode as 39', () => {
		expect(toThemeId(19, true)).toBe(39);
	});

	it('rejects an id past the last seed', () => {
		expect(() => getThemeSeed(40)).toThrow('themeId 40 is out of range for seedCount 20');
	});
});
