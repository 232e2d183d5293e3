import { Keyboard } from 'react-native';

import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

interface SearchResultRef {
	readonly query: string;
	readonly trackId: string;
}

/** Returns a function that queues every track matching `query` and starts at `trackId`. */
export function usePlaySearchResult(): (result: SearchResultRef) => void {
	const { catalog } = useServices();
	const { playCollection } = usePlayActions();
	const { reportFailure } = useActionToasts();

	async function playResult({ query, trackId }: SearchResultRef): Promise<void> {
		Keyboard.dismiss();
		const trackIds = await catalog.searchTrackIds(query);
		playCollection(
			{ collection: { kind: 'tracks', trackIds }, name: `Search for “${query}”` },
			{ startIndex: 0, startTrackId: trackId }
		);
	}

	return (result) => void reportFailure(playResult(result), "Couldn't play this song");
}
