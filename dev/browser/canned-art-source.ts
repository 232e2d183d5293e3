import type { ArtSource } from '@/src/application/ports/art-source';

import { readAsset } from './preview-assets';

const MATCHED_ALBUM_TITLE = 'Kitchen Demos';
const COVER_ASSET = require('../sample-library/covers/fetched-art.jpg');

export function createCannedArtSource(): ArtSource {
	return {
		findCover: async ({ title }) =>
			title === MATCHED_ALBUM_TITLE ? readAsset(COVER_ASSET) : null,
	};
}
