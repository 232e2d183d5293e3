import { MutationObserver, QueryObserver } from '@tanstack/react-query';

import { createChangeNotifier } from '@/src/application/change-notifier';
import {
	createQueryClient,
	FILE_BATCH_MUTATION_KEY,
	invalidateQueriesOnChange,
} from '@/src/hooks/query-client';
import { setAppState } from '@/test/support/app-state';

function observeTrackQuery() {
	const queryClient = createQueryClient();
	const changes = createChangeNotifier();
	const fetchTracks = jest.fn(async () => []);
	invalidateQueriesOnChange(queryClient, changes);
	new QueryObserver(queryClient, {
		queryKey: ['tracks'],
		queryFn: fetchTracks,
		initialData: [],
		meta: { topics: ['tracks'] },
	}).subscribe(() => {});

	const runFileBatch = (mutationFn: () => Promise<void>) =>
		new MutationObserver(queryClient, {
			mutationKey: FILE_BATCH_MUTATION_KEY,
			mutationFn,
		}).mutate();
	return { changes, fetchTracks, runFileBatch };
}

describe('invalidateQueriesOnChange', () => {
	it('refetches a query when its topic is published', async () => {
		const { changes, fetchTracks } = observeTrackQuery();

		await changes.publish('files', 'tracks');

		expect(fetchTracks).toHaveBeenCalledTimes(1);
	});

	it('ignores other topics', async () => {
		const { changes, fetchTracks } = observeTrackQuery();

		await changes.publish('playlists');

		expect(fetchTracks).not.toHaveBeenCalled();
	});

	it('refetches once for a batch of 100 files', async () => {
		const { changes, fetchTracks, runFileBatch } = observeTrackQuery();

		await runFileBatch(async () => {
			for (let fileIndex = 0; fileIndex < 100; fileIndex++) await changes.publish('tracks');
		});

		expect(fetchTracks).toHaveBeenCalledTimes(1);
	});

	it('refetches after a batch that fails halfway', async () => {
		const { changes, fetchTracks, runFileBatch } = observeTrackQuery();

		const batch = runFileBatch(async () => {
			await changes.publish('tracks');
			throw new Error('Injected failure');
		});
		await expect(batch).rejects.toThrow('Injected failure');

		expect(fetchTracks).toHaveBeenCalledTimes(1);
	});

	it('refetches once for all changes in the background', async () => {
		const { changes, fetchTracks } = observeTrackQuery();
		setAppState('background');
		await changes.publish('tracks');
		await changes.publish('tracks');

		setAppState('active');

		expect(fetchTracks).toHaveBeenCalledTimes(1);
	});
});
