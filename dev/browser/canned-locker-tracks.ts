import type { LockerTrack } from '@/src/domain/locker/locker-track';
import { createLockerTrack } from '@/test/fakes/fake-locker-client';

const CLIPS = [
	{ durationMs: 64_000, asset: require('../sample-library/clips/64s.mp3') },
	{ durationMs: 47_000, asset: require('../sample-library/clips/47s.mp3') },
	{ durationMs: 89_000, asset: require('../sample-library/clips/89s.mp3') },
	{ durationMs: 72_000, asset: require('../sample-library/clips/72s.mp3') },
];

/** Each album has one title for each element of `CLIPS`. */
const ALBUMS = [
	{
		tags: { album: 'Far Shore', artists: ['Lumen Coast'], genre: 'Ambient', year: 2022 },
		titles: ['Open Water', 'Salt Air', 'Night Ferry', 'Landfall'],
		coverAsset: require('../sample-library/covers/locker-1.jpg'),
	},
	{
		tags: { album: 'High Orbit', artists: ['Vektor Park'], genre: 'Electronic', year: 2025 },
		titles: ['Apogee', 'Slow Spin', 'Ground Station', 'Re-entry'],
		coverAsset: require('../sample-library/covers/locker-2.jpg'),
	},
];

export interface CannedTrack {
	readonly track: LockerTrack;
	readonly audioAsset: number;
	readonly coverAsset: number;
}

export const CANNED_TRACKS: readonly CannedTrack[] = ALBUMS.flatMap(
	({ tags, titles, coverAsset }) =>
		CLIPS.map(({ durationMs, asset }, index) => {
			const remoteId = `${tags.album} ${index + 1}`;
			const track = createLockerTrack(remoteId, {
				albumId: tags.album,
				coverId: remoteId,
				tags: { ...tags, title: titles[index], trackNumber: index + 1, durationMs },
			});
			return { track, audioAsset: asset, coverAsset };
		})
);
