import { selectCover, type IPicture } from 'music-metadata';

import { isSameBytes } from '@/src/domain/tags/bytes';
import type { CoverImage } from '@/src/domain/tags/file-tags';

const FRONT_COVER_TYPE = 'Cover (front)';
const NON_COVER_TYPE_PATTERN = /back|leaflet|artist|conductor|band|composer|lyricist|logo/i;

/** Many taggers leave a cover's type unset, so only pictures of another subject are excluded. */
export function selectFrontCover(pictures: readonly IPicture[] = []): IPicture | null {
	return selectCover(pictures.filter(isCoverCandidate));
}

/** Returns `pictures` with the front cover and its duplicates replaced, or removed for null. */
export function replaceFrontCover(
	pictures: readonly IPicture[],
	cover: CoverImage | null
): IPicture[] {
	const oldCover = selectFrontCover(pictures);
	const isOldCover = (picture: IPicture): boolean =>
		picture.type === FRONT_COVER_TYPE ||
		(oldCover !== null &&
			isCoverCandidate(picture) &&
			isSameBytes(picture.data, oldCover.data));
	const otherPictures = pictures.filter((picture) => !isOldCover(picture));
	if (!cover) return otherPictures;
	return [
		{ type: FRONT_COVER_TYPE, format: cover.mimeType, data: cover.bytes },
		...otherPictures,
	];
}

function isCoverCandidate({ type = '' }: IPicture): boolean {
	return !NON_COVER_TYPE_PATTERN.test(type);
}
