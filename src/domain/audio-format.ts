import { getExtension } from './path';

const MIDI_FORMATS = new Set(['mid', 'midi']);
const SUPPORTED_FORMATS = new Set([
	...MIDI_FORMATS,
	'mp3',
	'flac',
	'ogg',
	'oga',
	'opus',
	'aac',
	'wav',
	'mp4',
	'3gp',
	'm4a',
]);

export function isSupportedAudioPath(path: string): boolean {
	return SUPPORTED_FORMATS.has(getExtension(path));
}

export function isMidiFormat(format: string): boolean {
	return MIDI_FORMATS.has(format);
}
