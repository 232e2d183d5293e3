import type { IAudioMetadata } from 'music-metadata';

type NativeTags = IAudioMetadata['native'];

/** Returns the tags whose id matches `idPattern`, from all of a file's tag formats. */
export function findNativeTags(native: NativeTags, idPattern: RegExp): NativeTags[string] {
	return Object.values(native).flatMap((tags) => tags.filter(({ id }) => idPattern.test(id)));
}
