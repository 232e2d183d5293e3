import type { ServiceContext } from '@/src/application/service-context';
import type { ArtworkService } from '@/src/application/services/artwork/artwork-service';
import type { PlaybackService } from '@/src/application/services/playback/playback-service';
import { logError } from '@/src/domain/log-error';
import { isPlaybackActive, type QueueRow } from '@/src/domain/playback/player-state';
import type { WidgetRow, WidgetSnapshot, WidgetTheme } from '@/src/domain/widget/widget-snapshot';

/** Each update draws every row into a bitmap and writes it to two PNG files. */
const MAX_ROW_COUNT = 20;

export interface SnapshotDependencies extends Pick<ServiceContext, 'settingsStore'> {
	readonly artwork: Pick<ArtworkService, 'getSeedColor'>;
	readonly playback: Pick<PlaybackService, 'store' | 'getQueueRows'>;
}

export async function readWidgetSnapshot(
	dependencies: SnapshotDependencies
): Promise<WidgetSnapshot> {
	const { playback } = dependencies;
	const { currentTrack: track, currentIndex, currentItemId, status } = playback.store.getState();
	const queueRows = await playback.getQueueRows({ offset: currentIndex, limit: MAX_ROW_COUNT });

	return {
		theme: await readTheme(dependencies, track?.artPath ?? null),
		track: track && { title: track.title, artist: track.artist, artPath: track.artPath },
		isPlaying: isPlaybackActive(status),
		rows: queueRows
			.filter((row) => row.isAvailable)
			.map((row) => toWidgetRow(row, currentItemId)),
	};
}

async function readTheme(
	{ artwork, settingsStore }: SnapshotDependencies,
	artPath: string | null
): Promise<WidgetTheme> {
	const { themeId, isSystemModeEnabled, isArtColorEnabled } = settingsStore.getState();
	const theme = { themeId, isSystemModeEnabled, artSeedColor: null };
	if (!isArtColorEnabled || !artPath) return theme;
	try {
		return { ...theme, artSeedColor: await artwork.getSeedColor(artPath) };
	} catch (error) {
		logError(`Reading the seed color failed for artPath ${artPath}`, error);
		return theme;
	}
}

function toWidgetRow({ itemId, track }: QueueRow, currentItemId: number | null): WidgetRow {
	const { title, artist, durationMs } = track;
	return { itemId, title, artist, durationMs, isCurrent: itemId === currentItemId };
}
