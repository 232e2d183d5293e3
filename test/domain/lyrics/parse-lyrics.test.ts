import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isLineActive, parseLyrics } from '@/src/domain/lyrics/parse-lyrics';
import { formatExactTime } from '@/src/domain/playback/time-entry';

const PROPERTY_OPTIONS = { seed: 345, numRuns: 1000 };
const LRC_FRAGMENTS = [
	'[',
	']',
	':',
	'\n',
	'\r\n',
	' ',
	'la',
	'[00:01]',
	'[1:02.5]',
	'[00:99]',
	'[offset:2000]',
	'<00:01.00>',
	'9',
];

function getSyncedLines(text: string) {
	const lyrics = parseLyrics(text);
	return lyrics.kind === 'synced' ? lyrics.lines : [];
}

function describeLines(text: string) {
	return getSyncedLines(text).map((line) => `${line.startMs} ${line.text}`);
}

describe('parseLyrics', () => {
	it.each([null, '', ' \n ', '[ar:Moss]\n[00:01.00]'])('finds no lyrics in %j', (text) => {
		expect(parseLyrics(text)).toEqual({ kind: 'none' });
	});

	it('keeps the stanzas and section labels of plain lyrics', () => {
		expect(parseLyrics('[Chorus: Mara]\r\nOne\r\rTwo\n')).toEqual({
			kind: 'plain',
			text: '[Chorus: Mara]\nOne\n\nTwo',
		});
	});

	it('treats mostly untimed lyrics as plain', () => {
		expect(parseLyrics('[00:01]One\nTwo\nThree')).toEqual({
			kind: 'plain',
			text: 'One\nTwo\nThree',
		});
	});

	it('ends each line where the next one starts', () => {
		expect(getSyncedLines('[ti:Rain]\n[00:01.50] One\n[00:04]Two')).toEqual([
			{ startMs: 1500, endMs: 4000, text: 'One' },
			{ startMs: 4000, endMs: Infinity, text: 'Two' },
		]);
	});

	it.each(['[01:02.5]', '[01:02.50]', '[01:02.500]', '[1:02:50]'])(
		'reads the timestamp %s',
		(timestamp) => {
			expect(describeLines(`${timestamp}One`)).toEqual(['62500 One']);
		}
	);

	it('repeats a line that has several timestamps', () => {
		expect(describeLines('[00:01][00:03]Chorus\n[00:02]Verse')).toEqual([
			'1000 Chorus',
			'2000 Verse',
			'3000 Chorus',
		]);
	});

	it('shows lines earlier by a positive offset', () => {
		expect(describeLines('[offset:+1500]\n[00:01]One\n[00:04]Two')).toEqual([
			'0 One',
			'2500 Two',
		]);
	});

	it('removes word timestamps', () => {
		expect(describeLines('[00:01]<00:01.00> One <00:01.50> two')).toEqual(['1000 One two']);
	});

	it('activates lines with the same timestamp together', () => {
		const lines = getSyncedLines('[00:01]Lluvia\n[00:01]Rain\n[00:05]Sol');

		expect(lines.map((line) => isLineActive(line, 2000))).toEqual([true, true, false]);
	});

	it('gives every line a positive length for any text', () => {
		const anyText = fc.oneof(
			fc.string({ unit: 'binary' }),
			fc.string({ unit: fc.constantFrom(...LRC_FRAGMENTS), size: 'medium' })
		);
		fc.assert(
			fc.property(anyText, (text) => {
				expect(
					getSyncedLines(text).every(
						({ startMs, endMs }) => startMs >= 0 && endMs > startMs
					)
				).toBe(true);
			}),
			PROPERTY_OPTIONS
		);
	});

	it('returns every timed line in order of time', () => {
		fc.assert(
			fc.property(fc.array(fc.nat(3_599_999), { minLength: 1 }), (timesMs) => {
				const lines = getSyncedLines(
					timesMs.map((timeMs) => `[${formatExactTime(timeMs)}]la`).join('\n')
				);
				expect(lines.map((line) => line.startMs)).toEqual(
					[...timesMs].sort((first, second) => first - second)
				);
			}),
			PROPERTY_OPTIONS
		);
	});
});
