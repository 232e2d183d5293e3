import { useState, type ReactElement } from 'react';

import { CreatePlaylistFlow } from '@/src/components/playlists/create-playlist-flow';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import type { NamedCollection } from '@/src/domain/collection';
import { useQueueActions } from '@/src/hooks/queue/use-queue';

export function QueueActions(): ReactElement {
	const { clearQueue, getQueueCollection } = useQueueActions();
	const [saveTarget, setSaveTarget] = useState<NamedCollection | null>(null);

	return (
		<>
			<IconButton
				icon="content-save-outline"
				accessibilityLabel="Save as playlist"
				color="onSurface"
				onPress={() => setSaveTarget(getQueueCollection())}
			/>
			<Button
				label="Clear"
				accessibilityLabel="Clear queue"
				variant="text"
				onPress={clearQueue}
			/>
			{saveTarget && (
				<CreatePlaylistFlow target={saveTarget} onClose={() => setSaveTarget(null)} />
			)}
		</>
	);
}
