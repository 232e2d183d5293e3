import { INTERNAL_ALBUMS } from './internal-albums';
import { SD_CARD_ALBUMS } from './sd-card-albums';
import type { SampleVolume } from './types';

const PODCAST_TAGS = {
	artist: 'Harbour Radio',
	album: 'Liner Notes',
	genres: 'Podcast',
	year: 2025,
};

export const SAMPLE_VOLUMES: readonly SampleVolume[] = [
	{
		path: 'storage/emulated/0',
		albums: INTERNAL_ALBUMS,
		standaloneFiles: [
			{
				path: 'Download/Nilo Fenn - Window Seat.mp3',
				clipName: '72s.mp3',
				tags: { title: 'Window Seat', artist: 'Nilo Fenn', genres: 'Lo-fi', year: 2025 },
			},
			{
				path: 'Download/Rooftop Take.mp4',
				clipName: '32s.mp4',
				tags: { title: 'Rooftop Take', artist: 'Halden', genres: 'Indie', year: 2022 },
			},
			{
				path: 'Podcasts/Liner Notes 01.mp3',
				clipName: '89s.mp3',
				tags: { ...PODCAST_TAGS, title: 'Making Low Sun', trackNumber: 1 },
				embeddedCoverName: 'liner-notes.jpg',
			},
			{
				path: 'Podcasts/Liner Notes 02.mp3',
				clipName: '64s.mp3',
				tags: { ...PODCAST_TAGS, title: 'Songs from a Boat', trackNumber: 2 },
				embeddedCoverName: 'liner-notes.jpg',
			},
			{ path: 'Recordings/Melody idea.wav', clipName: '9s.wav' },
			{ path: 'Recordings/Piano sketch.wav', clipName: '6s.wav' },
		],
	},
	{
		path: 'storage/1A2B-3C4D',
		albums: SD_CARD_ALBUMS,
		standaloneFiles: [
			{
				path: 'FLAC/Unsorted/Harbour Wall.flac',
				clipName: '52s.flac',
				tags: { title: 'Harbour Wall', artist: 'Ines Calder', genres: 'Folk', year: 2021 },
				embeddedCoverName: 'tide-tables.jpg',
			},
			{
				path: 'FLAC/Unsorted/Test Pattern.flac',
				clipName: '40s.flac',
				tags: { title: 'Test Pattern', artist: 'Vektor Park', genres: 'Electronic' },
				embeddedCoverName: 'night-signal.jpg',
			},
			{ path: 'FLAC/Unsorted/Track 07.flac', clipName: '36s.flac' },
			{ path: 'Old phone/Ringtone.mid', clipName: '32s.mid' },
			{ path: 'Old phone/Street musician.3gp', clipName: '14s.3gp' },
		],
	},
];
