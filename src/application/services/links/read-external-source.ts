import type { ExternalFile } from '@/src/application/ports/link-source';
import type { FileMetadata } from '@/src/application/ports/tag-store';
import type { ServiceContext } from '@/src/application/service-context';
import type { ArtworkService } from '@/src/application/services/artwork/artwork-service';
import { isMidiFormat } from '@/src/domain/audio-format';
import { logError } from '@/src/domain/log-error';
import { getExtension, getFileStem } from '@/src/domain/path';
import type { ExternalSource } from '@/src/domain/playback/player-state';
import { getArtistCredit } from '@/src/domain/scan/artist-credit';
import { EMPTY_FILE_TAGS } from '@/src/domain/scan/track-record';

/** The audio engine reports the duration, so no file is read to its end before it plays. */
const UNKNOWN_DURATION_MS = 0;

export interface ExternalSourceDependencies extends Pick<
	ServiceContext,
	'linkSource' | 'tagStore'
> {
	readonly artwork: Pick<ArtworkService, 'storeImage'>;
}

/** Rejects only when `uri` cannot be opened. Unreadable tags and art are omitted. */
export async function readExternalSource(
	dependencies: ExternalSourceDependencies,
	uri: string
): Promise<ExternalSource> {
	function logFailure(error: unknown): null {
		logError('Reading the tags or art of an external file failed', error);
		return null;
	}

	const file = await dependencies.linkSource.openFile(uri);
	const metadata = await readMetadata(dependencies, file).catch(logFailure);
	file.close();
	const tags = metadata?.tags ?? EMPTY_FILE_TAGS;
	const cover = metadata?.cover ?? null;

	return {
		uri,
		title: tags.title?.trim() || getFileStem(file.name),
		artist: getArtistCredit(tags.artists),
		album: tags.album,
		artPath: cover && (await dependencies.artwork.storeImage(cover.bytes).catch(logFailure)),
		durationMs: Math.round(tags.durationMs ?? UNKNOWN_DURATION_MS),
		format: getExtension(file.name),
		embeddedLyrics: tags.lyrics,
	};
}

async function readMetadata(
	{ tagStore }: ExternalSourceDependencies,
	file: ExternalFile
): Promise<FileMetadata | null> {
	const format = getExtension(file.name);
	if (isMidiFormat(format) || file.sizeBytes === 0) return null;
	return tagStore.readMetadata(file, format, UNKNOWN_DURATION_MS);
}
