import type { ReverbPreset } from '@/src/domain/equalizer/eq-settings';

const HZ_PER_KHZ = 1000;

export const REVERB_LABELS: Record<ReverbPreset, string> = {
	none: 'None',
	smallRoom: 'Small room',
	mediumRoom: 'Medium room',
	largeRoom: 'Large room',
	mediumHall: 'Medium hall',
	largeHall: 'Large hall',
	plate: 'Plate',
};

export function formatGain(gainDb: number): string {
	if (gainDb === 0) return '0';
	return gainDb > 0 ? `+${gainDb}` : `−${-gainDb}`;
}

export function formatFrequency(frequencyHz: number): string {
	return frequencyHz < HZ_PER_KHZ ? String(frequencyHz) : `${frequencyHz / HZ_PER_KHZ}k`;
}
