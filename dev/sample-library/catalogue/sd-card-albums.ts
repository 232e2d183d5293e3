import type { SampleAlbum } from './types';

export const SD_CARD_ALBUMS: readonly SampleAlbum[] = [
	{
		title: 'Night Signal',
		artist: 'Vektor Park',
		year: 2023,
		genre: 'Electronic',
		directory: 'FLAC/Vektor Park/Night Signal',
		embeddedCoverName: 'night-signal.jpg',
		discs: [
			[
				{ title: 'Carrier Wave', clipName: '52s.flac' },
				{ title: 'Transmission, Part 1', clipName: 'gapless-1.flac' },
				{ title: 'Transmission, Part 2', clipName: 'gapless-2.flac' },
				{ title: 'Sideband', clipName: '36s.flac' },
				{ title: 'Relay Tower', clipName: '40s.flac' },
			],
			[
				{ title: 'Dead Air', clipName: '31s.flac' },
				{ title: 'Phase Lock', clipName: '44s.flac' },
				{ title: 'Numbers Station', clipName: '52s.flac' },
				{ title: 'Skywave', clipName: '36s.flac' },
				{ title: 'Sign Off', clipName: '40s.flac' },
			],
		],
	},
	{
		title: 'Dune Letters',
		artist: 'Amara Sefu',
		year: 2017,
		genre: 'Ambient',
		directory: 'FLAC/Amara Sefu/Dune Letters',
		embeddedCoverName: 'dune-letters.jpg',
		replayGainDb: -4.5,
		discs: [
			[
				{ title: 'Dear Horizon', clipName: '31s.flac' },
				{ title: 'Windward', clipName: '44s.flac' },
				{ title: 'Well at Noon', clipName: '52s.flac' },
				{ title: 'Ink and Sand', clipName: '36s.flac' },
				{ title: 'Postscript', clipName: '40s.flac' },
			],
		],
	},
	{
		title: 'Café Azul',
		artist: 'Río Sereno',
		year: 1998,
		genre: 'Latin',
		directory: 'Old phone/Café Azul',
		embeddedCoverName: 'cafe-azul.jpg',
		discs: [
			[
				{ title: 'Mañana Lenta', clipName: '86s.ogg' },
				{ title: 'Dos Cucharas', clipName: '55s.ogg' },
				{ title: 'El Patio', clipName: '41s.ogg' },
				{ title: 'Luz de Abril', clipName: '102s.ogg' },
				{ title: 'Sobremesa', clipName: '69s.ogg' },
				{ title: 'Calle del Limón', clipName: '86s.ogg' },
				{ title: 'Última Mesa', clipName: '55s.ogg' },
			],
		],
	},
	{
		title: 'Loud Weather',
		artist: 'Static Orchard',
		year: 2009,
		genre: 'Rock',
		directory: 'Old phone/Loud Weather',
		embeddedCoverName: 'loud-weather.jpg',
		discs: [
			[
				{ title: 'Storm Drain', clipName: '141s.opus' },
				{ title: 'Fuse Box', clipName: '177s.opus' },
				{ title: 'Hail on the Hood', clipName: '124s.opus' },
				{ title: 'Count the Seconds', clipName: '96s.opus' },
				{ title: 'Yellow Warning', clipName: '109s.opus' },
				{ title: 'Power Cut', clipName: '81s.opus' },
				{ title: 'Gale Force', clipName: '74s.opus' },
				{ title: 'Clearing Later', clipName: '58s.opus' },
			],
		],
	},
];
