import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork, ArtworkFrame, type ArtworkProps } from './artwork';

/** Which cover each tile shows, by cover count. Repeats sit on a diagonal. */
const TILE_LAYOUTS: Readonly<Record<number, readonly number[]>> = {
	2: [0, 1, 1, 0],
	3: [0, 1, 2, 0],
	4: [0, 1, 2, 3],
};

const TILE_COUNT = 4;

interface ArtworkMosaicProps extends Omit<ArtworkProps, 'artPath'> {
	readonly artPaths: readonly (string | null)[];
}

export function ArtworkMosaic({ artPaths, ...artworkProps }: ArtworkMosaicProps): ReactElement {
	const distinctPaths = [...new Set(artPaths)]
		.filter((path) => path !== null)
		.slice(0, TILE_COUNT);
	const tileLayout = TILE_LAYOUTS[distinctPaths.length];
	if (!tileLayout) return <Artwork {...artworkProps} artPath={distinctPaths[0] ?? null} />;

	return (
		<ArtworkFrame {...artworkProps}>
			{tileLayout.map((pathIndex, tileIndex) => (
				<Artwork
					key={tileIndex}
					artPath={distinctPaths[pathIndex] ?? null}
					name={artworkProps.name}
					radius={0}
					style={[
						styles.tile,
						tileIndex % 2 === 1 && styles.rightTile,
						tileIndex >= 2 && styles.bottomTile,
					]}
				/>
			))}
		</ArtworkFrame>
	);
}

const styles = StyleSheet.create({
	tile: { position: 'absolute', top: 0, left: 0, width: '50%', borderWidth: 0 },
	rightTile: { left: '50%' },
	bottomTile: { top: '50%' },
});
