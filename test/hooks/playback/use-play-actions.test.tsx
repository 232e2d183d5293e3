import { renderHook, waitFor } from '@testing-library/react-native';

import type { NamedCollection } from '@/src/domain/collection';
import { usePlayActions } from '@/src/hooks/playback/use-play-actions';
import { ServicesContext } from '@/src/hooks/use-services';
import { useToastState } from '@/src/hooks/use-toast';
import { seedTracks } from '@/test/support/seed-tracks';
import { startTestApp } from '@/test/support/test-app';

const LIBRARY: NamedCollection = { collection: { kind: 'library' }, name: 'Songs' };

async function renderPlayActions() {
	const { services, sql, device } = await startTestApp();
	await seedTracks(sql, [{ title: 'A' }, { title: 'B' }]);
	const { result } = renderHook(usePlayActions, {
		wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
	});
	return { actions: result.current, playback: services.playback, device };
}

function waitForToast(message: string) {
	return waitFor(() => expect(useToastState.getState().toast?.message).toBe(message));
}

describe('usePlayActions', () => {
	it('reports how many tracks were added', async () => {
		const { actions } = await renderPlayActions();

		actions.addToQueue(LIBRARY);

		await waitForToast('2 songs added to the queue');
	});

	it('restores a replaced queue through the Undo of its toast', async () => {
		const { actions, playback } = await renderPlayActions();
		await playback.playCollection(LIBRARY);
		await playback.playNext(LIBRARY);
		actions.playCollection(LIBRARY);
		await waitForToast('Queue replaced');

		useToastState.getState().toast?.onUndo?.();

		await waitFor(() => expect(playback.store.getState().itemCount).toBe(4));
	});

	it('reports a failure to start', async () => {
		const { actions, device } = await renderPlayActions();
		jest.spyOn(console, 'warn').mockReturnValue();
		jest.spyOn(device.adapters.audioEngine, 'loadSource').mockRejectedValue(
			new Error('No player')
		);

		actions.playCollection(LIBRARY);

		await waitForToast("Couldn't start playback");
	});
});
