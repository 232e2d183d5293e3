import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { logError } from '@/src/domain/log-error';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

interface SearchResultRef {
	readonly query: string;
	readonly trackId: string;
}

/** Returns a function that queues every track matching `query` and starts at `trackId`. */
export function usePlaySearchResult(): (result: SearchResultRef) => void {
	const { catalog } = useServices();
	const { playCollection } = usePlayActions();
	const { showToast } = useToast();

	const { mutate } = useMutation({
		mutationFn: ({ query }: SearchResultRef) => catalog.searchTrackIds(query),
		onSuccess: (trackIds, { query, trackId }) => {
			Keyboard.dismiss();
			const startIndex = Math.max(trackIds.indexOf(trackId), 0);
			playCollection(
				{ collection: { kind: 'tracks', trackIds }, name: `Search for “${query}”` },
				{ startIndex }
			);
		},
		onError: (error) => {
			logError('searchTrackIds failed', error);
			showToast("Couldn't play this song");
		},
	});

	return mutate;
}
