import { millisecondsInDay } from 'date-fns/constants';

import { SEED_DIRECTORY, type TrackSeed } from './seed-tracks';

const TRACKS_PER_ALBUM = 12;
const ALBUMS_PER_ARTIST = 3;
const COMPILATION_INTERVAL = 20;
const GUEST_INTERVAL = 15;
const HISTORY_DAY_COUNT = 1000;

const WORDS = `Amber Anchor Autumn Blue Bridge Café Canyon Cedar Coast Dawn Desert Drift Echo Élan
	Ember Field Fjord Forest Garden Glass Gold Harbour Heart Hollow Ice Island Jade Journey Kite Knot
	Lantern Light Love Meadow Mirror Moon Naïve Night North Ocean Orbit Paper Pine Quarry Quiet Rain
	River Señal Signal Stone Summer Thunder Tide Umbra Uptown Valley Velvet Wave Winter Xenon Yard
	Yellow Zenith Zürich`.split(/\s+/);
const GENRES =
	`Rock Pop Electronic Jazz Classical Hip-Hop Folk Metal Soul Ambient Blues Country Reggae
	Punk Funk Latin Soundtrack World Gospel Opera`.split(/\s+/);

export type SyntheticTrack = ReturnType<typeof createSyntheticTrack>;

/**
 * Returns a deterministic collection with albums of 12 tracks, 3 albums an artist, compilations,
 * guest artists, accents, skewed genres, ratings and play history.
 */
export function createSyntheticTracks(trackCount: number): SyntheticTrack[] {
	const nowMs = Date.now();
	return Array.from({ length: trackCount }, (_, index) => createSyntheticTrack(index, nowMs));
}

function createSyntheticTrack(index: number, nowMs: number) {
	const albumIndex = Math.floor(index / TRACKS_PER_ALBUM);
	const artistIndex = Math.floor(albumIndex / ALBUMS_PER_ARTIST);
	const isCompilation = (albumIndex + 1) % COMPILATION_INTERVAL === 0;
	const otherArtist = createArtistName(getRandomInteger(index, 1, artistIndex + 1));
	const mainArtist = isCompilation ? otherArtist : createArtistName(artistIndex);
	const albumArtist = isCompilation ? 'Various Artists' : mainArtist;
	const album = createUniqueName(albumIndex * 11 + 5);
	const title = createPhrase(index, 1 + getRandomInteger(index, 2, 4));
	const trackNumber = (index % TRACKS_PER_ALBUM) + 1;
	const playCount = Math.max(0, getRandomInteger(index, 3, 100) - 60);
	const getPastTime = (seed: number, stream: number) =>
		nowMs - getRandomInteger(seed, stream, HISTORY_DAY_COUNT * millisecondsInDay);

	return {
		uri: `${SEED_DIRECTORY}/${albumArtist}/${album}/${trackNumber} ${title}.mp3`,
		title,
		artist:
			(index + 1) % GUEST_INTERVAL === 0 ? `${mainArtist} feat. ${otherArtist}` : mainArtist,
		albumArtist,
		album,
		genre: GENRES[Math.floor(getRandomFraction(artistIndex, 4) ** 2 * GENRES.length)] ?? 'Rock',
		year: 1965 + getRandomInteger(albumIndex, 5, 60),
		trackNumber,
		durationMs: 120_000 + getRandomInteger(index, 6, 240_000),
		artPath: null as string | null,
		rating: Math.max(0, getRandomInteger(index, 7, 25) - 19),
		playCount,
		lastPlayedAt: playCount > 0 ? getPastTime(index, 8) : null,
		addedAt: getPastTime(albumIndex, 9),
	} satisfies TrackSeed;
}

function createArtistName(artistIndex: number): string {
	return `${artistIndex % 7 === 6 ? 'The ' : ''}${createUniqueName(artistIndex * 3 + 1)}`;
}

/** Writes `value` with two or more words as its digits, least significant first. */
function createUniqueName(value: number): string {
	const quotient = Math.floor(value / WORDS.length);
	const suffix = quotient < WORDS.length ? WORDS[quotient] : createUniqueName(quotient);
	return `${WORDS[value % WORDS.length]} ${suffix}`;
}

function createPhrase(seed: number, wordCount: number): string {
	return Array.from(
		{ length: wordCount },
		(_, index) => WORDS[getRandomInteger(seed, 10 + index, WORDS.length)]
	).join(' ');
}

function getRandomInteger(seed: number, stream: number, exclusiveMax: number): number {
	return Math.floor(getRandomFraction(seed, stream) * exclusiveMax);
}

/** Hashes `seed` to [0, 1). Each `stream` is an independent sequence. */
function getRandomFraction(seed: number, stream: number): number {
	return Math.abs(Math.sin(seed * 12.9898 + stream * 78.233) * 43_758.5453) % 1;
}
