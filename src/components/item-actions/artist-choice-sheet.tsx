import type { ReactElement } from 'react';

import { Sheet } from '@/src/components/ui/sheet';
import { SheetAction } from '@/src/components/ui/sheet-action';
import type { NamedCollection } from '@/src/domain/collection';

interface ArtistChoiceSheetProps {
	readonly artists: readonly NamedCollection[];
	readonly onChoose: (artist: NamedCollection) => void;
	readonly onDismiss: () => void;
}

export function ArtistChoiceSheet({
	artists,
	onChoose,
	onDismiss,
}: ArtistChoiceSheetProps): ReactElement {
	return (
		<Sheet isVisible title="Go to artist" onDismiss={onDismiss}>
			{artists.map((artist) => (
				<SheetAction
					key={artist.name}
					icon="account-music"
					label={artist.name}
					onPress={() => onChoose(artist)}
				/>
			))}
		</Sheet>
	);
}
