import { parseTime } from '@/src/domain/playback/time-entry';

const LINE_BREAK_PATTERN = /\r\n?|\n/;
const LEADING_TIMESTAMP_PATTERN = /^\[(\d+:\d+)(?:[.:](\d+))?\]\s*/;
const WORD_TIMESTAMP_PATTERN = /<\d+:\d+(?:[.:]\d+)?>/g;
const METADATA_PATTERN = /^\[(?:ar|al|ti|au|by|re|ve|la|id|tool|length|offset):.*\]$/i;
const OFFSET_PATTERN = /\[offset: *([+-]?\d{1,9}) *\]/i;

export interface SyncedLine {
	readonly startMs: number;
	/** Exclusive. Lines that start together end together; the last ones end at Infinity. */
	readonly endMs: number;
	/** Empty for an instrumental break. */
	readonly text: string;
}

export type Lyrics =
	| { readonly kind: 'none' }
	| { readonly kind: 'plain'; readonly text: string }
	| { readonly kind: 'synced'; readonly lines: readonly SyncedLine[] };

interface SourceLine {
	readonly timestampsMs: readonly number[];
	readonly text: string;
}

/** A repeated line, such as a chorus, may have several timestamps. */
function parseSourceLine(line: string): SourceLine {
	const timestampsMs: number[] = [];
	let text = line;
	let match = LEADING_TIMESTAMP_PATTERN.exec(text);
	while (match) {
		const timestampMs = parseTime(`${match[1]}.${match[2] ?? 0}`);
		if (timestampMs === null) break;
		timestampsMs.push(timestampMs);
		text = text.slice(match[0].length);
		match = LEADING_TIMESTAMP_PATTERN.exec(text);
	}
	return {
		timestampsMs,
		text: text.replace(WORD_TIMESTAMP_PATTERN, '').replace(/ +/g, ' ').trim(),
	};
}

/** A positive `offsetMs` shows lines earlier, as the LRC format defines. */
function createSyncedLines(sourceLines: readonly SourceLine[], offsetMs: number): SyncedLine[] {
	const lines = sourceLines
		.flatMap(({ timestampsMs, text }) =>
			timestampsMs.map((timestampMs) => ({
				startMs: Math.max(0, timestampMs - offsetMs),
				text,
			}))
		)
		.sort((first, second) => first.startMs - second.startMs);
	const startTimesMs = [...new Set(lines.map((line) => line.startMs))];
	const endMsByStartMs = new Map(
		startTimesMs.map((startMs, index) => [startMs, startTimesMs[index + 1]])
	);
	return lines.map((line) => ({ ...line, endMs: endMsByStartMs.get(line.startMs) ?? Infinity }));
}

/** Lyrics are synced when at least half of the lines with text have an LRC timestamp. */
export function parseLyrics(embeddedLyrics: string | null): Lyrics {
	const source = embeddedLyrics ?? '';
	const sourceLines = source
		.split(LINE_BREAK_PATTERN)
		.map((line) => line.trim())
		.filter((line) => !METADATA_PATTERN.test(line))
		.map(parseSourceLine);
	const textLines = sourceLines.filter((line) => line.text !== '');
	if (textLines.length === 0) return { kind: 'none' };

	const timedLineCount = textLines.filter((line) => line.timestampsMs.length > 0).length;
	if (timedLineCount < textLines.length / 2) {
		return {
			kind: 'plain',
			text: sourceLines
				.map((line) => line.text)
				.join('\n')
				.trim(),
		};
	}

	const offsetMs = Number(OFFSET_PATTERN.exec(source)?.[1] ?? 0);
	return { kind: 'synced', lines: createSyncedLines(sourceLines, offsetMs) };
}

export function isLineActive(line: SyncedLine, positionMs: number): boolean {
	return positionMs >= line.startMs && positionMs < line.endMs;
}
