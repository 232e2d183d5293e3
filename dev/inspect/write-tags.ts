import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { UNMODIFIABLE_FILE_TITLE } from '@/src/domain/tags/tag-messages';
import { tagEditsSchema } from '@/src/domain/tags/tag-schema';

import { getTracks, runOnScannedDirectory } from './scanned-directory';
import { createTrackReport, getRelativePath } from './track-report';

export async function inspectWriteTags(
	hostPath: string,
	editsJson: string
): Promise<ReturnType<typeof createTrackReport>> {
	const edits = tagEditsSchema.safeParse(JSON.parse(editsJson));
	if (!edits.success) throw new Error(z.prettifyError(edits.error));
	if (!fs.existsSync(hostPath)) throw new Error(`${hostPath} does not exist`);

	return runOnScannedDirectory(path.dirname(hostPath), async ({ services }) => {
		const tracks = await getTracks(services, { kind: 'library' });
		const track = tracks.find(
			(candidate) => getRelativePath(candidate) === path.basename(hostPath)
		);
		if (!track) throw new Error(`${hostPath} is not an audio file that a scan lists`);

		const { failures } = await services.tags.saveTags([track.id], edits.data);
		if (failures[0]) throw new Error(`${UNMODIFIABLE_FILE_TITLE}. ${failures[0].reason}`);

		const savedTrack = await services.catalog.getTrack(track.id);
		if (!savedTrack) throw new Error(`No track has id ${track.id} after the save`);
		return createTrackReport(savedTrack);
	});
}
