import { z } from 'zod';

import { isSameAlbum, type AlbumName } from '@/src/domain/art-fetch/album-name';

const LUCENE_SPECIAL_PATTERN = /[+\-&|!(){}[\]^"~*?:\\/]/g;

const releaseGroupSchema = z.object({
	id: z.guid(),
	title: z.string(),
	'primary-type': z.string().nullish(),
	'artist-credit': z.array(
		z.object({
			name: z.string().nullish(),
			joinphrase: z.string().nullish(),
			artist: z.object({ name: z.string() }).nullish(),
		})
	),
});

type ReleaseGroup = z.infer<typeof releaseGroupSchema>;

export const searchResponseSchema = z
	.object({ 'release-groups': z.array(releaseGroupSchema) })
	.transform((response) => response['release-groups']);

export function getSearchPath({ title, artist }: AlbumName): string {
	const query = `releasegroup:${quotePhrase(title)} AND artist:${quotePhrase(artist)}`;
	return `/ws/2/release-group?fmt=json&query=${encodeURIComponent(query)}`;
}

/** Returns the id of the match, preferring an album to a single of the same name. */
export function findReleaseGroupId(
	releaseGroups: readonly ReleaseGroup[],
	album: AlbumName
): string | null {
	const matches = releaseGroups.filter((group) =>
		getArtistNames(group).some((artist) => isSameAlbum({ title: group.title, artist }, album))
	);
	const bestMatch = matches.find((group) => group['primary-type'] === 'Album') ?? matches[0];
	return bestMatch?.id ?? null;
}

function quotePhrase(text: string): string {
	return `"${text.replace(LUCENE_SPECIAL_PATTERN, '\\$&')}"`;
}

/** An album artist tag holds either the whole credit or its first artist. */
function getArtistNames({ 'artist-credit': credits }: ReleaseGroup): string[] {
	const wholeCredit = credits
		.map(({ name, artist, joinphrase }) => `${name ?? artist?.name ?? ''}${joinphrase ?? ''}`)
		.join('');
	return [wholeCredit, credits[0]?.artist?.name ?? wholeCredit];
}
