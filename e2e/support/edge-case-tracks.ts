import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { updateBuffer } from 'music-metadata';

import { INTERNAL_ROOT } from '@/dev/volume-roots';

import type { Preview } from './preview-test';

export const LONG_TAGS = {
	title: 'A Concerto for Two Violins and Strings in D Minor, II. Largo ma non tanto (2019 Remaster)',
	artist: 'A Chamber Orchestra of the Northern Lakes and the Philharmonic Choir of Saint Brendan',
	album: 'A Complete Edition of the Late Concertos, Recorded Live at the Winter Festival (Deluxe)',
	genres: 'Baroque and Early Classical on Period Instruments',
	year: 2019,
};

export const RIGHT_TO_LEFT_TAGS = {
	title: 'ليالي الصيف الطويلة على شاطئ المدينة القديمة (تسجيل حي)',
	artist: 'فرقة النور',
	album: 'שירים מהים',
	genres: 'طرب',
	year: 2021,
};

/** Adds two tracks without artwork to the sample library. Call it before the first scan. */
export async function addEdgeCaseTracks(preview: Preview) {
	const clipBytes = await readFile('dev/sample-library/clips/89s.mp3');

	for (const tags of [LONG_TAGS, RIGHT_TO_LEFT_TAGS]) {
		const directory = preview.getHostPath(`${INTERNAL_ROOT}/Music/${tags.album}`);
		await mkdir(directory);
		await writeFile(`${directory}/${tags.title}.mp3`, await updateBuffer(clipBytes, tags));
	}
}
