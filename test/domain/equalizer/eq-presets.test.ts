import { expect, it } from 'vitest';

import { findEqPreset } from '@/src/domain/equalizer/eq-presets';

it('finds the preset with the same gains', () => {
	expect(findEqPreset([5, 3, -1, -2, 1, 3, 5])?.name).toBe('Rock');
});

it('finds no preset for custom gains', () => {
	expect(findEqPreset([5, 3, -1, -2, 1, 3, 5.5])).toBeNull();
});
