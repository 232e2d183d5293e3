export const REPEAT_MODES = ['off', 'all', 'one'] as const;

export type RepeatMode = (typeof REPEAT_MODES)[number];

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

export function getNextRepeatMode(repeatMode: RepeatMode): RepeatMode {
	return NEXT_REPEAT_MODES[repeatMode];
}
