import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { ArtistChoiceSheet } from '@/src/components/item-actions/artist-choice-sheet';
import { Touchable } from '@/src/components/ui/touchable';
import type { NamedCollection } from '@/src/domain/collection';
import { useRelatedCollections } from '@/src/hooks/browse/use-collection-details';
import { useOpenCollection } from '@/src/hooks/browse/use-open-collection';

interface ArtistLinkProps extends ViewProps {
	readonly trackId: string;
}

/** Opens the track's artist, after a choice when there are several. */
export function ArtistLink({ trackId, ...viewProps }: ArtistLinkProps): ReactElement {
	const artists = useRelatedCollections({ kind: 'tracks', trackIds: [trackId] })?.artists ?? [];
	const openCollection = useOpenCollection();
	const [isChoosing, setIsChoosing] = useState(false);
	const [firstArtist] = artists;
	if (!firstArtist) return <Touchable {...viewProps} />;

	const handleChoose = ({ collection }: NamedCollection): void => {
		setIsChoosing(false);
		openCollection(collection);
	};
	const handlePress = (): void =>
		artists.length > 1 ? setIsChoosing(true) : handleChoose(firstArtist);

	return (
		<>
			<Touchable {...viewProps} accessibilityRole="link" onPress={handlePress} />
			{isChoosing && (
				<ArtistChoiceSheet
					artists={artists}
					onChoose={handleChoose}
					onDismiss={() => setIsChoosing(false)}
				/>
			)}
		</>
	);
}
